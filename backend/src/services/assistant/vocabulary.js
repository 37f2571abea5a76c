import { pinyin } from 'pinyin-pro';
import { stemmer } from 'stemmer';
import { loadVocabulary } from './assistantData.js';
import { isChinese, tokenizeText } from './tokenizer.js';

/**
 * @typedef {object} Term
 * @property {string} name A concept, or else in quotes a phrase, a word's stem or a pair of Chinese characters.
 * @property {string} category The vocabulary file that lists it, or "unlisted".
 *
 * @typedef {{ start: number, end: number, terms: Term[] }} Phrase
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

/** Inflections of an English word share a variant, and so do Chinese characters that sound the same. */
const getVariant = (token) => (isChinese(token) ? pinyin(token) : stemmer(token));

/** Indexes `entries` by the variants of their tokens. */
function buildTrie() {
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

const trie = buildTrie();

export const englishWords = entries.flatMap((entry) => entry.tokens).filter((token) => !isChinese(token));

/** A phonetic keyboard's typo is a homophone. Only a subject is distinctive enough to tell one from a real word. */
function isPlausibleVariant(entry, tokens) {
  const hasSameToken = tokens.some((token, index) => token === entry.tokens[index]);
  return !tokens.some(isChinese) || (entry.term.category === 'subjects' && hasSameToken);
}

/** `candidates` all have the variants of `tokens`. One with the same text excludes the others. */
function filterEntries(candidates, tokens) {
  const exactEntries = candidates.filter((entry) => entry.tokens.every((token, index) => token === tokens[index]));
  return exactEntries.length > 0 ? exactEntries : candidates.filter((entry) => isPlausibleVariant(entry, tokens));
}

/** @returns {Phrase[]} Every vocabulary phrase in `tokens`, overlapping ones included. */
export function findPhrases(tokens) {
  const variants = tokens.map(getVariant);
  const phrases = [];
  for (let start = 0; start < tokens.length; start += 1) {
    let node = trie.children.get(variants[start]);
    for (let end = start + 1; node; end += 1) {
      const terms = filterEntries(node.entries, tokens.slice(start, end)).map((entry) => entry.term);
      phrases.push({ start, end, terms });
      node = node.children.get(variants[end]);
    }
  }
  return phrases.filter((phrase) => phrase.terms.length > 0);
}
