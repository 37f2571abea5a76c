import { test } from '../support/fixtures';

test('home signed out', async ({ app }) => {
  await app.openPath();
  await app.waitForText('signIn.card.title');
  await app.captureScreen('home-signed-out');
});

for (const [name, login, textKey] of [
  ['home', 'yijun', 'home.summary.amountDue'],
  ['home-nothing-due', 'zhiming', 'home.summary.nothingDue'],
  ['home-large', 'fleet', 'home.summary.amountDue'],
  ['home-company', 'company', 'home.summary.amountDue'],
]) {
  test(name, async ({ app }) => {
    await app.signIn(login);
    await app.waitForText(textKey);
    await app.captureScreen(name);
  });
}

test('home loading and error', async ({ app }) => {
  await app.interceptApi('/summary', 'hang');
  await app.signIn('yijun');
  await app.captureScreen('home-loading');
  await app.interceptApi('/summary', 'fail');
  await app.openPath();
  await app.waitForText('home.summary.loadError');
  await app.captureScreen('home-error');
});
