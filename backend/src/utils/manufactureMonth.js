import { ROC_YEAR_OFFSET } from './time.js';

// Anything earlier is a typing error, such as the year 2011 alone, which would read as November of ROC 20.
const MIN_YEAR = 1940;
// A spreadsheet adds a day to a month.
const SEPARATED_PATTERN = /^((?:19|20|[01])?\d\d)[-/. 年](\d\d?)(?:[-/.月](?:\d\d?日?)?)?$/;
const COMPACT_PATTERN = /^((?:19|20|[01])?\d\d)(\d\d)$/;

export const MANUFACTURE_MONTH_FORMATS = 'a month such as 2018-03, 107/03 or 10703';

/** Returns a Western or ROC month as YYYY-MM, or null if `text` is not one. */
export function normalizeManufactureMonth(text) {
  const monthText = text
    .normalize('NFKC')
    .replace(/民國|西元/, '')
    .replace(/\s*(\D)\s*/g, '$1')
    .trim();
  const [, yearText, monthNumber] = SEPARATED_PATTERN.exec(monthText) ?? COMPACT_PATTERN.exec(monthText) ?? [];
  const year = Number(yearText) + (yearText?.length === 4 ? 0 : ROC_YEAR_OFFSET);
  const month = Number(monthNumber);
  return year >= MIN_YEAR && month >= 1 && month <= 12 ? `${year}-${monthNumber.padStart(2, '0')}` : null;
}
