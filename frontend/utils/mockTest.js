/**
 * @typedef {import('../services/api-types').components['schemas']} Schemas
 * @typedef {{ class: Schemas['VehicleKind'], locale: Schemas['Locale'] }} BankKey
 * @typedef {Pick<Schemas['QuestionBank'], 'items' | 'images'>} QuestionSet
 *
 * @typedef {object} Attempt
 * @property {string} id
 * @property {BankKey['class']} class
 * @property {BankKey['locale']} locale
 * @property {number} startedAt Milliseconds since the epoch.
 * @property {string[]} questionIds
 * @property {number[]} correctAnswers
 * @property {(number | null)[]} answers Null for an unanswered question.
 *
 * @typedef {Attempt & { score: number, passed: boolean, durationMs: number }} GradedAttempt
 */

export const TIME_LIMIT_MINUTES = 30;
export const TIME_LIMIT_MS = TIME_LIMIT_MINUTES * 60 * 1000;
/** Out of 100. */
export const PASS_POINTS = 85;
export const DEFAULT_QUESTION_COUNT = 40;
export const OFFICIAL_QUESTION_COUNT = 50;
const READINESS_ATTEMPT_COUNT = 3;

/** @param {BankKey} bankKey */
export const getBankId = (bankKey) => `${bankKey.class}-${bankKey.locale}`;

export const getPassMark = (questionCount) => Math.ceil((questionCount * PASS_POINTS) / 100);

/** From 0 to the time limit, also when the phone's clock has been set back. */
export const getElapsedMs = (startedAt, nowMs) => Math.min(Math.max(nowMs - startedAt, 0), TIME_LIMIT_MS);

export const countAnswered = (answers) => answers.filter((answer) => answer !== null).length;

/** @param {GradedAttempt} attempt */
export const formatScore = (attempt) => `${attempt.score} / ${attempt.answers.length}`;

/** @param {GradedAttempt} attempt Out of 100, so that both test lengths compare. */
export const getPoints = (attempt) => (attempt.score * 100) / attempt.answers.length;

function getReadinessLevel(averagePoints, attemptCount) {
  if (averagePoints < PASS_POINTS) {
    return 'failing';
  }
  return attemptCount < READINESS_ATTEMPT_COUNT ? 'passing' : 'ready';
}

/**
 * Averages the latest three attempts of a class, or returns null without one.
 *
 * @param {GradedAttempt[]} attempts Newest first.
 */
export function assessReadiness(attempts, vehicleKind) {
  const latestAttempts = attempts.filter((attempt) => attempt.class === vehicleKind).slice(0, READINESS_ATTEMPT_COUNT);
  const attemptCount = latestAttempts.length;
  if (attemptCount === 0) {
    return null;
  }
  const totalPoints = latestAttempts.reduce((total, attempt) => total + getPoints(attempt), 0);
  const averagePoints = Math.round((totalPoints * 10) / attemptCount) / 10;
  return { attemptCount, averagePoints, level: getReadinessLevel(averagePoints, attemptCount) };
}

/** @returns {GradedAttempt} */
export function gradeAttempt(attempt, nowMs) {
  const score = attempt.answers.filter((answer, index) => answer === attempt.correctAnswers[index]).length;
  return {
    ...attempt,
    score,
    passed: score >= getPassMark(attempt.answers.length),
    durationMs: getElapsedMs(attempt.startedAt, nowMs),
  };
}

const sortByRank = (entries) => entries.sort((left, right) => left.rank - right.rank).map((entry) => entry.question);

export const shuffleQuestions = (questions) =>
  sortByRank(questions.map((question) => ({ question, rank: Math.random() })));

/**
 * Draws distinct questions: one of each topic, and the rest in proportion to the topics' sizes.
 *
 * @param {QuestionSet} bank
 * @returns {QuestionSet}
 */
export function drawQuestions(bank, questionCount) {
  const questionsByTopic = Map.groupBy(bank.items, (question) => question.topic);

  // Each topic's ranks are spaced evenly from 0 to 1, so the lowest ranks are a proportional sample.
  const entries = [...questionsByTopic.values()].flatMap((questions) =>
    shuffleQuestions(questions).map((question, index) => ({ question, rank: index / questions.length })),
  );
  const items = shuffleQuestions(sortByRank(entries).slice(0, questionCount));
  const imageIds = items.flatMap((question) => [...question.imageIds, ...question.optionImageIds]);
  return { items, images: Object.fromEntries(imageIds.map((id) => [id, bank.images[id]])) };
}
