import { i18n } from '../locales/i18n';

// A notification can be read on the lock screen, so its text is always the app's own and never a record's.

/**
 * @param {'ticket' | 'message' | 'stopped'} alertType
 * @returns {import('./notifications').LocalNotification}
 */
export function buildAlert(alertType, target) {
  return {
    title: i18n.t(`notifications.alerts.${alertType}.title`),
    body: i18n.t(`notifications.alerts.${alertType}.body`),
    target,
  };
}

/** @returns {import('./notifications').LocalNotification} */
export function buildReminder({ topic, screen, dayCount, triggerAt }) {
  const when = i18n.t(dayCount === 0 ? 'common.relativeDays.today' : 'common.relativeDays.future', { dayCount });
  return {
    title: i18n.t(`notifications.reminders.${topic}.title`),
    body: i18n.t(`notifications.reminders.${topic}.body`, { when }),
    target: { screen },
    triggerAt,
  };
}
