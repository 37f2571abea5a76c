import { loadTopics } from './assistantData.js';
import { createTermExtractor } from './termExtractor.js';
import { createTopicIndex } from './topicIndex.js';

const MIN_ON_TOPIC_SCORE = 0.45;
const MIN_AMBIGUOUS_SCORE = 0.58;
const UNKNOWN_WORD_FACTOR = 3;
const NEAREST_TOPIC_COUNT = 3;

export const topics = loadTopics();

const extractTerms = createTermExtractor();
const topicIndex = createTopicIndex(topics, extractTerms);

const hasCategory = (terms, category) => terms.some((term) => term.category === category);
const sumWeights = (terms) => terms.reduce((sum, term) => sum + term.weight, 0);
const isUnknownWord = (term) => term.category === 'unlisted' && !topicIndex.hasTerm(term);

function isClearlyOnTopic(terms) {
  return hasCategory(terms, 'subjects') || (hasCategory(terms, 'sharedSubjects') && hasCategory(terms, 'context'));
}

/** In both languages a modifier precedes its noun, so an unknown one names another field's subject: "opera ticket". */
function hasUnknownModifier(terms) {
  return terms.some((term, index) => isUnknownWord(term) && terms[index + 1]?.category === 'sharedSubjects');
}

/** The share of the question, by weight, that the topics have words for. */
function getKnownShare(terms) {
  const unknownWeight = sumWeights(terms.filter(isUnknownWord)) * UNKNOWN_WORD_FACTOR;
  const knownWeight = sumWeights(terms.filter(topicIndex.hasTerm));
  return knownWeight / (knownWeight + unknownWeight);
}

function isConfident(terms, score) {
  if (isClearlyOnTopic(terms)) {
    return score >= MIN_ON_TOPIC_SCORE;
  }
  return !hasUnknownModifier(terms) && score * getKnownShare(terms) >= MIN_AMBIGUOUS_SCORE;
}

/**
 * Returns the `topic` that answers `text`, or only `nearestTopics` when none is certain.
 * `isPersonal` says that the question is about the asker's own records.
 */
export function matchTopic(text) {
  const terms = extractTerms(text);
  if (hasCategory(terms, 'offTopic') && !isClearlyOnTopic(terms)) {
    return { nearestTopics: [] };
  }
  const ranking = topicIndex.rankTopics(terms);
  if (ranking.length > 0 && isConfident(terms, ranking[0].score)) {
    return { topic: ranking[0].topic, isPersonal: terms.some((term) => term.name === 'my') };
  }
  return { nearestTopics: ranking.slice(0, NEAREST_TOPIC_COUNT).map(({ topic }) => topic) };
}
