import { insertPerson, insertTicket } from '../../frontend/tests/support/records';
import { test } from '../support/fixtures';

test('payment outcomes and the receipt', async ({ app, page }) => {
  const person = await insertPerson();
  await insertTicket(person);
  await insertTicket(person, { offence: '超速 20 公里以內', offenceEn: 'Speeding, up to 20 km/h over', amount: 1600 });
  const pressPayButton = () => app.pressButton('bills.payTickets', { billCount: 2, amount: 'NT$2,500' });
  await app.signIn(person);
  await app.pressButton('home.summary.pay');

  await pressPayButton();
  await page.frameLocator('iframe').getByRole('button').first().waitFor();
  await app.captureScreen('payment-page');
  await page.getByRole('button', { name: 'Close payment page' }).click();
  await app.waitForText('payment.confirming.title');
  await app.captureScreen('payment-confirming');
  await app.pressButton('payment.confirming.cancel');
  await app.waitForText('bills.payTickets', { billCount: 2, amount: 'NT$2,500' });
  await app.captureScreen('payment-cancelled');

  await pressPayButton();
  await app.submitPaymentPage('failed');
  await app.waitForText('payment.failed.title');
  await app.captureScreen('payment-failed');
  await app.pressButton('payment.failed.action');

  await pressPayButton();
  await app.submitPaymentPage('succeeded');
  await app.waitForText('payment.succeeded.title');
  await app.captureScreen('payment-succeeded');
});
