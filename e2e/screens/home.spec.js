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
  ['home-resident', 'resident', 'home.summary.amountDue'],
  ['home-company', 'company', 'home.summary.amountDue'],
]) {
  test(name, async ({ app }) => {
    await app.signIn(login);
    await app.waitForText(textKey);
    await app.captureScreen(name);
  });
}

test('home of a guest', async ({ app }) => {
  await app.signIn('yijun', { asGuest: true });
  await app.waitForText('home.summary.amountDue');
  await app.captureScreen('home-guest');
});

for (const login of ['fleet', 'learner', 'zhiming']) {
  test(`notices of ${login}`, async ({ app }) => {
    await app.signIn(login);
    await app.openPath('notices');
    await app.waitForText('member.notices.title');
    await app.waitUntilLoaded();
    await app.captureScreen(`notices-${login}`);
  });
}

test('grouped inspection notices', async ({ app, page }) => {
  const values = { count: 21 };
  await app.signIn('bigfleet');
  await app.openPath('notices');
  await app.waitForText('notices.inspection_due.title_group', values);
  await app.captureScreen('notices-grouped');
  await page.getByText(app.t('notices.inspection_due.title_group', values)).click();
  await app.waitForText('vehicles.choose');
  await app.captureScreen('notices-vehicles');
});

test('restriction notices of a resident', async ({ app }) => {
  await app.signIn('resident');
  await app.pressButton('home.tiles.FuelFees');
  await app.waitForText('signIn.restriction.heading');
  await app.captureScreen('restriction-services');
  await app.openPath('tickets');
  await app.pressButton('tickets.howToPay');
  await app.waitForText('signIn.restriction.heading_payment');
  await app.captureScreen('restriction-payment');
});

test('home loading and error', async ({ app }) => {
  await app.interceptApi('/summary', 'hang');
  await app.signIn('yijun');
  await app.captureScreen('home-loading');
  await app.interceptApi('/summary', 'fail');
  await app.openPath();
  await app.waitForText('home.summary.loadError');
  await app.captureScreen('home-error');
});
