import { test } from '../support/fixtures';

const MINUTE_MS = 60_000;
const QUESTION_COUNT = 40;

const findSignQuestion = (items) => items.find((item) => item.imageIds.length > 0);
const listImageIds = (items) => [...new Set(items.flatMap((item) => item.imageIds))].slice(0, 3);
const getTextLength = (item) => item.text.length + item.options.join('').length;

/** Serves a bank that repeats one question of the built-in bank, and resolves to that question. */
async function repeatQuestion(app, selectQuestion) {
  const bankUrl = `${process.env.TEST_API_URL}/questions`;
  const bank = await (await app.page.request.get(`${bankUrl}?class=car&locale=${app.locale}`)).json();
  const question = selectQuestion(bank.items);
  const items = bank.items.map(({ id, topic }) => ({ ...question, id, topic }));
  await app.page.route(`${bankUrl}**`, (route) => route.fulfill({ json: { ...bank, items } }));
  return question;
}

const chooseOption = (app, optionIndex) => app.page.getByRole('radio').nth(optionIndex).click();

const pressRow = (app, textKey) => app.page.getByRole('button', { name: app.t(textKey) }).click();

async function answerQuestions(app, optionIndexes) {
  for (const [index, optionIndex] of optionIndexes.entries()) {
    await chooseOption(app, optionIndex);
    await app.pressButton(index === QUESTION_COUNT - 1 ? 'mockTest.attempt.submit' : 'mockTest.attempt.next');
  }
}

async function takeTest(app, { answerIndex }, score) {
  await app.pressButton('mockTest.start');
  const wrongIndex = (answerIndex + 1) % 3;
  await answerQuestions(app, Array(QUESTION_COUNT).fill(answerIndex).fill(wrongIndex, score));
  await app.pressButton('mockTest.complete.submit');
  await app.waitForText('mockTest.review.title');
}

test('mock test loading and error', async ({ app }) => {
  await app.interceptApi('/questions', 'hang');
  await app.openPath('mock-test');
  await app.waitForText('mockTest.bank.downloading');
  await app.captureScreen('mock-test-loading');
  await app.interceptApi('/questions', 'fail');
  await app.openPath('mock-test');
  await app.waitForText('mockTest.bank.retry');
  await app.captureScreen('mock-test-error');
});

test('mock test options', async ({ app, context }) => {
  await app.openPath('mock-test');
  await app.waitForText('mockTest.start');
  await app.captureScreen('mock-test');
  await context.setOffline(true);
  await app.waitForText('common.offline');
  await app.captureScreen('mock-test-offline');
});

test('mock attempt', async ({ app }) => {
  await repeatQuestion(app, findSignQuestion);
  await app.openPath('mock-test');
  await app.pressButton('mockTest.start');
  await answerQuestions(app, [0, 1, 2, 0, 1, 2]);
  await app.pressButton('mockTest.attempt.skip');
  await chooseOption(app, 1);
  await app.page.clock.setSystemTime(Date.now() + 7 * MINUTE_MS);
  await app.page.getByRole('timer', { name: '23' }).waitFor();
  await app.captureScreen('mock-question');
  await app.pressButton('mockTest.leave.label');
  await app.captureScreen('mock-leave');
  await app.pressButton('mockTest.leave.confirm');
  await app.captureScreen('mock-test-active');
  await app.pressButton('mockTest.discard.label');
  await app.captureScreen('mock-discard');
  await app.pressButton('common.cancel');
  await app.pressButton('mockTest.active.resume');
  await pressRow(app, 'mockTest.overview.title');
  await app.captureScreen('mock-overview');
  await app.pressButton('mockTest.overview.submit');
  await app.captureScreen('mock-blanks');
  await app.page.clock.setSystemTime(Date.now() + 31 * MINUTE_MS);
  await app.waitForText('mockTest.result.timedOut');
  await app.captureScreen('mock-result-timed-out');
});

for (const [name, selectQuestion] of [
  ['mock-question-long', (items) => items.toSorted((left, right) => getTextLength(right) - getTextLength(left))[0]],
  ['mock-question-figures', (items) => ({ ...findSignQuestion(items), text: '', imageIds: listImageIds(items) })],
  [
    'mock-question-image-options',
    (items) => ({
      ...findSignQuestion(items),
      imageIds: [],
      options: ['', '', ''],
      optionImageIds: listImageIds(items),
    }),
  ],
]) {
  test(name, async ({ app }) => {
    await repeatQuestion(app, selectQuestion);
    await app.openPath('mock-test');
    await app.pressButton('mockTest.start');
    await app.waitForText('mockTest.attempt.skip');
    await app.captureScreen(name);
  });
}

test('mock results', async ({ app }) => {
  test.slow();
  const question = await repeatQuestion(app, findSignQuestion);
  await app.openPath('mock-test');
  await takeTest(app, question, 39);
  await app.captureScreen('mock-result');
  await app.pressButton('mockTest.review.title');
  await app.captureScreen('mock-review');

  await app.openPath('mock-test');
  await app.pressButton('mockTest.practice.mistakes', { count: 1 });
  await app.captureScreen('mock-practice');
  await chooseOption(app, (question.answerIndex + 1) % 3);
  await app.captureScreen('mock-practice-answered');
  await app.pressButton('mockTest.practice.finish');
  await app.captureScreen('mock-practice-result');
  await app.pressButton('common.done');

  await takeTest(app, question, 28);
  await app.captureScreen('mock-result-failed');
  await app.pressButton('common.done');
  for (const score of [32, 36]) {
    await takeTest(app, question, score);
    await app.pressButton('common.done');
  }
  await app.captureScreen('mock-test-average');
  await app.page.getByText('28 / 40').scrollIntoViewIfNeeded();
  await app.captureScreen('mock-test-scores');
  await app.pressButton('mockTest.history.viewAll');
  await app.captureScreen('mock-history');

  await app.openPath('mock-test');
  await app.pressButton('mockTest.start');
  await answerQuestions(app, Array(QUESTION_COUNT).fill(question.answerIndex));
  await app.captureScreen('mock-submit');
  await app.pressButton('mockTest.complete.submit');
  await app.pressButton('common.done');
  await app.captureScreen('mock-test-ready');
});

test('topic practice', async ({ app }) => {
  await app.openPath('mock-test');
  await pressRow(app, 'mockTest.topics.names.rightOfWay');
  await chooseOption(app, 0);
  await app.captureScreen('mock-topic-practice');
  await app.pressButton('mockTest.attempt.next');
  await app.openPath('mock-test');
  await app.waitForText('mockTest.practice.resume');
  await app.captureScreen('mock-test-resume');
});

test('question bank', async ({ app }) => {
  await app.openPath('mock-test');
  await app.pressButton('mockTest.browse.action');
  await app.captureScreen('mock-questions');
  await app.pressControl('radio', 'mockTest.browse.kinds.signs');
  await app.captureScreen('mock-questions-signs');
  await app.page
    .getByRole('button', { name: app.t('mockTest.question.verdicts.correct') })
    .first()
    .click();
  await app.captureScreen('mock-questions-detail');
  await app.pressButton('common.close');
  await app.fillField('mockTest.browse.search', 'zeppelin');
  await app.waitForText('mockTest.browse.empty');
  await app.captureScreen('mock-questions-empty');
});
