import MiniSearch from 'minisearch';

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
      const questionWeight = sumWeights(question);
      const getSimilarity = (phrasing) => computeSimilarity(question, phrasing);
      const results = index.search([...question.keys()].join(' '), { boostTerm: (name) => question.get(name) });

      return results
        .slice(0, CANDIDATE_COUNT)
        .map((result) => ({
          topic: topics[result.id],
          score:
            SCORE_SHARES.similarity * Math.max(...phrasingsByTopic[result.id].map(getSimilarity)) +
            SCORE_SHARES.coverage * (sumWeights(question, new Set(result.terms)) / questionWeight) +
            SCORE_SHARES.searchScore * (result.score / results[0].score),
        }))
        .sort((left, right) => right.score - left.score);
    },
  };
}
