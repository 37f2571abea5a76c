import MiniSearch from 'minisearch';
import { extractTerms } from './termExtractor.js';

/**
 * @typedef {object} RankedTopic
 * @property {import('./assistantData.js').Topic} topic
 * @property {number} score From 0 to 1, which a question with exactly the terms of a phrasing gets.
 * @property {import('./vocabulary.js').Term[]} matchedTerms The question's content terms that the phrasings have.
 */

const CANDIDATE_COUNT = 30;
const PHRASING_BOOST = 3;
// An unlisted pair of characters can straddle two words, and a longer word yields several pairs.
const CATEGORY_FACTORS = { unlisted: 0.5, commonWords: 0.2 };
// One mention of a term can be incidental, so its coverage grows with the count of the topic's texts that have it.
const TERM_SATURATION = 0.7;
// The score rises to 1 with this power of the similarity, so only a near-exact phrasing gains.
const EXACT_MATCH_EXPONENT = 12;

const getNames = (terms) => terms.map((term) => term.name);
const isContentTerm = (term) => term.category !== 'commonWords';
const joinContentTerms = (terms) => getNames(terms.filter(isContentTerm)).join('\n');
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const saturateCount = (count = 0) => count / (count + TERM_SATURATION);
const countNames = (names) => names.reduce((counts, name) => counts.set(name, (counts.get(name) ?? 0) + 1), new Map());

function createDocument(topic, id) {
  const termsByPhrasing = topic.phrasings.map(extractTerms);
  const phrasings = termsByPhrasing.flat();
  const answer = [topic.answer, topic.nationalSteps].filter(Boolean).flatMap(Object.values).flatMap(extractTerms);
  const phrasingNames = new Set(getNames(phrasings));
  const textCounts = countNames([...getNames(phrasings), ...new Set(getNames(answer))]);
  return { id, topic, termsByPhrasing, phrasings, answer, phrasingNames, textCounts };
}

/**
 * MiniSearch finds the candidates. Its scores have no fixed scale, so each candidate is scored again, as the mean of how
 * much of the question the topic covers and how similar its closest phrasing is.
 *
 * @param {import('./assistantData.js').Topic[]} topics
 */
export function createTopicIndex(topics) {
  const documents = topics.map(createDocument);
  const index = new MiniSearch({
    fields: ['phrasings', 'answer'],
    stringifyField: joinContentTerms,
    tokenize: (names) => names.split('\n'),
    processTerm: (name) => name,
  });
  index.addAll(documents);
  const topicCounts = countNames(documents.flatMap(({ textCounts }) => [...textCounts.keys()]));

  /** The inverse document frequency, so a term that no topic has weighs most. */
  function getWeight({ name, category }) {
    return Math.log(1 + topics.length / (1 + (topicCounts.get(name) ?? 0))) * (CATEGORY_FACTORS[category] ?? 1);
  }

  const sumWeights = (terms) => sumValues(terms.map(getWeight));

  return {
    /** @returns {RankedTopic[]} Best first. */
    rankTopics(terms) {
      const questionNames = new Set(getNames(terms));
      const questionWeight = sumWeights(terms);

      function computeCosine(phrasingTerms) {
        const sharedTerms = phrasingTerms.filter(({ name }) => questionNames.has(name));
        return sumWeights(sharedTerms) / Math.sqrt(sumWeights(phrasingTerms) * questionWeight);
      }

      function scoreDocument({ topic, termsByPhrasing, phrasingNames, textCounts }) {
        const similarity = Math.max(...termsByPhrasing.map(computeCosine));
        const coveredWeight = sumValues(
          terms.map((term) => getWeight(term) * saturateCount(textCounts.get(term.name))),
        );
        const mean = (coveredWeight / questionWeight + similarity) / 2;
        const matchedTerms = terms.filter((term) => isContentTerm(term) && phrasingNames.has(term.name));
        return { topic, score: mean + (1 - mean) * similarity ** EXACT_MATCH_EXPONENT, matchedTerms };
      }

      return index
        .search(joinContentTerms(terms), { boost: { phrasings: PHRASING_BOOST } })
        .slice(0, CANDIDATE_COUNT)
        .map(({ id }) => scoreDocument(documents[id]))
        .sort((left, right) => right.score - left.score);
    },
  };
}
