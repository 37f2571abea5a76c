import { isExists } from 'date-fns/isExists';
import { DAY_MS, getTaipeiDate, ROC_YEAR_OFFSET, TAIPEI_OFFSET } from '../utils/time.js';
import { FieldError } from './errors.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2200;
// A larger number, such as 198 or 202, is a Western year that has lost a digit.
const MAX_ROC_YEAR = 189;
// A bank posts a payment on its next business day, and a withdrawal can have a later effective date.
const MAX_FUTURE_DAY_COUNT = 31;

// Each captures the year, month and day at the start of a text. A four-digit year is Western, and any other is ROC.
const DATE_FORMATS = [
  // 2026-07-02, 115/7/2, 115年7月2日
  /^(?:西元)?(\d{3,4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2})(?!\d) ?[日號]?/,
  // 民國78年7月2日, 中華民國115年7月2日
  /^(?:中華)?民國 ?(\d{1,3}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2})(?!\d) ?[日號]?/,
  // 20260702 and 1150702, also in 20260702143000 and 1150702143000
  /^(\d{3,4})(\d\d)(\d\d)(?:\.0\b)?(?=(?:\d{4}|\d{6})?(?!\d))/,
];

// A two-digit year is ambiguous, except in a birth date, which people write as on their ID card.
const BIRTH_DATE_FORMATS = [
  ...DATE_FORMATS,
  // 78年7月2日, 78/07/02
  /^([2-9]\d) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2}) ?日?$/,
  // 780702
  /^([2-9]\d)(\d\d)(\d\d)(?:\.0)?$/,
];

// Each captures the hour, minute and second.
const TIME_FORMATS = [
  // 14:30, 2:30:00.000
  /^(\d{1,2}):(\d\d)(?::(\d\d(?:\.\d{1,9})?))?$/,
  // 03時00分, 2點30分15秒
  /^(\d{1,2}) ?[時點](?: ?(\d{1,2}) ?(?:分(?: ?(\d{1,2}) ?秒)?)?)?$/,
  // 1430, 053700
  /^(\d\d)(\d\d)(\d\d)?$/,
];

const WEEKDAY_PATTERN = /\((?:星期|週)?[一二三四五六日]\)|(?:星期|週)[一二三四五六日]/;
const MERIDIEM_PATTERN = /上午|下午|AM|PM/;
const ZONE_PATTERN = /(?:Z|UTC|[+-](?:0\d|1[0-4])(?::?\d\d)?)$/;
// Outside ISO 8601, 08:30-09:00 is a period, not a time with an offset.
const TIME_RANGE_PATTERN = /^\d{1,2}:?\d\d ?-\d\d:?\d\d$/;
const AMBIGUOUS_DATE_PATTERN = /^(\d{1,2}[-/.年]\d{1,2}[-/.月]\d|\d{6}\b)/;
// As a paidAt or voidedAt, one of these would settle every unpaid bill of a file.
const PLACEHOLDER_DATE_PATTERN = /^(1900|1911|1912|1970)-01-01/;
const SERIAL_DATE_PATTERN = /^\d{5}(\.\d+)?$/;
// 900 can be 0900 or 000900.
const UNPADDED_TIME_PATTERN = /^(\d{1,3}|\d{5})$/;

/** Returns the Western year. */
export function parseYear(text) {
  const digits = text.normalize('NFKC').replace(/\.00?$/, '');
  const isRocYear = digits.length < 4 && Number(digits) <= MAX_ROC_YEAR;
  const year = Number(digits) + (isRocYear ? ROC_YEAR_OFFSET : 0);
  if (!/^\d{3,4}$/.test(digits) || year < MIN_YEAR || year > MAX_YEAR) {
    throw new FieldError(`expected a year from ${MIN_YEAR} to ${MAX_YEAR}, or an ROC year up to ${MAX_ROC_YEAR}`);
  }
  return year;
}

/** Returns the date at the start of `text` as YYYY-MM-DD, and the text after it. */
function splitDate(text, formats) {
  const normalizedText = text.normalize('NFKC').toUpperCase();
  const format = formats.find((candidate) => candidate.test(normalizedText));
  if (SERIAL_DATE_PATTERN.test(normalizedText)) {
    throw new FieldError('the date was saved as a serial number; format the spreadsheet column as a date');
  }
  if (!format) {
    const reason = AMBIGUOUS_DATE_PATTERN.test(normalizedText) ? 'ambiguous date' : 'invalid date';
    throw new FieldError(`${reason}; expected the full year first, as in 2026-07-02 or 115/07/02`);
  }

  const [dateText, yearText, month, day] = format.exec(normalizedText);
  const year = parseYear(yearText.padStart(3, '0'));
  if (!isExists(year, Number(month) - 1, Number(day))) {
    throw new FieldError('expected a date that exists');
  }
  return {
    date: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
    timeText: normalizedText.slice(dateText.length).replace(WEEKDAY_PATTERN, '').replace(/^T/, '').trim(),
  };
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

/** Returns the time and the offset of an ISO 8601 timestamp. */
function parseTime(text) {
  const clockText = text.replace(ZONE_PATTERN, '').replace(MERIDIEM_PATTERN, '').trim();
  const format = TIME_FORMATS.find((candidate) => candidate.test(clockText));
  if (!format) {
    throw new FieldError(
      UNPADDED_TIME_PATTERN.test(clockText)
        ? 'the time has lost its leading zeros; format the spreadsheet column as text'
        : 'invalid time; expected one such as 14:30, 1430 or 下午2時30分',
    );
  }

  const [, hourText, minute = '0', second = '0'] = format.exec(clockText);
  const hour = convertTo24Hour(Number(hourText), MERIDIEM_PATTERN.exec(text)?.[0]);
  const time = [hour, minute, second].map((part) => String(part).padStart(2, '0')).join(':');
  return time + formatOffset(ZONE_PATTERN.exec(text)?.[0]);
}

/** Returns an ISO 8601 timestamp. A time with no zone is Taipei's, and a date with no time is midnight. */
export function parseTimestamp(text) {
  const { date, timeText } = splitDate(text, DATE_FORMATS);
  if (TIME_RANGE_PATTERN.test(timeText) && !/T/i.test(text)) {
    throw new FieldError('expected one time, not a range');
  }
  const timestamp = `${date}T${parseTime(timeText || '00:00')}`;
  if (Number.isNaN(Date.parse(timestamp))) {
    throw new FieldError('expected a time that exists');
  }
  return timestamp;
}

/** The parser returns YYYY-MM-DD. Spreadsheets append a time to dates, so a timestamp gives its day in Taipei. */
function createDateParser(formats) {
  return (text) => {
    const { date, timeText } = splitDate(text, formats);
    return timeText ? getTaipeiDate(new Date(parseTimestamp(text))) : date;
  };
}

export const parseDate = createDateParser(DATE_FORMATS);

/** Wraps `parse` for an event that has happened, to catch a wrong year. */
function createPastParser(parse) {
  return (text, { clock }) => {
    const value = parse(text);
    if (Date.parse(value) - clock.now() > MAX_FUTURE_DAY_COUNT * DAY_MS) {
      throw new FieldError(`expected a date at most ${MAX_FUTURE_DAY_COUNT} days in the future`);
    }
    return value;
  };
}

export const parsePastDate = createPastParser(parseDate);

export const parsePastTimestamp = createPastParser((text) => {
  const timestamp = parseTimestamp(text);
  if (PLACEHOLDER_DATE_PATTERN.test(timestamp)) {
    throw new FieldError("the date is a database's placeholder for no date; leave the value empty");
  }
  return timestamp;
});

export const parseBirthDate = createPastParser(createDateParser(BIRTH_DATE_FORMATS));
