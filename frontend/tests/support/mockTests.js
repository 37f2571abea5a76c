import { act, screen } from '@testing-library/react-native';
import { api } from '../../services/api';
import { ApiError } from '../../services/ApiError';
import { answerCurrentQuestion, setQuestionIndex, useMockAttemptStore } from '../../stores/mockAttemptStore';
import { pressButton } from './userActions';

/** A bank of 50 questions that all have `fields`, so that a test does not depend on the draw. */
export function buildBank(fields, bankFields) {
  const items = Array.from({ length: 50 }, (_, index) => ({
    id: `q${index}`,
    topic: 'signals',
    text: 'At a red light you must:',
    options: ['Go', 'Stop', 'Turn'],
    textAfterOptions: null,
    answerIndex: 1,
    imageIds: [],
    optionImageIds: [],
    explanation: null,
    article: null,
    ...fields,
  }));
  return { version: 'v1', source: 'official', items, images: {}, ...bankFields };
}

/**
 * Replaces the response to GET /questions; null makes it a network error. Test files share the server's four banks,
 * so a test cannot import its own.
 */
export function stubBankResponse(bank) {
  return jest.spyOn(api, 'get').mockImplementation(async (url, config) => {
    if (url !== '/questions') {
      return api.request({ url, ...config });
    }
    if (!bank) {
      throw new ApiError({ code: 'ERR_NETWORK' });
    }
    return bank;
  });
}

export async function startTest() {
  await pressButton('Start the test');
  await screen.findByText(/^Question 1 of/);
}

/** Answers from the first question on, without a tap for each. */
export async function fillAnswers(answers) {
  await act(() =>
    answers.forEach((optionIndex, questionIndex) => {
      setQuestionIndex(questionIndex);
      answerCurrentQuestion(optionIndex);
    }),
  );
}

export async function submitTest() {
  const hasBlanks = useMockAttemptStore.getState().attempt.answers.includes(null);
  await pressButton(/All questions/);
  await pressButton('Submit the test');
  if (hasBlanks) {
    await pressButton('Submit anyway');
  }
  await screen.findByRole('button', { name: 'Review answers' });
}
