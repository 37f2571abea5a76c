import { INSPECTION_NOTICE_DAY_COUNT } from '../../backend/shared/inspections';
import { toTaipeiTime } from './dates';

// iOS keeps 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;
const HOUR_MS = 60 * 60 * 1000;

/** A reminder fires at `hour` in Taipei, each of `dayCounts` days before its date. */
const SCHEDULES = {
  ticket_due: { dayCounts: [3, 0], hour: 9, topic: 'payment', screen: 'Tickets' },
  fuel_fee_due: { dayCounts: [3, 0], hour: 9, topic: 'payment', screen: 'FuelFees' },
  inspection_due: { dayCounts: [INSPECTION_NOTICE_DAY_COUNT, 7, 0], hour: 9, topic: 'inspection', screen: 'Home' },
  appointment: { dayCounts: [1], hour: 19, topic: 'appointment', screen: 'Appointments' },
  birthday: { dayCounts: [0], hour: 9, topic: 'birthday', screen: 'Member' },
};

function planRemindersForDate({ type, date }) {
  const { dayCounts, hour, topic, screen } = SCHEDULES[type];
  return dayCounts.map((dayCount) => ({
    topic,
    screen,
    dayCount,
    triggerAt: new Date(toTaipeiTime(date).getTime() + (hour - dayCount * 24) * HOUR_MS),
  }));
}

/**
 * Returns the nearest reminders that are still ahead. It skips a type that only a newer server knows.
 *
 * @param {import('../services/api-types').components['schemas']['UpcomingDate'][]} upcomingDates
 */
export function planReminders(upcomingDates, nowMs = Date.now()) {
  return upcomingDates
    .filter(({ type }) => type in SCHEDULES)
    .flatMap(planRemindersForDate)
    .filter(({ triggerAt }) => triggerAt > nowMs)
    .sort((left, right) => left.triggerAt - right.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}
