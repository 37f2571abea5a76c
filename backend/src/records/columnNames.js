import SearchableMap from 'minisearch/SearchableMap';

const MIN_LENGTH_FOR_TWO_EDITS = 6;
const UNIT_PATTERN = /\((元|新[臺台]幣元?|NT\$|NTD|TWD|公里|km|民國年?|西元年?)\)/i;
const WORD_PATTERN = /[a-z]+|\d+|\p{L}+/gu;
const TIME_SUFFIX_PATTERN = /(?<!日期|date)(時間|時刻|時分|time)$/;
const DATE_SUFFIX_PATTERN = /(日期時間|日期|年月日|日|時間|時刻|時分|datetime|date|time|at)$/;
const GENERIC_SUFFIX_PATTERN = /(At|Date|No|日期|時間|號碼|編號)$/;

function splitWords(name) {
  const spacedName = name
    .normalize('NFKC')
    .replace(UNIT_PATTERN, '')
    .replace('身份', '身分')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
  return spacedName.toLowerCase().match(WORD_PATTERN) ?? [];
}

/** Drops case, width, punctuation and a unit: `Ticket No.` becomes `ticketno`, and `金額（元）` becomes `金額`. */
export const normalizeName = (name) => splitWords(name).join('');

/** Names with one key mean one field, as `paidAt`, `paid_date` and `Paid Time` do, or 繳費日期 and 繳費日. */
export const getNameKey = (name) => normalizeName(name).replace(DATE_SUFFIX_PATTERN, '@');

export const isTimeName = (name) => TIME_SUFFIX_PATTERN.test(normalizeName(name));

function isMisspelling(name, fieldName) {
  const [text, expectedText] = [name, fieldName].map(normalizeName);
  // Two swapped letters are two edits.
  const maxEditDistance = text.length === expectedText.length && text.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return SearchableMap.from([[expectedText, true]]).fuzzyGet(text, maxEditDistance).size > 0;
}

/** True if `name` has the stem of `fieldName`, as `isPaid` has that of `paidAt` and 是否繳費 of 繳費日期, or misspells it. */
export function isSimilarName(name, fieldName) {
  const stem = fieldName.replace(GENERIC_SUFFIX_PATTERN, '') || fieldName;
  if (/\p{Script=Han}/u.test(stem)) {
    return normalizeName(name).includes(stem);
  }
  const words = splitWords(name);
  return splitWords(stem).every((word) => words.includes(word)) || isMisspelling(name, fieldName);
}
