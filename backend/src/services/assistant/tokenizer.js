import { Converter } from 'opencc-js/t2cn';

// NFKC expands some characters 18-fold, so the request's length limit does not bound the work.
const MAX_NORMALIZED_LENGTH = 600;
const TOKEN_PATTERN = /\p{Script=Han}|[\p{Letter}--\p{Script=Han}]+|\d+|[,.!?;。、]/gv;
const APOSTROPHE_PATTERN = /['’](s\b)?/g;

// Several Traditional characters share one Simplified form (臺 and 台), so this direction needs no guessing.
const convertToSimplified = Converter({ from: 'tw', to: 'cn' });

export const isChinese = (token) => /^\p{Script=Han}/u.test(token);
export const isWord = (token) => /^\p{Letter}/u.test(token);
export const isNumber = (token) => /^\d/.test(token);

/** Splits `text` into Simplified Chinese characters, lower-case words, numbers and punctuation. */
export function tokenizeText(text) {
  const normalizedText = convertToSimplified(text.normalize('NFKC').slice(0, MAX_NORMALIZED_LENGTH))
    .toLowerCase()
    .replace(APOSTROPHE_PATTERN, '');
  return normalizedText.match(TOKEN_PATTERN) ?? [];
}
