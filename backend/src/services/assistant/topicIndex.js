import MiniSearch from 'minisearch';
import { isDomainTerm } from './vocabulary.js';

/**
 * @typedef {import('./vocabulary.js').Term} Term
 * @typedef {{ topic: import('./assistantData.js').Topic, score: number }} RankedTopic `score` is from 0 to 1.
 */

const CANDIDATE_COUNT = 40;
const MISSING_MAIN_TERM_FACTOR = 0.7;
const SCORE_SHARES = { similarity: 0.55, coverage: 0.3, searchScore: 0.15 };

/** @returns {Map<string, number>} The weight of each distinct term. */
function getTermWeights(terms) {
  return new Map(terms.filter((term) => term.weight > 0).map((term) => [term.name, term.weight]));
}

/** Sums the weights of the terms that `otherTerms` has too. */
function sumWeights(termWeights, otherTerms = termWeights) {
  let sum = 0;
  for (const [name, weight] of termWeights) {
    sum += otherTerms.has(name) ? weight : 0;
  }
  return sum;
}

/** The cosine similarity, reduced when the question lacks the phrasing's heaviest term, which is what it is about. */
function computeSimilarity(question, phrasing) {
  const maxWeight = Math.max(...phrasing.values());
  const hasMainTerm = [...phrasing].some(([name, weight]) => weight === maxWeight && question.has(name));
  const cosine = sumWeights(phrasing, question) / Math.sqrt(sumWeights(phrasing) * sumWeights(question));
  return hasMainTerm ? cosine : cosine * MISSING_MAIN_TERM_FACTOR;
}

/**
 * Finds candidates by BM25 over all phrasings of a topic, then ranks them by their closest single phrasing.
 *
 * @param {import('./assistantData.js').Topic[]} topics
 * @param {(text: string) => Term[]} extractTerms
 */
export function createTopicIndex(topics, extractTerms) {
  const phrasingsByTopic = topics.map((topic) => topic.phrasings.map((text) => getTermWeights(extractTerms(text))));
  const termNamesByTopic = phrasingsByTopic.map((phrasings) => phrasings.flatMap((phrasing) => [...phrasing.keys()]));
  const indexedTermNames = new Set(termNamesByTopic.flat());
  const index = new MiniSearch({ fields: ['terms'], tokenize: (text) => text.split(' '), processTerm: (name) => name });
  index.addAll(termNamesByTopic.map((names, id) => ({ id, terms: names.join(' ') })));

  const hasTerm = (term) => indexedTermNames.has(term.name);

  return {
    hasTerm,

    /** @returns {RankedTopic[]} Best first. Terms that no topic has are ignored. */
    rankTopics(terms) {
      const question = getTermWeights(terms.filter(hasTerm));
      const domainTerms = terms.filter(isDomainTerm);
      const results = index.search([...question.keys()].join(' '), { boostTerm: (name) => question.get(name) });

      function scoreResult(result) {
        const matchedNames = new Set(result.terms);
        const similarities = phrasingsByTopic[result.id].map((phrasing) => computeSimilarity(question, phrasing));
        const score =
          SCORE_SHARES.similarity * Math.max(...similarities) +
          SCORE_SHARES.coverage * (sumWeights(question, matchedNames) / sumWeights(question)) +
          SCORE_SHARES.searchScore * (result.score / results[0].score);
        // A long story has many everyday words, which must not outweigh its few domain terms.
        const hasMainTerm = domainTerms.length === 0 || domainTerms.some((term) => matchedNames.has(term.name));
        return hasMainTerm ? score : score * MISSING_MAIN_TERM_FACTOR;
      }

      return results
        .slice(0, CANDIDATE_COUNT)
        .map((result) => ({ topic: topics[result.id], score: scoreResult(result) }))
        .sort((left, right) => right.score - left.score);
    },
  };
}
