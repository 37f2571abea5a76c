/** The `maxLength` of AssistantQuestion in openapi.yaml. */
export const MAX_QUESTION_LENGTH = 500;

const DIGIT = '[0-9０-９]';
const LETTER = '[A-Za-zＡ-Ｚａ-ｚ]';
const HYPHEN = '[-－]';

// Eight digits or more, in either width and however they are spaced: every kind of ID number, and a card number too.
const LONG_NUMBER_PATTERN = new RegExp(`${DIGIT}((\\s|${HYPHEN})*${DIGIT}){7,}`, 'g');

const HARMLESS_NUMBERS = {
  date: `${DIGIT}{3,4}${HYPHEN}${DIGIT}{1,2}${HYPHEN}${DIGIT}{1,2}`,
  plate: `${LETTER}{3}${HYPHEN}?${DIGIT}{4}`,
  // One character shorter than an ID number.
  ticketNo: `${LETTER}${DIGIT}{8}`,
  hotline: '0800-?\\d{3}-?\\d{3}',
};
const HARMLESS_NUMBER_PATTERN = new RegExp(
  `(?<!${LETTER}|${DIGIT})(${Object.values(HARMLESS_NUMBERS).join('|')})(?!${HYPHEN}?${DIGIT})`,
);

export function maskLongNumbers(text) {
  // `split` puts the captured numbers at the odd indexes.
  return text
    .split(HARMLESS_NUMBER_PATTERN)
    .map((part, index) => (index % 2 ? part : part.replace(LONG_NUMBER_PATTERN, (number) => '•'.repeat(number.length))))
    .join('');
}
