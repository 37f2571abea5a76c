const MAX_IDENTIFIER_COUNT = 3;

// Nine characters, with letters anywhere.
const TICKET_NO_PATTERN = /\b(?=(?:[A-Z]*\d){4})[A-Z\d]{9}\b/gi;
// ABC-1234, 2233-FA and FA2-233, or ABC1234.
const PLATE_PATTERN = /\b([A-Z][A-Z\d]{1,2}-\d{3,4}|\d{3,4}-[A-Z][A-Z\d]{1,2}|[A-Z]{3}\d{4})\b/gi;
// As typed, or as the app masks it.
const ID_NUMBER_PATTERN = /\b[A-Z][A-Z\d]\d{8}\b|\b[A-Z]{1,2}•+/gi;
const ENGLISH_GRAMMAR_PATTERN = /\b(what|how|where|when|why|who|is|are|can|do|does|my|the|to|for)\b/i;

const normalizeText = (text) => text.normalize('NFKC').replace(/\p{Dash}/gu, '-');

/** Returns `text` without what has the shape of an ID number, a ticket number or a plate. */
export function removeIdentifiers(text) {
  return normalizeText(text)
    .replace(ID_NUMBER_PATTERN, ' ')
    .replace(TICKET_NO_PATTERN, ' ')
    .replace(PLATE_PATTERN, ' ');
}

/**
 * `ticketNo` and `plate` are the first parts of `text` with the usual shape of one. The candidates are looser, since
 * only the person's own records can confirm them: any long word with a digit, and for a plate also two adjacent words.
 */
export function findIdentifiers(text) {
  const upperCaseText = normalizeText(text).toUpperCase();
  const words = upperCaseText.match(/[A-Z\d][A-Z\d-]*/g) ?? [];
  const wordPairs = words.slice(1).map((word, index) => `${words[index]}-${word}`);
  return {
    ticketNo: upperCaseText.match(TICKET_NO_PATTERN)?.[0],
    plate: upperCaseText.match(PLATE_PATTERN)?.[0],
    ticketNoCandidates: words.filter((word) => /^(?=.*\d).{5,}$/.test(word)).slice(0, MAX_IDENTIFIER_COUNT),
    plateCandidates: [...words, ...wordPairs].filter((word) => /[A-Z]/.test(word) && /\d\d/.test(word)),
  };
}

/** Returns null for a text with no words. Either language can quote a word of the other: 可以用 Apple Pay 嗎. */
export function detectLocale(text) {
  const words = removeIdentifiers(text);
  if (/\p{Script=Han}/u.test(words)) {
    return ENGLISH_GRAMMAR_PATTERN.test(words) ? 'en' : 'zh';
  }
  return /[a-z]{2}/.test(words) || /[A-Z]{4}/.test(words) ? 'en' : null;
}
