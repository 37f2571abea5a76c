import { stemmer } from 'stemmer';
import { createSpellingCorrector } from './spellingCorrector.js';
import { isChinese, isWord, tokenizeText } from './tokenizer.js';
import { createVocabulary } from './vocabulary.js';

const UNLISTED_WORD_WEIGHT = 1;
// A lone character is usually a fragment that segmentation left over.
const UNLISTED_CHARACTER_WEIGHT = 0.3;

const wordSegmenter = new Intl.Segmenter('zh', { granularity: 'word' });

const getLength = (match) => match.end - match.start;
const getWeight = (match) => Math.max(...match.terms.map((term) => term.weight));

function createUnlistedTerm(word) {
  const weight = word.length > 1 ? UNLISTED_WORD_WEIGHT : UNLISTED_CHARACTER_WEIGHT;
  return { name: `~${stemmer(word)}`, category: 'unlisted', weight };
}

function compareMatches(left, right) {
  return getLength(right) - getLength(left) || right.isExact - left.isExact || getWeight(right) - getWeight(left);
}

/** Returns the match that covers each token, if any. Of overlapping matches the longest wins. */
function assignMatches(tokens, matches) {
  const tokenMatches = tokens.map(() => null);
  for (const match of matches.toSorted(compareMatches)) {
    if (!tokenMatches.slice(match.start, match.end).some(Boolean)) {
      tokenMatches.fill(match, match.start, match.end);
    }
  }
  return tokenMatches;
}

/** Reads Chinese characters that no longer phrase covers. One that is part of an unlisted word (車 in 風車) is no match. */
function readCharacters(characters, matches) {
  let end = 0;
  return [...wordSegmenter.segment(characters.join(''))].flatMap(({ segment }) => {
    const start = end;
    end += [...segment].length;
    const wordMatches = matches.slice(start, end);
    return wordMatches.every(Boolean) ? wordMatches.flatMap((match) => match.terms) : createUnlistedTerm(segment);
  });
}

/** Returns a function that reduces text in either language to its terms, in order. */
export function createTermExtractor() {
  const vocabulary = createVocabulary();
  const correctSpelling = createSpellingCorrector(vocabulary.englishWords);

  /** @returns {import('./vocabulary.js').Term[]} */
  return function extractTerms(text) {
    const tokens = tokenizeText(text).map(correctSpelling);
    const matches = assignMatches(tokens, vocabulary.findPhrases(tokens));
    const isLoneCharacter = tokens.map(
      (token, index) => isChinese(token) && !(matches[index] && getLength(matches[index]) > 1),
    );

    const terms = [];
    for (let start = 0, end; start < tokens.length; start = end) {
      end = matches[start]?.end ?? start + 1;
      if (isLoneCharacter[start]) {
        while (isLoneCharacter[end]) {
          end += 1;
        }
        terms.push(...readCharacters(tokens.slice(start, end), matches.slice(start, end)));
      } else if (matches[start]) {
        terms.push(...matches[start].terms);
      } else if (isWord(tokens[start])) {
        terms.push(createUnlistedTerm(tokens[start]));
      }
    }
    return terms;
  };
}
