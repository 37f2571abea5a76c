import { screen } from '@testing-library/react-native';
import { useMockAttemptStore } from '../../stores/mockAttemptStore';
import { startTest } from '../support/mockTests';
import { authorityClient } from '../support/records';
import { renderApp, restartApp } from '../support/renderApp';
import { pressButton, pressOption } from '../support/userActions';

/** Taps through a test, and answers the first `correctCount` questions as the server's bank does. */
async function takeTest(correctCount) {
  const { data: bank } = await authorityClient.get('/questions?class=car&locale=en');
  await pressButton('Mock test');
  await startTest();

  const { questionIds } = useMockAttemptStore.getState().attempt;
  for (const [index, questionId] of questionIds.entries()) {
    const { answerIndex, options } = bank.items.find((question) => question.id === questionId);
    const optionIndex = index < correctCount ? answerIndex : (answerIndex + 1) % options.length;
    await pressOption(`${optionIndex + 1}, ${options[optionIndex]}`);
    await pressButton(index === questionIds.length - 1 ? 'Submit' : 'Next');
  }
  await pressButton('Yes, submit');
}

it('acceptance 8: 34 correct answers show Passed, and the result is saved to history', async () => {
  const device = await renderApp();

  await takeTest(34);

  expect(await screen.findByRole('heading', { name: 'Passed' })).toBeOnTheScreen();
  await restartApp(device, { path: 'mock-test' });
  expect(await screen.findByRole('button', { name: /^34 of 40 correct, Passed/ })).toBeOnTheScreen();
});

it('acceptance 8: 33 correct answers show Not passed', async () => {
  await renderApp();

  await takeTest(33);

  expect(await screen.findByRole('heading', { name: 'Not passed' })).toBeOnTheScreen();
  expect(screen.getByText('33 / 40')).toBeOnTheScreen();
});
