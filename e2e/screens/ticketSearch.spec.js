import { test } from '../support/fixtures';

test('ticket search', async ({ app }) => {
  await app.signIn('fleet');
  await app.openPath('tickets?filter=overdue');
  await app.waitForText('ticketSearch.filters.all');
  await app.captureScreen('tickets-overdue');
  await app.fillField('ticketSearch.search', 'kla1022');
  await app.captureScreen('tickets-hidden-selection');
  await app.pressButton('bills.deselectHidden');
  await app.pressControl('checkbox', 'bills.selectAll');
  await app.fillField('ticketSearch.search', '高雄');
  await app.captureScreen('tickets-no-match');
  await app.fillField('ticketSearch.search', 'ZFB410001');
  await app.waitForText('ticketSearch.check.found.title');
  await app.captureScreen('tickets-paid-match');
});

test('ticket search in a big fleet', async ({ app }) => {
  await app.signIn('bigfleet');
  await app.pressControl('tab', 'tickets.title');
  await app.pressControl('checkbox', 'bills.selectAll');
  await app.captureScreen('tickets-payment-limit');
  await app.pressControl('checkbox', 'bills.selectAll');
  await app.pressButton('ticketSearch.filterByVehicle');
  await app.captureScreen('tickets-vehicle-sheet');
  await app.page.getByRole('dialog').getByText('RDA-6001').first().click();
  await app.captureScreen('tickets-vehicle');
});

test('ticket check', async ({ app }) => {
  await app.signIn('yijun');
  await app.pressControl('tab', 'tickets.title');
  await app.pressButton('ticketSearch.check.title');
  await app.captureScreen('ticket-check');
  for (const [name, text, textKey] of [
    ['ticket-check-no-number', '您有一筆罰單未繳', 'ticketSearch.check.errors.noNumber'],
    ['ticket-check-found', 'A01K7M302', 'ticketSearch.check.found.title'],
    ['ticket-check-not-found', 'A99K7M302', 'ticketSearch.check.notFound.message'],
  ]) {
    await app.fillField('ticketSearch.check.label', text);
    await app.pressButton('ticketSearch.check.submit');
    await app.waitForText(textKey);
    await app.captureScreen(name);
  }
});
