import { createPersistedStore } from './createPersistedStore';

/** The test in progress. It is saved on every tap, so it holds no question text and no history. */
export const useMockAttemptStore = createPersistedStore({
  name: 'mockAttempt',
  initialState: {
    /** @type {import('../utils/mockTest').Attempt | null} */
    attempt: null,
    questionIndex: 0,
  },
});

export function setActiveAttempt(attempt) {
  useMockAttemptStore.setState({ attempt, questionIndex: 0 });
}

export function setQuestionIndex(questionIndex) {
  useMockAttemptStore.setState({ questionIndex });
}

export function answerCurrentQuestion(optionIndex) {
  const { attempt, questionIndex } = useMockAttemptStore.getState();
  const answers = attempt.answers.map((answer, index) => (index === questionIndex ? optionIndex : answer));
  useMockAttemptStore.setState({ attempt: { ...attempt, answers } });
}
