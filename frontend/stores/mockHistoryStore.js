import { useMemo } from 'react';
import { getBankId } from '../utils/mockTest';
import { createPersistedStore } from './createPersistedStore';

export const MAX_ATTEMPT_COUNT = 50;
const MAX_RESULT_COUNT = 5000;

/** Version 1 stored only the mistakes. Every other question of its attempts was last answered right. */
function migrateMistakeIds({ attempts, mistakeIds }) {
  const bankEntries = Object.entries(mistakeIds).map(([bankId, missedIds]) => {
    const seenIds = attempts
      .filter((attempt) => getBankId(attempt) === bankId)
      .flatMap((attempt) => attempt.questionIds);
    const results = new Map([...seenIds.map((id) => [id, 'correct']), ...missedIds.map((id) => [id, 'missed'])]);
    return [bankId, [...results]];
  });
  return { attempts, latestResults: Object.fromEntries(bankEntries) };
}

export const useMockHistoryStore = createPersistedStore({
  name: 'mockHistory',
  version: 2,
  migrate: migrateMistakeIds,
  initialState: {
    /** @type {import('../utils/mockTest').GradedAttempt[]} Newest first. */
    attempts: [],
    /** By bank ID, the entries of its LatestResults. */
    latestResults: {},
  },
});

export function useGradedAttempt(attemptId) {
  return useMockHistoryStore((state) => state.attempts.find((attempt) => attempt.id === attemptId));
}

/** @returns {import('../utils/study').LatestResults} */
export function useLatestResults(bankKey) {
  const entries = useMockHistoryStore((state) => state.latestResults[getBankId(bankKey)]);
  return useMemo(() => new Map(entries), [entries]);
}

/** The number of questions of `bank`, if it has loaded, whose latest answer was wrong or blank. */
export function useMistakeCount(bankKey, bank) {
  const latestResults = useLatestResults(bankKey);
  return bank?.items.filter(({ id }) => latestResults.get(id) === 'missed').length ?? 0;
}

/** @param {{ questionId: string, isCorrect: boolean }[]} results */
export function recordResults(bankKey, results) {
  const { latestResults } = useMockHistoryStore.getState();
  const bankId = getBankId(bankKey);
  const bankResults = new Map(latestResults[bankId]);
  results.forEach(({ questionId, isCorrect }) => bankResults.set(questionId, isCorrect ? 'correct' : 'missed'));
  useMockHistoryStore.setState({
    latestResults: { ...latestResults, [bankId]: [...bankResults].slice(-MAX_RESULT_COUNT) },
  });
}

/** Adds `attempt` to the history, and returns the attempts that it evicts. */
export function addGradedAttempt(attempt) {
  const otherAttempts = useMockHistoryStore.getState().attempts.filter(({ id }) => id !== attempt.id);
  const attempts = [attempt, ...otherAttempts];
  useMockHistoryStore.setState({ attempts: attempts.slice(0, MAX_ATTEMPT_COUNT) });
  recordResults(
    attempt,
    attempt.questionIds.map((questionId, index) => ({
      questionId,
      isCorrect: attempt.answers[index] === attempt.correctAnswers[index],
    })),
  );
  return attempts.slice(MAX_ATTEMPT_COUNT);
}
