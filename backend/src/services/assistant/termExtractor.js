import { stemmer } from 'stemmer';
import { createSpellingCorrector } from './spellingCorrector.js';
import { isChinese, isNumber, isWord, tokenizeText } from './tokenizer.js';
import { englishWords, findPhrases } from './vocabulary.js';

const correctSpelling = createSpellingCorrector(englishWords);

/**
 * Returns the vocabulary phrases that cover `tokens` best without overlapping, preferring long ones. Taking the longest
 * from the left would read 被吊扣 as 被吊 and an unlisted 扣.
 */
function selectPhrases(tokens) {
  const phrasesByStart = Map.groupBy(findPhrases(tokens), (phrase) => phrase.start);
  // bestSelections[start] covers the tokens from index `start` on.
  const bestSelections = [];
  bestSelections[tokens.length] = { score: 0, phrases: [] };
  for (let start = tokens.length - 1; start >= 0; start -= 1) {
    bestSelections[start] = bestSelections[start + 1];
    for (const phrase of phrasesByStart.get(start) ?? []) {
      const remainder = bestSelections[phrase.end];
      const score = (phrase.end - start) ** 2 + remainder.score;
      if (score >= bestSelections[start].score) {
        bestSelections[start] = { score, phrases: [phrase, ...remainder.phrases] };
      }
    }
  }
  return bestSelections[0].phrases;
}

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
  const phrases = selectPhrases(tokens);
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
