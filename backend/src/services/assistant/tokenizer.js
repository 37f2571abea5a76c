import { Converter } from 'opencc-js/t2cn';

const TOKEN_PATTERN = /\p{Script=Han}|[\p{Letter}--\p{Script=Han}]+|\d+|[,.!?;。、]/gv;
const PLATE_PATTERN = /\b([a-z]{3}\d{4}|[a-z]{2,3}-\d{3,4}|\d{3,4}-[a-z]{2,3})\b/g;

// Several Traditional characters share one Simplified form (臺 and 台), so this direction needs no guessing.
const convertToSimplified = Converter({ from: 'tw', to: 'cn' });

export const isChinese = (token) => /^\p{Script=Han}/u.test(token);
export const isWord = (token) => /^\p{Letter}/u.test(token);

/** Splits `text` into Simplified Chinese characters, lower-case words, numbers and punctuation. */
export function tokenizeText(text) {
  const normalizedText = text.normalize('NFKC').toLowerCase().replace(/['’]/g, '').replace(PLATE_PATTERN, ' plate ');
  return convertToSimplified(normalizedText).match(TOKEN_PATTERN) ?? [];
}
