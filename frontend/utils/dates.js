import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

// Hermes cannot resolve 'Asia/Taipei' without polyfills. Taiwan has no daylight saving time.
const TAIPEI_OFFSET = '+08:00';
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** @typedef {string | number | Date} DateValue A `YYYY-MM-DD` date, an ISO timestamp, milliseconds or a Date. */

/**
 * @param {DateValue} value A date without a time means midnight in Taipei.
 * @returns {TZDate} A Date whose fields date-fns reads in Taipei time.
 */
export function toTaipeiTime(value) {
  const instant = new Date(DATE_PATTERN.test(value) ? `${value}T00:00:00${TAIPEI_OFFSET}` : value);
  return new TZDate(instant.getTime(), TAIPEI_OFFSET);
}

/** @returns {string} The calendar day in Taipei as `YYYY-MM-DD`; today by default. */
export function getTaipeiDate(value = Date.now()) {
  return lightFormat(toTaipeiTime(value), 'yyyy-MM-dd');
}

/** @returns {number} Calendar days in Taipei; negative when `value` is past. */
export function countDaysUntil(value, now = Date.now()) {
  return differenceInCalendarDays(toTaipeiTime(value), toTaipeiTime(now));
}
