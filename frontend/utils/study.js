import { shuffleQuestions } from './mockTest';

/**
 * @typedef {import('../services/api-types').components['schemas']} Schemas
 * @typedef {Map<string, 'missed' | 'correct'>} LatestResults By question ID. An unseen question has no entry.
 * @typedef {{ topic: string, questionCount: number, correctCount: number }} TopicScore
 *
 * @typedef {object} Round
 * @property {string} [topic] Absent from a round of mistakes.
 * @property {string} bankVersion
 * @property {string[]} questionIds
 * @property {number[]} answers One for each question answered so far.
 * @property {number} questionIndex Equals the number of questions once the round is finished.
 */

const ROUND_LENGTH = 20;
const WEAK_TOPIC_COUNT = 3;

/**
 * Draws from `topic`: missed questions, then unseen ones, then the rest. Without a topic it draws the bank's mistakes.
 *
 * @param {Schemas['QuestionBank']} bank
 * @param {LatestResults} latestResults
 * @returns {Round}
 */
export function createRound(bank, latestResults, topic) {
  const candidates = shuffleQuestions(bank.items.filter((question) => !topic || question.topic === topic));
  const {
    missed = [],
    unseen = [],
    correct = [],
  } = Object.groupBy(candidates, ({ id }) => latestResults.get(id) ?? 'unseen');
  const questions = topic ? [...missed, ...unseen, ...correct] : missed;
  const questionIds = questions.slice(0, ROUND_LENGTH).map(({ id }) => id);
  return { topic, bankVersion: bank.version, questionIds, answers: [], questionIndex: 0 };
}

/** @returns {TopicScore[]} */
function scoreTopics(questions, isCorrect) {
  return [...Map.groupBy(questions, ({ topic }) => topic)].map(([topic, topicQuestions]) => ({
    topic,
    questionCount: topicQuestions.length,
    correctCount: topicQuestions.filter(isCorrect).length,
  }));
}

/** @param {TopicScore} topicScore Rounded down, so that 100 means every question. */
export const getTopicPercentage = ({ correctCount, questionCount }) => Math.floor((correctCount * 100) / questionCount);

/** Each topic with the number of its questions whose latest answer was right, least progress first. */
export function listTopicProgress(bank, latestResults) {
  return scoreTopics(bank.items, ({ id }) => latestResults.get(id) === 'correct').sort(
    (left, right) => getTopicPercentage(left) - getTopicPercentage(right),
  );
}

// The extra question keeps one miss in a one-question topic from outranking five misses in six.
const getMissRate = ({ correctCount, questionCount }) => (questionCount - correctCount) / (questionCount + 1);

/** The topics in which a test's `answers` to `questions` were worst. */
export function findWeakestTopics(questions, answers) {
  return scoreTopics(questions, (question) => answers[questions.indexOf(question)] === question.answerIndex)
    .filter((topicScore) => getMissRate(topicScore) > 0)
    .sort((left, right) => getMissRate(right) - getMissRate(left))
    .slice(0, WEAK_TOPIC_COUNT);
}
