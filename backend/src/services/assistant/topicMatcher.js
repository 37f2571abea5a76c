import { loadTopics } from './assistantData.js';
import { extractTerms } from './termExtractor.js';
import { createTopicIndex } from './topicIndex.js';

// The best topic answers if it meets any one of these. Its lead is the share of its score that the next topic lacks.
const CONFIDENCE_RULES = [
  // One of the topic's own phrasings, as a tapped suggestion is.
  { minScore: 0.999, minLead: 0, minMatchedTermCount: 1 },
  { minScore: 0.73, minLead: 0.03, minMatchedTermCount: 1 },
  // A long question has details that no topic covers.
  { minScore: 0.45, minLead: 0.13, minMatchedTermCount: 3 },
  { minScore: 0.45, minLead: 0.3, minMatchedTermCount: 2 },
];
const MIN_NEAR_SCORE = 0.25;
const MIN_NEAR_SCORE_WITHOUT_DOMAIN_TERM = 0.55;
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

function isConfident([best, next]) {
  const lead = 1 - (next?.score ?? 0) / best.score;
  return CONFIDENCE_RULES.some(
    ({ minScore, minLead, minMatchedTermCount }) =>
      best.score >= minScore && lead >= minLead && best.matchedTerms.length >= minMatchedTermCount,
  );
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
