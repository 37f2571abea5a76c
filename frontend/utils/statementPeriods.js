import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { subMonths } from 'date-fns/subMonths';
import { object, string } from 'yup';
import { maskBirthDate, parseBirthDate } from './birthDate';
import { getTaipeiDate, toTaipeiFields } from './dates';

/** @typedef {{ from?: string, to?: string }} DateRange Both are `YYYY-MM-DD`, and inclusive. */

/** @returns {Record<string, DateRange>} */
export function getPresetRanges(today = getTaipeiDate()) {
  const year = Number(today.slice(0, 4));
  const lastMonth = subMonths(toTaipeiFields(today), 1);
  return {
    all: {},
    lastMonth: { from: lightFormat(lastMonth, 'yyyy-MM-01'), to: lightFormat(endOfMonth(lastMonth), 'yyyy-MM-dd') },
    thisYear: { from: `${year}-01-01`, to: `${year}-12-31` },
    lastYear: { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  };
}

/** A Western year starts with 2, and an ROC year with 1. */
const detectCalendar = (text) => (text.normalize('NFKC').trim().startsWith('2') ? 'western' : 'roc');

export const maskTypedDate = (text) => maskBirthDate(text, detectCalendar(text));

export const parseTypedDate = (text) => parseBirthDate(text, detectCalendar(text));

const dateText = string().test('date', 'payment.statement.errors.date', (text) => Boolean(parseTypedDate(text)));

export const dateRangeSchema = object({
  fromText: dateText,
  toText: dateText.test('order', 'payment.statement.errors.order', (toText, { parent }) => {
    const [from, to] = [parent.fromText, toText].map(parseTypedDate);
    return !from || !to || from <= to;
  }),
});
