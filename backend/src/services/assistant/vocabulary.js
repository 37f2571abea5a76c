import { stemmer } from 'stemmer';
import { loadVocabulary } from './assistantData.js';
import { isChinese, tokenizeText } from './tokenizer.js';

/**
 * @typedef {object} Term
 * @property {string} name A concept, or else in quotes a phrase, a word's stem or a pair of Chinese characters.
 * @property {string} category The vocabulary file that lists it, or "unlisted".
 */

const SYNONYM_CATEGORIES = ['subjects', 'roads', 'intents', 'greetings', 'opinions'];
// The keys of these files only group their phrases, which don't mean the same.
const WORD_LIST_CATEGORIES = ['offTopic', 'commonWords'];

const entries = [...SYNONYM_CATEGORIES, ...WORD_LIST_CATEGORIES].flatMap((category) =>
  loadVocabulary(category).map(({ concept, phrase }) => ({
    tokens: tokenizeText(phrase),
    term: { name: SYNONYM_CATEGORIES.includes(category) ? concept : `"${phrase}"`, category },
  })),
);

const joinStems = (tokens) => tokens.map((token) => stemmer(token)).join(' ');

const entriesByText = Map.groupBy(entries, (entry) => entry.tokens.join(' '));
const entriesByStems = Map.groupBy(entries, (entry) => joinStems(entry.tokens));
const entriesByLength = entries.toSorted((left, right) => left.tokens.length - right.tokens.length);
const maxLengthsByFirstStem = new Map(entriesByLength.map(({ tokens }) => [stemmer(tokens[0]), tokens.length]));

export const englishWords = entries.flatMap((entry) => entry.tokens).filter((token) => !isChinese(token));

/** @returns {{ start: number, end: number, terms: Term[] }[]} The longest vocabulary phrases, from left to right. */
export function findPhrases(tokens) {
  const stems = tokens.map((token) => stemmer(token));

  function findLongestPhrase(start) {
    const maxLength = maxLengthsByFirstStem.get(stems[start]) ?? 0;
    for (let end = Math.min(start + maxLength, tokens.length); end > start; end -= 1) {
      const getKey = (words) => words.slice(start, end).join(' ');
      // "speeding" and "speed" share a stem, so the exact text comes first.
      const matches = entriesByText.get(getKey(tokens)) ?? entriesByStems.get(getKey(stems));
      if (matches) {
        return { start, end, terms: matches.map((entry) => entry.term) };
      }
    }
    return null;
  }

  const phrases = [];
  for (let start = 0; start < tokens.length; start = phrases.at(-1)?.end ?? start + 1) {
    phrases.push(findLongestPhrase(start));
  }
  return phrases.filter(Boolean);
}
