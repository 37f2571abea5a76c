import { act, screen } from '@testing-library/react-native';
import { navigationRef, openScreen } from '../../navigation/navigationRef';
import { buildBank, fillAnswers, startTest, stubBankResponse, submitTest } from '../../tests/support/mockTests';
import { renderApp, restartApp, setDeviceTime, setForeground } from '../../tests/support/renderApp';
import { pressButton, pressOption } from '../../tests/support/userActions';

const JPEG_IMAGES = { a: 'data:image/jpeg;base64,YQ==', b: 'data:image/jpeg;base64,Yg==' };

const advanceMinutes = (minutes) => setDeviceTime(Date.now() + minutes * 60_000);

async function renderAttempt(bank = buildBank()) {
  stubBankResponse(bank);
  const device = await renderApp({ path: 'mock-test' });
  await startTest();
  return device;
}

describe('answering', () => {
  it('keeps an answer when the user moves on and returns', async () => {
    await renderAttempt();

    await pressOption('3, Turn');
    await pressButton('Next');
    await pressButton('Previous');

    expect(screen.getByRole('radio', { name: '3, Turn' })).toBeChecked();
  });

  it('keeps an answer across a restart', async () => {
    const device = await renderAttempt();
    await pressOption('2, Stop');

    await restartApp(device, { path: 'mock-test' });
    await pressButton('Resume the test');

    expect(await screen.findByRole('radio', { name: '2, Stop' })).toBeChecked();
  });

  it('returns to a skipped question from the overview', async () => {
    await renderAttempt();
    await pressButton('Skip');

    await pressButton('Question 2 of 40, All questions');
    await pressButton('Question 1, Not answered');

    expect(screen.getByText('Question 1 of 40')).toBeOnTheScreen();
  });

  it('asks before submitting with blanks', async () => {
    await renderAttempt();
    await fillAnswers(Array(39).fill(1));
    await pressButton('Next');

    await pressButton('Submit');

    expect(screen.getByText('Submit with 1 blank?')).toBeOnTheScreen();
  });

  it('does not grade the test after a double tap on the last Next', async () => {
    await renderAttempt();
    await fillAnswers(Array(40).fill(1));
    await pressButton('Previous');

    await pressButton('Next');
    await pressButton('Submit');
    await pressButton('Keep answering');

    expect(screen.getByText('Question 40 of 40')).toBeOnTheScreen();
  });

  it.each([
    [43, 'Passed'],
    [42, 'Not passed'],
  ])('grades %i of 50 as %s', async (correctCount, expectedVerdict) => {
    stubBankResponse(buildBank());
    await renderApp({ path: 'mock-test' });
    await pressButton('Test length, 40 questions');
    await pressOption(/^50 questions/);
    await startTest();

    await fillAnswers(Array(correctCount).fill(1));
    await submitTest();

    expect(screen.getByRole('heading', { name: expectedVerdict })).toBeOnTheScreen();
  });
});

describe('question forms', () => {
  it.each([
    ['a prompt for an image without text', { text: '', imageIds: ['a'] }, 'What does this mean?'],
    ['a caption for each of several images', { imageIds: ['a', 'b'] }, 'Figure 2'],
    ['the text after the options', { textAfterOptions: 'before the line.' }, 'before the line.'],
  ])('shows %s', async (_description, fields, expectedText) => {
    await renderAttempt(buildBank(fields, { images: JPEG_IMAGES }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows images as options', async () => {
    await renderAttempt(buildBank({ options: ['', '', ''], optionImageIds: ['a', 'b', 'a'] }, { images: JPEG_IMAGES }));

    expect(screen.getAllByRole('img', { name: 'Picture' })).toHaveLength(3);
  });
});

describe('leaving', () => {
  it('asks on the back action that Android back and the iOS gesture dispatch', async () => {
    await renderAttempt();

    await act(() => navigationRef.goBack());
    await pressButton('Keep answering');

    expect(screen.getByText('Question 1 of 40')).toBeOnTheScreen();
  });

  it('resumes at the same question', async () => {
    await renderAttempt();
    await pressButton('Skip');

    await pressButton('Leave the test');
    await pressButton('Leave for now');
    await pressButton('Resume the test');

    expect(await screen.findByText('Question 2 of 40')).toBeOnTheScreen();
  });
});

describe('discarding', () => {
  async function discardTest() {
    await pressButton('Leave the test');
    await pressButton('Leave for now');
    await pressButton('Discard this test');
    await pressButton('Yes, discard it');
  }

  it('adds nothing to the history', async () => {
    await renderAttempt();

    await discardTest();

    expect(screen.getByText('No tests yet')).toBeOnTheScreen();
  });

  it("deletes the attempt's question file", async () => {
    const device = await renderAttempt();

    await discardTest();

    expect([...device.fileStorage.files.keys()]).toEqual(['question-bank-car-en.json']);
  });
});

describe('the time limit', () => {
  it('keeps counting across a restart', async () => {
    const device = await renderAttempt();

    advanceMinutes(10);
    await restartApp(device, { path: 'mock-test' });
    await pressButton('Resume the test');

    expect(await screen.findByRole('timer', { name: '20 minutes left' })).toBeOnTheScreen();
  });

  it('submits a test that expired in the background', async () => {
    await renderAttempt();
    await pressOption('2, Stop');

    await setForeground(false);
    advanceMinutes(30);
    await setForeground(true);

    expect(await screen.findByText('Time ran out, so the test was submitted.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Correct, 1 / 40')).toBeOnTheScreen();
  });

  it('submits a test that expires while a sheet is open', async () => {
    await renderAttempt();
    await pressButton('Leave the test');

    advanceMinutes(30);

    expect(await screen.findByLabelText('Correct, 0 / 40')).toBeOnTheScreen();
  });

  it('shows the result only after a screen above the test has closed', async () => {
    await renderAttempt();
    await act(() => openScreen('Settings'));

    await setForeground(false);
    advanceMinutes(30);
    await setForeground(true);

    expect(navigationRef.getCurrentRoute().name).toBe('Settings');
    await act(() => navigationRef.goBack());
    expect(await screen.findByLabelText('Time taken, 30:00')).toBeOnTheScreen();
  });

  it('submits a test that expired while the app was closed', async () => {
    const device = await renderAttempt();

    await setForeground(false);
    advanceMinutes(60);
    await restartApp(device, { path: 'mock-test' });

    expect(await screen.findByLabelText('Time taken, 30:00')).toBeOnTheScreen();
  });
});
