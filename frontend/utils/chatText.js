/** The `maxLength` of AssistantQuestion in openapi.yaml. */
export const MAX_QUESTION_LENGTH = 500;

// Eight digits or more, in either width and however they are spaced: every kind of ID number, and a card number too.
const LONG_NUMBER_PATTERN = /[0-9０-９]([\s\-－]*[0-9０-９]){7,}/g;

export function maskLongNumbers(text) {
  return text.replace(LONG_NUMBER_PATTERN, (number) => '•'.repeat(number.length));
}
