import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhTW } from 'date-fns/locale/zh-TW';
import { toTaipeiFields } from './dates';

const LOCALES = {
  zh: {
    dateFnsLocale: zhTW,
    date: 'yyyy/M/d',
    longDate: 'yyyy 年 M 月 d 日',
    shortDate: 'M/d',
    yearMonth: 'yyyy 年 M 月',
    monthDay: 'M 月 d 日',
    monthDayWithYear: 'yyyy 年 M 月 d 日',
    weekdayDate: 'M 月 d 日（EEEEE）',
    weekdayDateWithYear: 'yyyy 年 M 月 d 日（EEEEE）',
    weekday: 'EEEEE',
    dateTime: 'yyyy/M/d HH:mm',
    weekdayDateTime: 'M 月 d 日（EEEEE）HH:mm',
    weekdayDateTimeWithYear: 'yyyy/M/d（EEEEE）HH:mm',
  },
  en: {
    dateFnsLocale: enUS,
    date: 'd MMM yyyy',
    longDate: 'd MMMM yyyy',
    shortDate: 'd MMM',
    yearMonth: 'MMMM yyyy',
    monthDay: 'd MMMM',
    monthDayWithYear: 'd MMM yyyy',
    weekdayDate: 'EEE d MMM',
    weekdayDateWithYear: 'EEE d MMM yyyy',
    weekday: 'EEE',
    dateTime: 'd MMM yyyy, HH:mm',
    weekdayDateTime: 'EEE d MMM, HH:mm',
    weekdayDateTimeWithYear: 'EEE d MMM yyyy, HH:mm',
  },
};

const getTaipeiYear = (value) => toTaipeiFields(value).getFullYear();

/**
 * Each date formatter takes a `DateValue` and shows it in Taipei time. A date in another year has its year, except
 * in `formatDayLabel`, which is for a run of consecutive days.
 *
 * @param {'zh' | 'en'} locale
 */
export function createLocaleFormatters(locale) {
  const { dateFnsLocale, ...patterns } = LOCALES[locale];
  const createFormatter = (pattern) => (value) => format(toTaipeiFields(value), pattern, { locale: dateFnsLocale });
  const createYearAwareFormatter = (pattern, patternWithYear) => (value) =>
    createFormatter(getTaipeiYear(value) === getTaipeiYear(Date.now()) ? pattern : patternWithYear)(value);

  return {
    formatDate: createFormatter(patterns.date),
    formatLongDate: createFormatter(patterns.longDate),
    formatShortDate: createYearAwareFormatter(patterns.shortDate, patterns.date),
    formatDayLabel: createFormatter(patterns.shortDate),
    formatYearMonth: createFormatter(patterns.yearMonth),
    formatMonthDay: createYearAwareFormatter(patterns.monthDay, patterns.monthDayWithYear),
    formatWeekdayDate: createYearAwareFormatter(patterns.weekdayDate, patterns.weekdayDateWithYear),
    formatWeekday: createFormatter(patterns.weekday),
    formatDateTime: createFormatter(patterns.dateTime),
    formatWeekdayDateTime: createYearAwareFormatter(patterns.weekdayDateTime, patterns.weekdayDateTimeWithYear),
    formatTime: createFormatter('HH:mm'),
    /** Picks `field` or `fieldEn` from a bilingual record. English falls back to Chinese. */
    localizeField: (record, field) => (locale === 'en' && record[`${field}En`]) || record[field],
  };
}
