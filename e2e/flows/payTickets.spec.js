import { insertPerson, insertTicket } from '../../frontend/tests/support/records';
import { expect, test } from '../support/fixtures';

test('a guest pays two tickets and reopens the receipt from the history', async ({ app, page }) => {
  const person = await insertPerson();
  await insertTicket(person, { offenceEn: 'Illegal parking', amount: 900 });
  await insertTicket(person, { offenceEn: 'Speeding', amount: 1600 });
  await app.signIn(person, { asGuest: true });

  await page.getByRole('button', { name: 'Pay now' }).click();
  await page.getByRole('button', { name: 'Pay 2 · NT$2,500' }).click();
  await app.submitPaymentPage('succeeded');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: /^Speeding/ }).click();
  await page.getByRole('button', { name: 'View receipt' }).click();

  await expect(page.getByLabel('Total, NT$2,500')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share receipt' })).toBeVisible();
});
