import { isExists } from 'date-fns/isExists';
import { DAY_MS, getTaipeiDate, TAIPEI_OFFSET } from '../utils/time.js';
import { FieldError } from './errors.js';

const ROC_YEAR_OFFSET = 1911;
const MIN_YEAR = 1900;
const MAX_YEAR = 2200;

// A four-digit year is Western. A three-digit year, or one after 民國, is an ROC year.
const DATE_PATTERNS = [
  /^(\d{3,4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2}) ?日?$/,
  /^(\d{3,4})(\d\d)(\d\d)$/,
  /^民國 ?(\d{1,3}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2}) ?日?$/,
];
const AMBIGUOUS_DATE_PATTERN = /^(\d{1,2}[-/.]\d{1,2}[-/.]\d{1,4}|\d{6})$/;
const TIME_PATTERN =
  /[T ](?<prefix>上午|下午)? ?(?<hour>\d{1,2}):(?<minute>\d\d)(?::(?<second>\d\d(?:\.\d{1,9})?))? ?(?<suffix>AM|PM)? ?(?<zone>Z|UTC|[+-](?:0\d|1[0-4])(?::?\d\d)?)?$/;

/** Returns the Western year. */
export function parseYear(text) {
  const digits = text.normalize('NFKC').replace(/\.00?$/, '');
  const year = Number(digits) + (digits.length < 4 ? ROC_YEAR_OFFSET : 0);
  if (!/^\d{3,4}$/.test(digits) || year < MIN_YEAR || year > MAX_YEAR) {
    throw new FieldError(`expected a year from ${MIN_YEAR} to ${MAX_YEAR}, or a three-digit ROC year`);
  }
  return year;
}

function parseNormalizedDate(text) {
  const pattern = DATE_PATTERNS.find((candidate) => candidate.test(text));
  if (!pattern) {
    const reason = AMBIGUOUS_DATE_PATTERN.test(text) ? 'ambiguous date' : 'invalid date';
    throw new FieldError(`${reason}; expected the full year first, as in 2026-07-02 or 115/07/02`);
  }

  const [, yearText, month, day] = pattern.exec(text);
  const year = parseYear(yearText.padStart(3, '0'));
  if (!isExists(year, Number(month) - 1, Number(day))) {
    throw new FieldError('expected a date that exists');
  }
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function convertTo24Hour(hour, meridiem) {
  if (!meridiem || hour > 12) {
    return hour;
  }
  return (hour % 12) + (meridiem === 'PM' || meridiem === '下午' ? 12 : 0);
}

function formatOffset(zone = TAIPEI_OFFSET) {
  if (zone === 'Z' || zone === 'UTC') {
    return 'Z';
  }
  return `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : '00'}`;
}

/** Returns an ISO 8601 timestamp. A time with no zone is Taipei's, and a date with no time is midnight. */
export function parseTimestamp(text) {
  const normalizedText = text.normalize('NFKC').toUpperCase();
  const timeMatch = TIME_PATTERN.exec(normalizedText);
  const date = parseNormalizedDate(normalizedText.slice(0, timeMatch?.index).trimEnd());

  const { prefix, hour = '0', minute = '00', second = '00', suffix, zone } = timeMatch?.groups ?? {};
  const paddedHour = String(convertTo24Hour(Number(hour), prefix ?? suffix)).padStart(2, '0');
  const timestamp = `${date}T${paddedHour}:${minute}:${second}${formatOffset(zone)}`;
  if (Number.isNaN(Date.parse(timestamp))) {
    throw new FieldError('expected a time that exists');
  }
  return timestamp;
}

/** Returns YYYY-MM-DD. Spreadsheets append a time to dates, so a timestamp gives its day in Taipei. */
export function parseDate(text) {
  const normalizedText = text.normalize('NFKC');
  return normalizedText.includes(':')
    ? getTaipeiDate(new Date(parseTimestamp(text)))
    : parseNormalizedDate(normalizedText);
}

/** Wraps `parse` for an event that has happened. A day of tolerance covers clocks and time zones. */
function createPastParser(parse) {
  return (text, { clock }) => {
    const value = parse(text);
    if (Date.parse(value) - clock.now() > DAY_MS) {
      throw new FieldError('expected a date that is not in the future');
    }
    return value;
  };
}

export const parsePastDate = createPastParser(parseDate);

export const parsePastTimestamp = createPastParser(parseTimestamp);
