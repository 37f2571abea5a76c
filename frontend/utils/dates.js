import { TZDate } from '@date-fns/tz';
import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

// Hermes cannot resolve 'Asia/Taipei' without polyfills. Taiwan has no daylight saving time.
const TAIPEI_OFFSET = '+08:00';
const TAIPEI_OFFSET_MS = 8 * 60 * 60 * 1000;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export const ROC_YEAR_OFFSET = 1911;

/** @typedef {string | number | Date} DateValue An ISO timestamp, milliseconds, a Date, or `YYYY-MM-DD` for midnight in Taipei. */

const toEpochMs = (value) => new Date(DATE_PATTERN.test(value) ? `${value}T00:00:00${TAIPEI_OFFSET}` : value).getTime();

/** @returns {TZDate} The same instant, for date-fns arithmetic in Taipei time. */
export function toTaipeiTime(value) {
  return new TZDate(toEpochMs(value), TAIPEI_OFFSET);
}

/**
 * For reading and formatting Taipei's date and time fields; it is not the same instant. Lists use this instead of
 * `toTaipeiTime`, because on Android each TZDate operation throws and catches an Intl error.
 */
export function toTaipeiFields(value) {
  return new UTCDate(toEpochMs(value) + TAIPEI_OFFSET_MS);
}

/** @returns {string} The calendar day in Taipei as `YYYY-MM-DD`; today by default. */
export function getTaipeiDate(value = Date.now()) {
  return lightFormat(toTaipeiFields(value), 'yyyy-MM-dd');
}

/** @returns {number} Calendar days in Taipei; negative when `value` is past. */
export function countDaysUntil(value, now = Date.now()) {
  return differenceInCalendarDays(toTaipeiFields(value), toTaipeiFields(now));
}

/** @returns {string} The day `dayCount` days after the calendar day of `value` in Taipei, as `YYYY-MM-DD`. */
export function addCalendarDays(value, dayCount) {
  return lightFormat(addDays(toTaipeiFields(value), dayCount), 'yyyy-MM-dd');
}

/** 民國 115 年 7 月 2 日, as on official papers. */
export function formatRocDate(value) {
  const [year, month, day] = getTaipeiDate(value).split('-').map(Number);
  return `民國 ${year - ROC_YEAR_OFFSET} 年 ${month} 月 ${day} 日`;
}
