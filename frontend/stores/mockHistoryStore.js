import { getBankId } from '../utils/mockTest';
import { createPersistedStore } from './createPersistedStore';

export const MAX_ATTEMPT_COUNT = 50;
const MAX_MISTAKE_COUNT = 1000;

export const useMockHistoryStore = createPersistedStore({
  name: 'mockHistory',
  initialState: {
    /** @type {import('../utils/mockTest').GradedAttempt[]} Newest first. */
    attempts: [],
    /** @type {Record<string, string[]>} By bank ID, the questions whose latest answer was wrong or blank. */
    mistakeIds: {},
  },
});

export function useGradedAttempt(attemptId) {
  return useMockHistoryStore((state) => state.attempts.find((attempt) => attempt.id === attemptId));
}

export function useHasMistakes(bankKey) {
  return useMockHistoryStore((state) => state.mistakeIds[getBankId(bankKey)]?.length > 0);
}

/** The questions of `bank` that the user has yet to get right. */
export function useMistakes(bankKey, bank) {
  const mistakeIds = new Set(useMockHistoryStore((state) => state.mistakeIds[getBankId(bankKey)]));
  return bank.items.filter((question) => mistakeIds.has(question.id));
}

/** @param {{ questionId: string, isCorrect: boolean }[]} results */
export function updateMistakes(bankKey, results) {
  const { mistakeIds } = useMockHistoryStore.getState();
  const bankId = getBankId(bankKey);
  const questionIds = new Set(mistakeIds[bankId]);
  for (const { questionId, isCorrect } of results) {
    if (isCorrect) {
      questionIds.delete(questionId);
    } else {
      questionIds.add(questionId);
    }
  }
  useMockHistoryStore.setState({ mistakeIds: { ...mistakeIds, [bankId]: [...questionIds].slice(-MAX_MISTAKE_COUNT) } });
}

/** Adds `attempt` to the history, and returns the attempts that it evicts. */
export function addGradedAttempt(attempt) {
  const otherAttempts = useMockHistoryStore.getState().attempts.filter(({ id }) => id !== attempt.id);
  const attempts = [attempt, ...otherAttempts];
  useMockHistoryStore.setState({ attempts: attempts.slice(0, MAX_ATTEMPT_COUNT) });
  updateMistakes(
    attempt,
    attempt.questionIds.map((questionId, index) => ({
      questionId,
      isCorrect: attempt.answers[index] === attempt.correctAnswers[index],
    })),
  );
  return attempts.slice(MAX_ATTEMPT_COUNT);
}
