import { openPayment } from '../../frontend/tests/support/payments';
import {
  getRelativeDate,
  insertForeignResident,
  insertFuelFee,
  insertPerson,
  insertTicket,
} from '../../frontend/tests/support/records';
import { test } from '../support/fixtures';

// The printable area of an A4 page, in CSS pixels.
const A4_VIEWPORT = { width: 714, height: 1043 };
const TICKET_STATES = {
  'ticket-refunded': 'A05D2K117',
  'ticket-two-receipts': 'C21H8M409',
  'ticket-paid-twice': 'A05F7P263',
  'ticket-reassigned': 'C22K1T684',
  'ticket-withdrawn': 'A06J9W032',
  'ticket-partly-paid': 'A07C4N578',
};

test('refunds on Home, in the history and on a ticket', async ({ app, page }) => {
  await app.signIn('payer', { asGuest: true });
  await app.waitForText('notices.refund_due.detail');
  await app.captureScreen('home-refund');

  await app.openPath('tickets');
  await app.waitForText('bills.status.unstarted');
  await app.captureScreen('tickets-open-payments');
  await app.openPath('tickets?tab=paid');
  await app.waitForText('bills.status.withdrawn');
  await app.captureScreen('history-refunds');

  for (const [name, ticketNo] of Object.entries(TICKET_STATES)) {
    await app.openPath(`tickets/${ticketNo}`);
    await page.getByText(ticketNo, { exact: true }).waitFor();
    await app.captureScreen(name);
  }
});

test('a partly paid fuel fee', async ({ app, page }) => {
  await app.signIn('payer', { asGuest: true });
  await app.openPath('fuel-fees');
  await app.waitForText('payment.bill.partlyPaid.title_fuelFee');
  await app.captureScreen('fuel-fee-partly-paid');

  await app.pressControl('tab', 'bills.history');
  await page.getByRole('button', { name: /NT\$4,800/ }).click();
  await app.waitForText('payment.bill.paidHere');
  await app.captureScreen('fuel-fee-receipts');
});

test('the statement and its receipts', async ({ app, page }) => {
  async function captureReceipt(name, amountPattern) {
    await app.openPath('statement');
    await page.getByRole('button', { name: amountPattern }).click();
    await app.waitForText('payment.receipt.receiptNo');
    await app.captureScreen(name);
  }

  await app.signIn('payer', { asGuest: true });
  await app.openPath('statement');
  await app.waitForText('payment.statement.share.pdf');
  await app.captureScreen('statement');

  await app.pressButton('payment.statement.periods.custom');
  await app.pressButton('payment.statement.showPayments');
  await app.waitForText('payment.statement.errors.date');
  await app.captureScreen('statement-dates');
  await app.fillField('payment.statement.from', '2020/01/01');
  await app.fillField('payment.statement.to', '2020/12/31');
  await app.pressButton('payment.statement.showPayments');
  await app.waitForText('payment.statement.empty.title');
  await app.captureScreen('statement-empty');

  await captureReceipt('receipt', /NT\$5,700/);
  await captureReceipt('receipt-charged-twice', /NT\$1,800/);
  await captureReceipt('receipt-wrong-amount', /NT\$160/);
});

test('the shared documents', async ({ app, page }) => {
  async function captureDocument(name, buttonKey) {
    const [documentPage] = await Promise.all([page.waitForEvent('popup'), app.pressButton(buttonKey)]);
    await documentPage.setViewportSize(A4_VIEWPORT);
    await documentPage.screenshot({ path: `screenshots/${name}.${app.locale}.png`, scale: 'css' });
  }

  await app.signIn('payer');
  await app.openPath('statement');
  await captureDocument('statement-document', 'payment.statement.share.pdf');
  await page.getByRole('button', { name: /NT\$2,200/ }).click();
  await captureDocument('receipt-document', 'payment.receipt.share');
});

test('a payment without a page, and an outdated one', async ({ app, page }) => {
  const person = await insertPerson();
  const ticket = await insertTicket(person);
  const payment = await openPayment(person, [ticket, await insertFuelFee(person)]);
  const paymentApiUrl = `${process.env.TEST_API_URL}/payments/${payment.id}`;
  await app.signIn(person, { asGuest: true });

  await page.route(paymentApiUrl, (route) => route.fulfill({ json: { ...payment, paymentUrl: null } }));
  await app.openPath(`payments/${payment.id}`);
  await app.waitForText('payment.unstarted.title');
  await app.captureScreen('payment-unstarted');

  await page.unroute(paymentApiUrl);
  await insertTicket(person, { ...ticket, voidedAt: getRelativeDate(0) });
  await app.waitForText('payment.outdated.payable');
  await app.captureScreen('payment-outdated');
});

test('Home with a ticket that needs a visit', async ({ app }) => {
  await app.signIn('yijun', { asGuest: true });
  await app.waitForText('home.summary.counterAmount', { amount: 'NT$2,700' });
  await app.captureScreen('home-counter-amount');
});

test('Home for a foreign resident without tickets', async ({ app }) => {
  await app.signIn(await insertForeignResident());
  await app.waitForText('home.summary.fuelFeesExcluded.title');
  await app.captureScreen('home-tickets-only');
});
