import { formatTaipeiTimestamp, getTaipeiDate } from '../utils/time.js';

const englishDateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'Asia/Taipei' });

/**
 * Returns the day in Taipei, as "2027 年 1 月 9 日" or "9 January 2027".
 *
 * @param {Date | string} value An instant or a YYYY-MM-DD date.
 */
export function formatDate(value, locale) {
  const instant = new Date(value);
  if (locale === 'en') {
    return englishDateFormat.format(instant);
  }
  // Intl omits the spaces between digits and Chinese characters.
  const [year, month, day] = getTaipeiDate(instant).split('-').map(Number);
  return `${year} 年 ${month} 月 ${day} 日`;
}

/**
 * Returns the time in Taipei, as HH:mm in both languages.
 *
 * @param {Date | string} instant
 */
export function formatTime(instant) {
  const [, time] = formatTaipeiTimestamp(new Date(instant)).split(' ');
  return time.slice(0, 'HH:mm'.length);
}
