import { test } from '../support/fixtures';

test('tickets', async ({ app, context }) => {
  await app.signIn('yijun');
  await app.pressControl('tab', 'tickets.title');
  await app.pressControl('checkbox', 'bills.selectAll');
  await app.captureScreen('tickets');
  await app.pressControl('tab', 'bills.history');
  await app.waitUntilLoaded();
  await app.captureScreen('tickets-history');
  await app.page.getByRole('tab', { name: app.t('bills.unpaid') }).click();
  await context.setOffline(true);
  await app.waitForText('bills.connectToPay');
  await app.captureScreen('tickets-offline');
});

for (const [name, login, linkPath, textKey] of [
  ['tickets-empty', 'zhiming', 'tickets', 'tickets.empty.title'],
  ['tickets-history-empty', 'zhiming', 'tickets?tab=paid', 'bills.emptyHistory.title'],
  ['tickets-large', 'fleet', 'tickets', 'bills.selectToPay'],
  ['tickets-restricted', 'resident', 'tickets', 'tickets.howToPay'],
  ['ticket-overdue', 'yijun', 'tickets/A01K7M302', 'tickets.detail.ticketNo'],
  ['ticket-counter-only', 'yijun', 'tickets/C20T9B774', 'tickets.detail.ticketNo'],
  ['checkout', 'yijun', 'checkout', 'bills.selectAllShort'],
  ['checkout-empty', 'zhiming', 'checkout', 'payment.checkout.empty.title'],
]) {
  test(name, async ({ app }) => {
    await app.signIn(login);
    await app.openPath(linkPath);
    await app.waitForText(textKey);
    await app.captureScreen(name);
  });
}

test('tickets loading and error', async ({ app }) => {
  await app.interceptApi('/tickets', 'hang');
  await app.signIn('yijun');
  await app.pressControl('tab', 'tickets.title');
  await app.captureScreen('tickets-loading');
  await app.interceptApi('/tickets', 'fail');
  await app.openPath('tickets');
  await app.waitForText('tickets.loadError');
  await app.captureScreen('tickets-error');
});
