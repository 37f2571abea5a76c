/** @typedef {{ now: () => Date }} Clock */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Taiwan has no daylight saving time.
export const TAIPEI_OFFSET = '+08:00';
const TAIPEI_OFFSET_MS = 8 * HOUR_MS;

// Year 1 of the ROC calendar is 1912.
export const ROC_YEAR_OFFSET = 1911;

/** @type {Clock} */
export const systemClock = { now: () => new Date() };

function formatUtcDate(epochMs) {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns the calendar day in Taipei at `instant`, as YYYY-MM-DD. */
export function getTaipeiDate(instant) {
  return formatUtcDate(instant.getTime() + TAIPEI_OFFSET_MS);
}

/** Returns the time in Taipei at `instant`, as YYYY-MM-DD HH:mm:ss. */
export function formatTaipeiTimestamp(instant) {
  return new Date(instant.getTime() + TAIPEI_OFFSET_MS).toISOString().slice(0, 19).replace('T', ' ');
}

/** Adds `dayCount` days to a YYYY-MM-DD `date`. */
export function addCalendarDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function getSecondsUntil(instant, now) {
  return Math.ceil((instant - now) / 1000);
}
