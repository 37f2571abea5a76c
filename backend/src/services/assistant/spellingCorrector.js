import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';

const MIN_WORD_LENGTH = 4;
const MAX_WORD_LENGTH = 20;
// One edit often turns a shorter word into another real word: "paint" and "point", "plane" and "plan".
const MIN_OMISSION_LENGTH = 6;
const MIN_SUBSTITUTION_LENGTH = 7;
const MIN_DOUBLE_EDIT_LENGTH = 9;

const sortLetters = (word) => [...word].sort().join('');

/** Returns a function that replaces a misspelling of one of `words`, and leaves any other token as it is. */
export function createSpellingCorrector(words) {
  const stems = new Set(words.map((word) => stemmer(word)));
  const index = new MiniSearch({ idField: 'word', fields: ['word'] });
  index.addAll([...new Set(words)].map((word) => ({ word })));

  function findSimilarWords(token, editCount) {
    const results = index.search(token, { fuzzy: editCount });
    return results.map((result) => result.id).filter((word) => word[0] === token[0]);
  }

  return function correctSpelling(token) {
    if (token.length < MIN_WORD_LENGTH || token.length > MAX_WORD_LENGTH || stems.has(stemmer(token))) {
      return token;
    }
    const isSingleEditTypo = (word) =>
      word.length >= (word.length === token.length ? MIN_SUBSTITUTION_LENGTH : MIN_OMISSION_LENGTH);
    const isDoubleEditTypo = (word) =>
      word.length >= MIN_DOUBLE_EDIT_LENGTH || sortLetters(word) === sortLetters(token);
    return (
      findSimilarWords(token, 1).find(isSingleEditTypo) ?? findSimilarWords(token, 2).find(isDoubleEditTypo) ?? token
    );
  };
}
