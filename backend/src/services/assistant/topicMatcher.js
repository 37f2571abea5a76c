import { loadTopics } from './assistantData.js';
import { extractTerms } from './termExtractor.js';
import { createTopicIndex } from './topicIndex.js';

// The softmax's parameters, fitted by maximum likelihood to labelled questions.
const SCORE_SCALE = 20;
const NO_TOPIC_SCORE = 0.34;
// Gossip often shares one term with a topic.
const NO_TOPIC_SCORE_WITH_ONE_TERM = 0.56;
const MIN_ANSWER_PROBABILITY = 0.65;
// A near-exact phrasing, such as a tapped suggestion, answers however near the next topic is.
const MIN_EXACT_SCORE = 0.97;
const MIN_NEAR_SCORE = 0.21;
const MIN_NEAR_SCORE_WITHOUT_DOMAIN_TERM = 0.54;
const SUGGESTION_COUNT = 3;

export const topics = loadTopics();

const topicIndex = createTopicIndex(topics);

const isDomainTerm = (term) => term.category === 'subjects' || term.category === 'roads';
const selectSuggestions = (ranking) => ranking.slice(0, SUGGESTION_COUNT).map(({ topic }) => topic);

function hasUnmatchedTerm(terms, { matchedTerms }, category) {
  return terms.some((term) => term.category === category && !matchedTerms.includes(term));
}

function isOnTopic(terms, best) {
  // One domain term doesn't outweigh another field's word, because fields share words: "concert ticket".
  if (best.matchedTerms.filter(isDomainTerm).length <= 1 && hasUnmatchedTerm(terms, best, 'offTopic')) {
    return false;
  }
  return best.score >= (terms.some(isDomainTerm) ? MIN_NEAR_SCORE : MIN_NEAR_SCORE_WITHOUT_DOMAIN_TERM);
}

/** The best topic's probability is its share of a softmax over the candidates and the case that none is right. */
function isConfident(ranking) {
  const noTopicScore = ranking[0].matchedTerms.length > 1 ? NO_TOPIC_SCORE : NO_TOPIC_SCORE_WITH_ONE_TERM;
  const scores = [...ranking.map(({ score }) => score), noTopicScore];
  const probability = 1 / scores.reduce((sum, score) => sum + Math.exp(SCORE_SCALE * (score - scores[0])), 0);
  return probability >= MIN_ANSWER_PROBABILITY || scores[0] >= MIN_EXACT_SCORE;
}

/**
 * Returns the `topic` that answers `text`, if one is certain, and the nearest other topics. With neither, nothing is near.
 * `isPersonal` says that the question is about the asker's own records.
 */
export function matchTopic(text) {
  const terms = extractTerms(text);
  const ranking = topicIndex.rankTopics(terms);
  const [best, ...others] = ranking;
  if (!best || !isOnTopic(terms, best)) {
    return { topic: null, nearestTopics: [] };
  }
  if (hasUnmatchedTerm(terms, best, 'opinions') || !isConfident(ranking)) {
    return { topic: null, nearestTopics: selectSuggestions(ranking) };
  }
  return {
    topic: best.topic,
    nearestTopics: selectSuggestions(others.filter((other) => other.score >= MIN_NEAR_SCORE)),
    isPersonal: terms.some((term) => term.name === 'my'),
  };
}
