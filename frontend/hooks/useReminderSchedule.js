import { useEffect } from 'react';
import { useDevice } from '../device/DeviceContext';
import { useLocale } from '../locales/useLocale';
import { planReminders } from '../utils/reminders';
import { useNotificationPermission } from './useNotificationPermission';

/** The text can be read on the lock screen, so it names no person, plate, offence or amount. */
function buildNotification({ topic, screen, dayCount, triggerAt }, t) {
  const when = t(dayCount === 0 ? 'common.relativeDays.today' : 'common.relativeDays.future', { dayCount });
  return {
    title: t(`notifications.reminders.${topic}.title`),
    body: t(`notifications.reminders.${topic}.body`, { when }),
    target: { screen },
    triggerAt,
  };
}

/**
 * Keeps the phone's scheduled notifications equal to a member's summary. Unmounting cancels nothing, so they outlive an
 * idle session; `clearPersonalData` cancels them.
 */
export function useReminderSchedule(summary) {
  const { notifications, crashReporter } = useDevice();
  const { t } = useLocale();
  const { permission } = useNotificationPermission();
  const upcomingDates = summary?.upcomingDates;
  const isOptedIn = summary?.preferences?.reminderOptIn;

  useEffect(() => {
    if (!upcomingDates || !permission) {
      return;
    }
    const reminders = isOptedIn && permission === 'granted' ? planReminders(upcomingDates) : [];
    notifications
      .replaceReminders(reminders.map((reminder) => buildNotification(reminder, t)))
      .catch(crashReporter.reportError);
  }, [notifications, crashReporter, upcomingDates, isOptedIn, permission, t]);
}
