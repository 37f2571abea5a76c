import { useEffect } from 'react';
import { useDevice } from '../device/DeviceContext';
import { scheduleReminders } from '../device/scheduleReminders';
import { useLocale } from '../locales/useLocale';
import { useRememberedDeviceStore } from '../stores/rememberedDeviceStore';
import { useNotificationPermission } from './useNotificationPermission';

/**
 * Keeps the phone's scheduled notifications equal to the summary, in the current language. Unmounting cancels nothing,
 * so they outlive an idle session; `clearPersonalData` cancels them.
 */
export function useReminderSchedule({ data: summary, dataUpdatedAt }, isOptedIn) {
  const { notifications, crashReporter } = useDevice();
  const { locale } = useLocale();
  const { permission } = useNotificationPermission();
  // A cached summary would bring back the reminders that a later background check has cancelled.
  const isOutdated = useRememberedDeviceStore((state) => state.lastCheckAtMs > dataUpdatedAt);
  const upcomingDates = isOutdated ? undefined : summary?.upcomingDates;

  useEffect(() => {
    const isTurnedOff = isOptedIn === false || permission !== 'granted';
    if (permission && (isTurnedOff || upcomingDates)) {
      scheduleReminders(notifications, isTurnedOff ? [] : upcomingDates).catch(crashReporter.reportError);
    }
  }, [notifications, crashReporter, upcomingDates, isOptedIn, permission, locale]);
}
