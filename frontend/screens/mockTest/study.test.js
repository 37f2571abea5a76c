import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigationRef';
import { useMockAttemptStore } from '../../stores/mockAttemptStore';
import { buildBank, fillAnswers, startTest, stubBankResponse, submitTest } from '../../tests/support/mockTests';
import { renderApp, restartApp } from '../../tests/support/renderApp';
import { enterText, pressButton, pressOption } from '../../tests/support/userActions';

const TURNING_FIELDS = {
  topic: 'Turning (Left / Right Turns, U-turns)',
  text: 'Before a turn you must:',
  options: ['Honk', 'Signal', 'Speed up'],
  explanation: 'Others need a warning.',
};
const SIGN_FIELDS = { topic: 'signs', text: '', options: ['No entry', 'No overtaking', 'Slow'], imageIds: ['sign'] };

/** q0 and q1 are about turning, q2 is a sign, and the other 47 are about signals. */
function buildStudyBank(bankFields) {
  const bank = buildBank({}, { images: { sign: 'data:image/jpeg;base64,YQ==' }, ...bankFields });
  [TURNING_FIELDS, TURNING_FIELDS, SIGN_FIELDS].forEach((fields, index) => Object.assign(bank.items[index], fields));
  return bank;
}

function renderStudy() {
  stubBankResponse(buildStudyBank());
  return renderApp({ path: 'mock-test' });
}

async function answerFirstTurningQuestion(optionLabel) {
  const device = await renderStudy();
  await pressButton(/^Turning/);
  await pressOption(optionLabel);
  return device;
}

describe('practising a topic', () => {
  it('shows the right answer and the explanation after each answer', async () => {
    await answerFirstTurningQuestion('1, Honk');

    expect(screen.getByLabelText('2, Signal, Right answer')).toBeOnTheScreen();
    expect(screen.getByText('Others need a warning.')).toBeOnTheScreen();
  });

  it("counts a right answer in the topic's progress", async () => {
    await answerFirstTurningQuestion('2, Signal');

    await act(() => navigationRef.goBack());

    expect(await screen.findByLabelText('Turning, Left / Right Turns, U-turns, 1 of 2 correct')).toBeOnTheScreen();
  });

  it('resumes at the same question after a restart without a connection', async () => {
    const device = await answerFirstTurningQuestion('1, Honk');
    await pressButton('Next');
    stubBankResponse(null);
    await restartApp(device, { path: 'mock-test' });

    await pressButton(/^Continue practising, Turning/);

    expect(await screen.findByText('Question 2 of 2')).toBeOnTheScreen();
  });

  it('starts a new round after the bank has changed', async () => {
    const device = await answerFirstTurningQuestion('1, Honk');
    await pressButton('Next');
    stubBankResponse(buildStudyBank({ version: 'v2', source: 'practice' }));
    await restartApp(device, { path: 'mock-test' });
    await screen.findByText('50 practice questions');

    await pressButton(/^Turning/);

    expect(await screen.findByText('Question 1 of 2')).toBeOnTheScreen();
  });

  it('ends a round with the number of questions that are left', async () => {
    await answerFirstTurningQuestion('1, Honk');
    await pressButton('Next');
    await pressOption('2, Signal');

    await pressButton('Finish');

    expect(screen.getByText('1 question still to get right')).toBeOnTheScreen();
  });
});

describe('after a test that missed only the sign', () => {
  async function takeTest() {
    await renderStudy();
    await startTest();
    await fillAnswers(useMockAttemptStore.getState().attempt.questionIds.map((id) => (id === 'q2' ? 0 : 1)));
    await submitTest();
  }

  it('opens the weakest topic from the result', async () => {
    await takeTest();

    await pressButton('Signs, 0 of 1 correct');

    expect(await screen.findByRole('radio', { name: '2, No overtaking' })).toBeOnTheScreen();
  });

  it('shows the score in points against the pass mark', async () => {
    await takeTest();

    await pressButton('Done');

    const caption = await screen.findByText('Your latest test');
    expect(caption.parent).toHaveTextContent(/97\.5 points.*You've reached 85\./);
  });
});

describe('the question bank', () => {
  async function openQuestionBank() {
    await renderStudy();
    await pressButton('Browse all');
  }

  it('finds a sign by its meaning', async () => {
    await openQuestionBank();

    await enterText('Search questions', 'OVERTAKING');

    expect(await screen.findByText('1 question')).toBeOnTheScreen();
    expect(screen.getByLabelText('What does this mean?, Right answer, No overtaking')).toBeOnTheScreen();
  });

  it.each([
    ['Signs', '1 question'],
    ['Mistakes', 'No questions match'],
  ])('with the filter %s, shows "%s"', async (filterLabel, expectedText) => {
    await openQuestionBank();

    await pressOption(filterLabel);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('filters by topic', async () => {
    await openQuestionBank();

    await pressButton('Topic, All topics');
    await pressOption(/^Turning/);

    expect(screen.getByText('2 questions')).toBeOnTheScreen();
  });

  it('opens a question with all its options', async () => {
    await openQuestionBank();

    await pressButton(/No overtaking$/);

    expect(screen.getByLabelText('1, No entry')).toBeOnTheScreen();
  });
});
