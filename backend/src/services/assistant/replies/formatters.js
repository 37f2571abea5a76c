import { formatMoney } from '../../../utils/money.js';

const TIME_ZONE = 'Asia/Taipei';

export function createFormatters(languageTag) {
  const dateFormat = new Intl.DateTimeFormat(languageTag, { dateStyle: 'long', timeZone: TIME_ZONE });
  const timeFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: TIME_ZONE });
  return {
    /** @param {Date | string} value An instant, or YYYY-MM-DD, whose UTC midnight is the same day in Taipei. */
    formatDate: (value) => dateFormat.format(new Date(value)),
    formatTime: (value) => timeFormat.format(new Date(value)),
    formatMoney,
  };
}
