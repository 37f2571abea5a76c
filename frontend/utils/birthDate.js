import { isExists } from 'date-fns/isExists';
import { formatWithMask } from 'react-native-mask-input';
import { ROC_YEAR_OFFSET } from './dates';

/** @typedef {'roc' | 'western'} Calendar */

const MONTH_DAY_LENGTH = 4;
const WESTERN_YEAR_LENGTH = 4;
const PASTED_DATE_PATTERN = /^(\d{2,4})[-/.年](\d{1,2})[-/.月](\d{1,2})日?$/;
const MASK_GROUP = [' ', '/', ' ', /\d/, /\d/];

function extractDigits(text) {
  const normalizedText = text.normalize('NFKC').trim();
  const [, year, month, day] = PASTED_DATE_PATTERN.exec(normalizedText) ?? [];
  return year ? year + month.padStart(2, '0') + day.padStart(2, '0') : normalizedText.replace(/\D/g, '');
}

/** An ROC year is typed as `078` or `78`. Eight digits are a Western date in either calendar. */
function getYearLength(digits, calendar) {
  if (calendar === 'western' || digits.length >= WESTERN_YEAR_LENGTH + MONTH_DAY_LENGTH) {
    return WESTERN_YEAR_LENGTH;
  }
  return /^[01]/.test(digits) || digits.length === 3 + MONTH_DAY_LENGTH ? 3 : 2;
}

/**
 * Formats typed or pasted text as `078 / 07 / 02` or `1989 / 07 / 02`.
 *
 * @param {string} text
 * @param {Calendar} calendar
 */
export function maskBirthDate(text, calendar) {
  const digits = extractDigits(text);
  const mask = [...Array(getYearLength(digits, calendar)).fill(/\d/), ...MASK_GROUP, ...MASK_GROUP];
  return formatWithMask({ text: digits, mask }).masked;
}

/**
 * @param {string} text
 * @param {Calendar} calendar
 * @returns {string | null} `YYYY-MM-DD`, or null when the text is incomplete or the day does not exist.
 */
export function parseBirthDate(text, calendar) {
  const digits = extractDigits(text);
  const yearLength = getYearLength(digits, calendar);
  if (digits.length !== yearLength + MONTH_DAY_LENGTH) {
    return null;
  }

  const year = Number(digits.slice(0, yearLength)) + (yearLength === WESTERN_YEAR_LENGTH ? 0 : ROC_YEAR_OFFSET);
  const month = digits.slice(-4, -2);
  const day = digits.slice(-2);
  return year > ROC_YEAR_OFFSET && isExists(year, Number(month) - 1, Number(day)) ? `${year}-${month}-${day}` : null;
}

/** Both dates are `YYYY-MM-DD`. */
export function calculateAge(birthDate, today) {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

/** Rewrites a complete date in the other calendar. Incomplete text keeps its digits. */
export function convertBirthDate(text, sourceCalendar, targetCalendar) {
  const birthDate = parseBirthDate(text, sourceCalendar);
  if (!birthDate || targetCalendar === 'western') {
    return maskBirthDate(birthDate ?? text, targetCalendar);
  }
  const rocYear = String(Number(birthDate.slice(0, 4)) - ROC_YEAR_OFFSET).padStart(3, '0');
  return maskBirthDate(rocYear + birthDate.slice(4), targetCalendar);
}
