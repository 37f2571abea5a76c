import { recordScheduledReminders } from '../stores/alertStore';
import { planReminders } from '../utils/reminders';
import { buildReminder } from './notificationContent';

/**
 * Replaces the phone's scheduled reminders with those for `upcomingDates`.
 *
 * @param {typeof import('./notifications').notifications} notifications
 */
export function scheduleReminders(notifications, upcomingDates) {
  const reminders = planReminders(upcomingDates);
  recordScheduledReminders(reminders);
  return notifications.replaceReminders(reminders.map(buildReminder));
}
