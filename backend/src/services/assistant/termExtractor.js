import { stemmer } from 'stemmer';
import { createSpellingCorrector } from './spellingCorrector.js';
import { isChinese, isWord, tokenizeText } from './tokenizer.js';
import { createVocabulary } from './vocabulary.js';

// An unlisted noun suggests another subject. Other unlisted words say little.
const UNLISTED_WEIGHTS = { unlistedNouns: 1, unlistedWords: 0.3 };
const NON_NOUN_PATTERN = /^.$|(ed|ly|ful|less|ous|able|ible|est)$/;

const wordSegmenter = new Intl.Segmenter('zh', { granularity: 'word' });

const getLength = (match) => match.end - match.start;
const getWeight = (match) => Math.max(...match.terms.map((term) => term.weight));

function createUnlistedTerm(word, isLikelyNoun) {
  const category = isLikelyNoun ? 'unlistedNouns' : 'unlistedWords';
  return { name: `~${stemmer(word)}`, category, weight: UNLISTED_WEIGHTS[category] };
}

/** Length decides. Between equal lengths, an exact match and then the heavier term wins. */
function scoreMatch(match) {
  return getLength(match) ** 2 + (match.isExact ? 0 : -0.5) + getWeight(match) / 100;
}

/** Selects the non-overlapping matches with the highest total score, and returns the one that covers each token. */
function assignMatches(tokens, matches) {
  const matchesByEnd = Map.groupBy(matches, (match) => match.end);
  // bestPaths[end] is the best selection within the first `end` tokens, by its last match.
  const bestPaths = [{ score: 0, match: null }];
  for (let end = 1; end <= tokens.length; end += 1) {
    bestPaths[end] = bestPaths[end - 1];
    for (const match of matchesByEnd.get(end) ?? []) {
      const score = bestPaths[match.start].score + scoreMatch(match);
      if (score > bestPaths[end].score) {
        bestPaths[end] = { score, match };
      }
    }
  }

  const tokenMatches = tokens.map(() => null);
  for (let { match } = bestPaths.at(-1); match; match = bestPaths[match.start].match) {
    tokenMatches.fill(match, match.start, match.end);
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
    if (wordMatches.every(Boolean)) {
      return wordMatches.flatMap((match) => match.terms);
    }
    // The characters that the vocabulary lists alone are verbs and particles, which few nouns contain.
    return createUnlistedTerm(segment, wordMatches.length > 1 && !wordMatches.some(Boolean));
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
        terms.push(createUnlistedTerm(tokens[start], !NON_NOUN_PATTERN.test(tokens[start])));
      }
    }
    return terms;
  };
}
