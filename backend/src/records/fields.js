import { isBan, isIdCardNumber } from 'taiwan-id-validator';
import { normalizeNationalId } from '../utils/identity.js';
import { normalizePlate } from '../utils/plates.js';
import { FieldError } from './errors.js';

/**
 * @typedef {object} Field
 * @property {(text: string, context: object) => unknown} parse Receives trimmed, non-empty text. Throws a FieldError.
 * @property {string[]} aliases The other names of the field's column, most of them Chinese.
 * @property {string[]} [relatedNames] Names that may mean the field. Such a column is an error if the field is absent.
 * @property {boolean} isRequired
 * @property {string} [alternativeName] A field that the input can give instead of this one.
 * @property {boolean} [isSensitive] Keeps the value out of error messages.
 */

const MAX_AMOUNT = 100_000_000;
const INTEGER_PATTERN = /^-?(\d+|\d{1,3}([, ]\d{3})+)(\.00?)?$/;
const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?$/;
// Such as 1.23457E+11 and 123.0. The conversion may have lost digits or leading zeros.
const CONVERTED_KEY_PATTERN = /^(\d(\.\d+)?E\+\d+|\d+\.00?)$/i;
const INVISIBLE_CHARACTER_PATTERN = /\p{Format}/u;
const CURRENCY_PATTERN = /^(NT\$|NTD|TWD|\$|新[臺台]幣)\s*|\s*(元|NTD|TWD)$/gi;
const PLATE_PATTERN = /^(?=.*\d)[\p{L}\d-]{2,12}$/u;
// A spreadsheet reads MAR-2001 and 03-01 as dates, and saves them as Mar-01, 1-Mar, 3月1日 or 2001-03-01.
const MONTH_NAMES = 'JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC';
const CONVERTED_PLATE_PATTERN = new RegExp(
  String.raw`^(\d\d?-(${MONTH_NAMES})(-\d+)?|(${MONTH_NAMES})-\d\d|\d+-\d+-\d+)$|月`,
);
const TRUE_WORDS = new Set(['true', 't', 'yes', 'y', '1', '1.0', '是', '可', '有', '有效', '合格']);
const FALSE_WORDS = new Set(['false', 'f', 'no', 'n', '0', '0.0', '否', '不可', '無', '無效', '不合格']);

/** @returns {Field} */
export const defineRequired = (parse, aliases = [], options) => ({ parse, aliases, isRequired: true, ...options });

/** An absent optional field keeps the stored value; an empty one resets it to the column's default, or null. */
export const defineOptional = (parse, aliases = [], options) => ({ parse, aliases, isRequired: false, ...options });

/** Free text is not normalized: NFKC would replace Chinese punctuation. */
export function createTextParser(maxLength) {
  return (text) => {
    if (text.length > maxLength) {
      throw new FieldError(`expected at most ${maxLength} characters`);
    }
    return text.replaceAll('\r\n', '\n');
  };
}

function createNumberParser(pattern, typeDescription, min, max) {
  return (text) => {
    const normalizedText = text.normalize('NFKC');
    const number = Number(normalizedText.replace(/[, ]/g, ''));
    if (!pattern.test(normalizedText) || number < min || number > max) {
      throw new FieldError(`expected ${typeDescription} from ${min} to ${max}`);
    }
    return number;
  };
}

export const createIntegerParser = (min, max) => createNumberParser(INTEGER_PATTERN, 'an integer', min, max);

export const createDecimalParser = (min, max) => createNumberParser(DECIMAL_PATTERN, 'a number', min, max);

/** @param {Record<string, string[]>} aliasesByValue The values are in lower case. */
export function createEnumParser(aliasesByValue) {
  const entries = Object.entries(aliasesByValue);
  const valuesByWord = new Map(entries.flatMap(([value, aliases]) => [value, ...aliases].map((word) => [word, value])));
  const choices = entries.map(([value, [alias]]) => `${value} (${alias})`).join(', ');
  return (text) => {
    const value = valuesByWord.get(text.normalize('NFKC').toLowerCase());
    if (!value) {
      throw new FieldError(`expected one of ${choices}`);
    }
    return value;
  };
}

export const parseText = createTextParser(500);

export const parseLongText = createTextParser(5000);

const parseKeyText = createTextParser(64);

export function parseKey(text) {
  if (CONVERTED_KEY_PATTERN.test(text)) {
    throw new FieldError(
      'the key was saved as a decimal number or in scientific notation; format the spreadsheet column as text',
    );
  }
  if (INVISIBLE_CHARACTER_PATTERN.test(text)) {
    throw new FieldError('the key contains an invisible character, such as a zero-width space');
  }
  return parseKeyText(text.normalize('NFKC'));
}

const parseWholeDollars = createIntegerParser(1, MAX_AMOUNT);

export function parseAmount(text) {
  return parseWholeDollars(text.normalize('NFKC').replace(CURRENCY_PATTERN, ''));
}

export function parseBoolean(text) {
  const word = text.normalize('NFKC').toLowerCase();
  if (!TRUE_WORDS.has(word) && !FALSE_WORDS.has(word)) {
    throw new FieldError('expected true or false');
  }
  return TRUE_WORDS.has(word);
}

export function parsePlate(text) {
  const plate = normalizePlate(text);
  if (CONVERTED_PLATE_PATTERN.test(plate)) {
    throw new FieldError('the plate was saved as a date; format the spreadsheet column as text');
  }
  if (!PLATE_PATTERN.test(plate)) {
    throw new FieldError('expected a plate such as ABC-1234');
  }
  return plate;
}

export function parseNationalId(text) {
  const nationalId = normalizeNationalId(text);
  if (!isIdCardNumber(nationalId) && !isBan(nationalId)) {
    throw new FieldError('expected a national ID, resident certificate or company number with a valid checksum');
  }
  return nationalId;
}
