import { loadTopics } from './assistantData.js';
import { createTermExtractor } from './termExtractor.js';
import { createTopicIndex } from './topicIndex.js';
import { isDomainTerm } from './vocabulary.js';

// The less a question's words prove that it is on topic, the closer it must be to a topic.
const MIN_SCORES = { onTopic: 0.42, ambiguous: 0.55, vague: 0.85 };
const MAX_VAGUE_TERM_WEIGHT = 1;
const MIN_DETAILED_WEIGHT = 10;
const UNKNOWN_WORD_FACTOR = 3;
const NEAREST_TOPIC_COUNT = 3;

export const topics = loadTopics();

const extractTerms = createTermExtractor();
const topicIndex = createTopicIndex(topics, extractTerms);

const hasCategory = (terms, category) => terms.some((term) => term.category === category);
const sumWeights = (terms) => terms.reduce((sum, term) => sum + term.weight, 0);
const isUnknown = (term) => !topicIndex.hasTerm(term);

function isClearlyOnTopic(terms) {
  return terms.some(isDomainTerm) || (hasCategory(terms, 'sharedSubjects') && hasCategory(terms, 'context'));
}

/** In both languages a modifier precedes its noun, so an unknown one names another field's subject: "ballet ticket". */
function hasUnknownModifier(terms) {
  return terms.some(
    (term, index) =>
      term.category === 'unlistedNouns' && isUnknown(term) && terms[index + 1]?.category === 'sharedSubjects',
  );
}

function getMinScore(knownTerms) {
  if (knownTerms.every((term) => term.weight <= MAX_VAGUE_TERM_WEIGHT)) {
    return MIN_SCORES.vague;
  }
  return sumWeights(knownTerms) >= MIN_DETAILED_WEIGHT ? MIN_SCORES.onTopic : MIN_SCORES.ambiguous;
}

function isConfident(terms, score) {
  if (isClearlyOnTopic(terms)) {
    return score >= MIN_SCORES.onTopic;
  }
  const knownTerms = terms.filter(topicIndex.hasTerm);
  const knownWeight = sumWeights(knownTerms);
  const knownShare = knownWeight / (knownWeight + UNKNOWN_WORD_FACTOR * sumWeights(terms.filter(isUnknown)));
  return !hasUnknownModifier(terms) && score * knownShare >= getMinScore(knownTerms);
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
