import { object, string } from 'yup';
import { getTaipeiDate, ROC_YEAR_OFFSET } from './dates';

// Anything earlier is a typing error, such as the year 2011 alone, which would read as November of ROC 20.
const MIN_YEAR = 1940;
const SEPARATED_MONTH_PATTERN = /^\D*(\d{2,4})\D+(0?[1-9]|1[0-2])(?:\D|$)/;
const COMPACT_MONTH_PATTERN = /^\D*(\d{2,4})(0[1-9]|1[0-2])\D*$/;
const PLATE_PATTERN = /^(?=.*\d).{4,20}$/;

/** Returns a Western or ROC month as `YYYY-MM`, or null if `text` is not a past or the current month. */
export function parseManufactureMonth(text) {
  const monthText = text.normalize('NFKC');
  const [, yearDigits, monthDigits] =
    SEPARATED_MONTH_PATTERN.exec(monthText) ?? COMPACT_MONTH_PATTERN.exec(monthText) ?? [];
  if (!yearDigits) {
    return null;
  }
  const year = Number(yearDigits) + (yearDigits.length === 4 ? 0 : ROC_YEAR_OFFSET);
  const month = `${year}-${monthDigits.padStart(2, '0')}`;
  return year >= MIN_YEAR && month <= getTaipeiDate() ? month : null;
}

const normalizePlate = (text) => text.normalize('NFKC').trim().toUpperCase();

// Each message is a translation key.
export const mileageLookupSchema = object({
  plate: string().transform(normalizePlate).matches(PLATE_PATTERN, 'mileage.lookup.errors.plate'),
  manufactureMonth: string().transform(parseManufactureMonth).required('mileage.lookup.errors.month'),
});
