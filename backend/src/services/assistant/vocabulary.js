import { pinyin } from 'pinyin-pro';
import { stemmer } from 'stemmer';
import { loadVocabulary } from './assistantData.js';
import { isChinese, tokenizeText } from './tokenizer.js';

/**
 * @typedef {object} Term
 * @property {string} name A concept, or the stem of a word that the vocabulary lacks.
 * @property {keyof typeof CATEGORY_WEIGHTS | 'unlisted'} category
 * @property {number} weight
 *
 * @typedef {{ start: number, end: number, isExact: boolean, terms: Term[] }} PhraseMatch
 */

// One file of data/assistant/vocabulary each.
const CATEGORY_WEIGHTS = {
  audiences: 5,
  subjects: 3,
  sharedSubjects: 3,
  intents: 2,
  context: 1,
  qualifiers: 1,
  offTopic: 0,
  stopWords: 0,
};

/** Inflections of an English word share a variant, and so do Chinese characters that sound the same. */
const getVariant = (token) => (isChinese(token) ? pinyin(token) : stemmer(token));

/** A phonetic keyboard's typo is a homophone. Other phrases than subjects are too short to tell one from a real word. */
function isPlausibleVariant(entry, tokens) {
  const hasSameToken = tokens.some((token, index) => token === entry.tokens[index]);
  return !tokens.some(isChinese) || (entry.term.category === 'subjects' && hasSameToken);
}

function loadEntries() {
  const conceptWeights = {};
  return Object.entries(CATEGORY_WEIGHTS).flatMap(([category, categoryWeight]) =>
    loadVocabulary(category).map(({ concept, phrase }) => {
      // A concept with phrases in several categories keeps the weight of the first.
      conceptWeights[concept] ??= categoryWeight;
      return { tokens: tokenizeText(phrase), term: { name: concept, category, weight: conceptWeights[concept] } };
    }),
  );
}

export function createVocabulary() {
  const entries = loadEntries();
  const entriesByText = Map.groupBy(entries, (entry) => entry.tokens.join(' '));
  const entriesByVariant = Map.groupBy(entries, (entry) => entry.tokens.map(getVariant).join(' '));
  const maxPhraseLength = Math.max(...entries.map((entry) => entry.tokens.length));

  function matchPhrase(tokens, variants) {
    const exactEntries = entriesByText.get(tokens.join(' '));
    const variantEntries = entriesByVariant.get(variants.join(' ')) ?? [];
    const matchingEntries = exactEntries ?? variantEntries.filter((entry) => isPlausibleVariant(entry, tokens));
    return { isExact: Boolean(exactEntries), terms: matchingEntries.map((entry) => entry.term) };
  }

  return {
    englishWords: entries.flatMap((entry) => entry.tokens).filter((token) => !isChinese(token)),

    /** @returns {PhraseMatch[]} Every phrase in `tokens`, overlapping ones included. */
    findPhrases(tokens) {
      const variants = tokens.map(getVariant);
      const matches = [];
      for (let start = 0; start < tokens.length; start += 1) {
        for (let end = start + 1; end <= Math.min(start + maxPhraseLength, tokens.length); end += 1) {
          matches.push({ start, end, ...matchPhrase(tokens.slice(start, end), variants.slice(start, end)) });
        }
      }
      return matches.filter((match) => match.terms.length > 0);
    },
  };
}
