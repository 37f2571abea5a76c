import { pinyin } from 'pinyin-pro';
import { stemmer } from 'stemmer';
import { loadVocabulary } from './assistantData.js';
import { isChinese, tokenizeText } from './tokenizer.js';

/**
 * @typedef {object} Term
 * @property {string} name A concept, or the stem of a word that the vocabulary lacks.
 * @property {keyof typeof CATEGORY_WEIGHTS | 'unlistedNouns' | 'unlistedWords'} category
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
  offences: 1.5,
  qualifiers: 1,
  context: 0.5,
  hints: 0.5,
  offTopic: 0,
  stopWords: 0,
};

/** Whether `term` comes from a phrase that only vehicle services use. */
export const isDomainTerm = (term) => term.category === 'subjects' || term.category === 'offences';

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

/** `entries` all have the variants of `tokens`. An entry with the same text excludes the others. */
function matchEntries(entries, tokens) {
  const exactEntries = entries.filter((entry) => entry.tokens.every((token, index) => token === tokens[index]));
  const isExact = exactEntries.length > 0;
  const matchingEntries = isExact ? exactEntries : entries.filter((entry) => isPlausibleVariant(entry, tokens));
  return { isExact, terms: matchingEntries.map((entry) => entry.term) };
}

/** Indexes `entries` by the variants of their tokens. */
function buildTrie(entries) {
  const createNode = () => ({ entries: [], children: new Map() });
  const root = createNode();
  for (const entry of entries) {
    let node = root;
    for (const variant of entry.tokens.map(getVariant)) {
      if (!node.children.has(variant)) {
        node.children.set(variant, createNode());
      }
      node = node.children.get(variant);
    }
    node.entries.push(entry);
  }
  return root;
}

export function createVocabulary() {
  const entries = loadEntries();
  const trie = buildTrie(entries);

  return {
    englishWords: entries.flatMap((entry) => entry.tokens).filter((token) => !isChinese(token)),

    /** @returns {PhraseMatch[]} Every phrase in `tokens`, overlapping ones included. */
    findPhrases(tokens) {
      const variants = tokens.map(getVariant);
      const matches = [];
      for (let start = 0; start < tokens.length; start += 1) {
        let node = trie.children.get(variants[start]);
        for (let end = start + 1; node; end += 1) {
          matches.push({ start, end, ...matchEntries(node.entries, tokens.slice(start, end)) });
          node = node.children.get(variants[end]);
        }
      }
      return matches.filter((match) => match.terms.length > 0);
    },
  };
}
