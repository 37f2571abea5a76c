import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';

const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,20}$/;
// An edit often turns a shorter word into another real word: "paint" and "point", "plan" and "plane".
const MIN_WORD_LENGTHS = { omission: 6, singleEdit: 7, doubleEdit: 9 };

/** The same for two words that differ only by swapped or doubled letters after the first. */
const getLetterKey = (word) => word[0] + [...word.replace(/(.)\1/g, '$1')].sort().join('');

/** Returns a function that replaces a misspelling of one of `words`, and leaves any other token as it is. */
export function createSpellingCorrector(words) {
  const stems = new Set(words.map((word) => stemmer(word)));
  const correctableWords = [...new Set(words)].filter((word) => CORRECTABLE_WORD_PATTERN.test(word));
  const wordsByLetterKey = Map.groupBy(correctableWords, getLetterKey);
  const index = new MiniSearch({ idField: 'word', fields: ['word'] });
  index.addAll(correctableWords.map((word) => ({ word })));

  function findSimilarWord(token, editCount, minLength) {
    const results = token.length + editCount >= minLength ? index.search(token, { fuzzy: editCount }) : [];
    return results.find(({ id: word }) => word[0] === token[0] && word.length >= minLength)?.id;
  }

  return function correctSpelling(token) {
    if (!CORRECTABLE_WORD_PATTERN.test(token) || stems.has(stemmer(token))) {
      return token;
    }
    const { omission, singleEdit, doubleEdit } = MIN_WORD_LENGTHS;
    return (
      wordsByLetterKey.get(getLetterKey(token))?.[0] ??
      findSimilarWord(token, 1, token.length < omission ? omission : singleEdit) ??
      findSimilarWord(token, 2, doubleEdit) ??
      token
    );
  };
}
