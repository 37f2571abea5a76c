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
// An answer also mentions things that it is not about.
const ANSWER_TERM_FACTOR = 0.75;

const getNames = (terms) => terms.map((term) => term.name);
const isContentTerm = (term) => term.category !== 'commonWords';
const joinContentTerms = (terms) => getNames(terms.filter(isContentTerm)).join('\n');

function createDocument(topic, id) {
  const termsByPhrasing = topic.phrasings.map(extractTerms);
  const phrasings = termsByPhrasing.flat();
  const answer = [topic.answer, topic.nationalSteps].filter(Boolean).flatMap(Object.values).flatMap(extractTerms);
  const phrasingNames = new Set(getNames(phrasings));
  const answerOnlyNames = new Set(getNames(answer)).difference(phrasingNames);
  return { id, topic, termsByPhrasing, phrasings, answer, phrasingNames, answerOnlyNames };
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

  const allNames = documents.flatMap(({ phrasingNames, answerOnlyNames }) => [...phrasingNames, ...answerOnlyNames]);
  const occurrencesByName = Map.groupBy(allNames, (name) => name);

  /** The inverse document frequency, so a term that no topic has weighs most. */
  function getWeight({ name, category }) {
    const topicCount = occurrencesByName.get(name)?.length ?? 0;
    return Math.log(1 + topics.length / (1 + topicCount)) * (CATEGORY_FACTORS[category] ?? 1);
  }

  const sumWeights = (terms) => terms.reduce((sum, term) => sum + getWeight(term), 0);

  return {
    /** @returns {RankedTopic[]} Best first. */
    rankTopics(terms) {
      const questionNames = new Set(getNames(terms));
      const questionWeight = sumWeights(terms);

      function computeCosine(phrasingTerms) {
        const sharedTerms = phrasingTerms.filter(({ name }) => questionNames.has(name));
        return sumWeights(sharedTerms) / Math.sqrt(sumWeights(phrasingTerms) * questionWeight);
      }

      function scoreDocument({ topic, termsByPhrasing, phrasingNames, answerOnlyNames }) {
        const phrasingTerms = terms.filter(({ name }) => phrasingNames.has(name));
        const answerTerms = terms.filter(({ name }) => answerOnlyNames.has(name));
        const coverage = (sumWeights(phrasingTerms) + ANSWER_TERM_FACTOR * sumWeights(answerTerms)) / questionWeight;
        const similarity = Math.max(...termsByPhrasing.map(computeCosine));
        return { topic, score: (coverage + similarity) / 2, matchedTerms: phrasingTerms.filter(isContentTerm) };
      }

      return index
        .search(joinContentTerms(terms), { boost: { phrasings: PHRASING_BOOST } })
        .slice(0, CANDIDATE_COUNT)
        .map(({ id }) => scoreDocument(documents[id]))
        .sort((left, right) => right.score - left.score);
    },
  };
}
