import { stemmer } from 'stemmer';
import { createSpellingCorrector } from './spellingCorrector.js';
import { isChinese, isNumber, isWord, tokenizeText } from './tokenizer.js';
import { englishWords, findPhrases } from './vocabulary.js';

const correctSpelling = createSpellingCorrector(englishWords);

/** Chinese has no spaces, so each pair of adjacent characters stands for a word. */
function createUnlistedTerms(tokens) {
  const createTerm = (text, category = 'unlisted') => ({ name: `"${text}"`, category });
  return tokens.flatMap((token, index) => {
    const [previousToken = '', nextToken = ''] = [tokens[index - 1], tokens[index + 1]];
    if (isNumber(token)) {
      return createTerm(token, 'commonWords');
    }
    if (!isChinese(token)) {
      return isWord(token) ? createTerm(stemmer(token)) : [];
    }
    if (isChinese(nextToken)) {
      return createTerm(token + nextToken);
    }
    return isChinese(previousToken) ? [] : createTerm(token);
  });
}

/**
 * Reduces text in either language to the concepts of its vocabulary phrases, and the terms of what lies between them.
 *
 * @returns {import('./vocabulary.js').Term[]} Each term once.
 */
export function extractTerms(text) {
  const tokens = tokenizeText(text).map(correctSpelling);
  const phrases = findPhrases(tokens);
  const unlistedTokens = [...tokens];
  for (const { start, end } of phrases) {
    unlistedTokens.fill('', start, end);
  }
  const concepts = phrases.flatMap((phrase) => phrase.terms);
  const termsByName = new Map([...concepts, ...createUnlistedTerms(unlistedTokens)].map((term) => [term.name, term]));
  const terms = [...termsByName.values()];
  const isOnlyGreeting = terms.every((term) => ['greetings', 'commonWords'].includes(term.category));
  return isOnlyGreeting ? terms : terms.filter((term) => term.category !== 'greetings');
}
