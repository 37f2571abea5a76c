import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { openScreen } from '../../navigation/navigationRef';
import { addGradedAttempt, MAX_ATTEMPT_COUNT, useMockHistoryStore } from '../../stores/mockHistoryStore';
import { buildBank, fillAnswers, startTest, stubBankResponse, submitTest } from '../../tests/support/mockTests';
import { readAsyncStorage, renderApp, restartApp } from '../../tests/support/renderApp';
import { pressButton, pressOption } from '../../tests/support/userActions';

const ONE_MISTAKE = [0, ...Array(39).fill(1)];

async function takeTest(answers) {
  await startTest();
  await fillAnswers(answers);
  await submitTest();
  await pressButton('Done');
}

async function renderWithOneMistake(bank = buildBank()) {
  stubBankResponse(bank);
  const device = await renderApp({ path: 'mock-test' });
  await takeTest(ONE_MISTAKE);
  return device;
}

async function openReview() {
  await pressButton(/^39 of 40 correct/);
  await pressButton('Review answers');
  await screen.findByText('Mistakes 1');
}

describe('the review', () => {
  it('shows a wrong answer with the right one, the explanation and the article', async () => {
    await renderWithOneMistake(buildBank({ explanation: 'Red means stop.', article: 'Article 53' }));

    await openReview();

    expect(screen.getByLabelText('1, Go, Your answer')).toBeOnTheScreen();
    expect(screen.getByLabelText('2, Stop, Right answer')).toBeOnTheScreen();
    expect(screen.getByText('Red means stop.')).toBeOnTheScreen();
    expect(screen.getByText('Article 53')).toBeOnTheScreen();
  });

  it('says when the stored questions are unreadable', async () => {
    const device = await renderWithOneMistake();
    device.fileStorage.files.clear();
    await restartApp(device, { path: 'mock-test' });

    await pressButton(/^39 of 40 correct/);
    await pressButton('Review answers');

    expect(await screen.findByText("We can't open these questions")).toBeOnTheScreen();
  });

  it('shows the original answer and image after the bank has changed', async () => {
    const oldImage = 'data:image/jpeg;base64,b2xk';
    const device = await renderWithOneMistake(buildBank({ imageIds: ['old'] }, { images: { old: oldImage } }));
    stubBankResponse(buildBank({ options: ['A', 'B', 'C'], answerIndex: 0 }, { version: 'v2', source: 'practice' }));
    await restartApp(device, { path: 'mock-test' });
    await screen.findByText('50 practice questions');

    await openReview();

    expect(screen.getByLabelText('2, Stop, Right answer')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Picture' }).children[0]).toHaveProp('source', [{ uri: oldImage }]);
  });
});

describe('practice', () => {
  it('starts from the review', async () => {
    await renderWithOneMistake();
    await openReview();

    await pressButton('Practise mistakes');

    expect(await screen.findByText('Question 1 of 1')).toBeOnTheScreen();
  });

  it('is not offered by a review whose mistakes a new bank no longer has', async () => {
    const device = await renderWithOneMistake();
    const items = buildBank().items.map((question) => ({ ...question, id: `new-${question.id}` }));
    stubBankResponse(buildBank({}, { version: 'v2', source: 'practice', items }));
    await restartApp(device, { path: 'mock-test' });
    await screen.findByText('50 practice questions');

    await openReview();

    expect(screen.queryByRole('button', { name: 'Practise mistakes' })).not.toBeOnTheScreen();
  });

  it.each([
    ['removes a mistake after a right answer', '2, Stop', 'No mistakes are left to practise.'],
    ['keeps a mistake after a wrong answer', '3, Turn', '1 question still to get right'],
  ])('%s', async (_description, option, expectedText) => {
    await renderWithOneMistake();

    await pressButton('Practise 1 mistake');
    await pressOption(option);
    await pressButton('Finish');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the history', () => {
  it('shows the score trend from oldest to newest', async () => {
    await renderWithOneMistake();

    await takeTest(Array(20).fill(1));

    expect(screen.getByLabelText('Car scores, 97.5, 50')).toBeOnTheScreen();
  });

  it('is not saved again when the user answers a question', async () => {
    await renderWithOneMistake();
    await startTest();
    AsyncStorage.setItem.mockClear();

    await pressOption('2, Stop');

    const savedKeys = AsyncStorage.setItem.mock.calls.map(([key]) => key);
    expect(savedKeys.filter((key) => key.startsWith('luban.mock'))).toEqual(['luban.mockAttempt']);
  });

  it('evicts the oldest attempt and its file when it is full', async () => {
    const device = await renderWithOneMistake();
    const [oldestAttempt] = useMockHistoryStore.getState().attempts;
    await act(() => {
      for (let index = 1; index < MAX_ATTEMPT_COUNT; index += 1) {
        addGradedAttempt({ ...oldestAttempt, id: String(index) });
      }
    });

    await takeTest(ONE_MISTAKE);

    expect(useMockHistoryStore.getState().attempts).toHaveLength(MAX_ATTEMPT_COUNT);
    expect(device.fileStorage.files.has(`mock-attempt-${oldestAttempt.id}.json`)).toBe(false);
  });

  it('is erased with the banks by "Clear local data"', async () => {
    const device = await renderWithOneMistake();

    await act(() => openScreen('Settings'));
    await pressButton(/^Clear local data/);
    await pressButton('Yes, clear it');
    await screen.findByText('Local data cleared');

    expect(device.fileStorage.files.size).toBe(0);
    expect(await readAsyncStorage()).not.toContain('luban.mock');
    expect(useMockHistoryStore.getState()).toEqual({ attempts: [], latestResults: {} });
  });
});
