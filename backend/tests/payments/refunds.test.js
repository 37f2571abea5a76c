import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getTicket, insertTicket, updateTicket } from '../support/bills.js';
import { clock, TODAY } from '../support/clock.js';
import { completeExport, listExportedItems } from '../support/exports.js';
import {
  getPayment,
  openPayment,
  payBills,
  sendCallback,
  setUpOpenPayment,
  setUpPaidTicket,
} from '../support/payments.js';
import { generateKey, putRecords, storeRecord } from '../support/records.js';
import { services } from '../support/testApp.js';

const REFUNDED_AT = '2026-07-15T02:00:00.000Z';

const buildRefund = (paymentItemId, amount) => ({
  id: generateKey('RF'),
  paymentItemId,
  amount,
  refundedAt: REFUNDED_AT,
});
const insertRefund = (paymentItemId, amount) => storeRecord('refunds', buildRefund(paymentItemId, amount));
const listNotices = async (client) => (await client.get('/summary').expect(200)).body.notices;

async function setUpRefundDue() {
  const paidTicket = await setUpPaidTicket();
  await updateTicket(paidTicket.ticket, { voidedAt: TODAY });
  const { id } = (await listExportedItems('payments')).find((row) => row.paymentId === paidTicket.payment.id);
  return { ...paidTicket, paymentItemId: id };
}

async function setUpUnmatchedCharge() {
  const { client, payment } = await setUpOpenPayment();
  await sendCallback(payment, { status: 'succeeded', amount: 90, receiptNo: 'R001' });
  const [{ id }] = await listExportedItems('payments');
  return { client, payment, paymentItemId: id };
}

describe('a refund', () => {
  it('shows on the bill and the receipt, and refundDue stays the total', async () => {
    const { client, ticket, payment, paymentItemId } = await setUpRefundDue();

    await insertRefund(paymentItemId, 300);

    const expectedFields = { balance: 0, refundDue: 900, refundedAmount: 300, refundedAt: REFUNDED_AT };
    expect(await getTicket(client, ticket)).toMatchObject(expectedFields);
    expect((await getPayment(client, payment)).items).toMatchObject([expectedFields]);
  });

  it.each([
    ['a payment item', setUpRefundDue, 900],
    ['an unmatched charge', setUpUnmatchedCharge, 90],
  ])('of %s exports that row again', async (_description, setUpCharge, amount) => {
    const { paymentItemId } = await setUpCharge();
    const since = await completeExport('payments');

    await insertRefund(paymentItemId, amount);

    expect(await listExportedItems('payments', since)).toMatchObject([{ refundDue: amount, refundedAmount: amount }]);
  });

  it('counts once if it is imported twice', async () => {
    const { paymentItemId } = await setUpRefundDue();
    const refund = await insertRefund(paymentItemId, 900);

    await storeRecord('refunds', refund);

    expect(await listExportedItems('payments')).toMatchObject([{ refundedAmount: 900 }]);
  });

  it('no longer counts once it is voided', async () => {
    const { paymentItemId } = await setUpRefundDue();
    const refund = await insertRefund(paymentItemId, 900);
    const since = await completeExport('payments');

    await storeRecord('refunds', { ...refund, voidedAt: TODAY });

    expect(await listExportedItems('payments', since)).toMatchObject([{ refundDue: 900, refundedAmount: 0 }]);
  });

  it('leaves the bill unpaid if the authority reinstates it', async () => {
    const { client, ticket, paymentItemId } = await setUpRefundDue();
    await insertRefund(paymentItemId, 900);

    await updateTicket(ticket, { voidedAt: null });

    expect(await getTicket(client, ticket)).toMatchObject({ balance: 900, refundDue: 900, refundedAmount: 900 });
  });

  it('is rejected if the refunds of the item would exceed its amount', async () => {
    const { paymentItemId } = await setUpRefundDue();
    await insertRefund(paymentItemId, 600);

    const response = await putRecords('refunds', [buildRefund(paymentItemId, 600)]).expect(400);

    expect(response.body.message).toContain('add up to 1200; expected at most 900');
  });

  it('is rejected for an ID that no export has', async () => {
    const response = await putRecords('refunds', [buildRefund(randomUUID(), 900)]).expect(400);

    expect(response.body.message).toContain('matches no id in the payments export');
  });
});

describe('the refund notice', () => {
  it.each([
    ['a withdrawn ticket', setUpRefundDue, 900],
    ['a charge of the wrong amount', setUpUnmatchedCharge, 90],
  ])('opens the payment of %s', async (_description, setUpCharge, amount) => {
    const { client, payment } = await setUpCharge();

    expect(await listNotices(client)).toMatchObject([
      { type: 'refund_due', amount, screen: 'Receipt', paymentId: payment.id },
    ]);
  });

  it('adds up the refunds of several payments', async () => {
    const { client } = await setUpRefundDue();
    const ticket = await insertTicket({ ownerRef: client.userRef, amount: 1200 });
    await payBills(client, [ticket]);

    await updateTicket(ticket, { amount: 600 });

    expect(await listNotices(client)).toMatchObject([{ type: 'refund_due', amount: 1500, screen: 'Statement' }]);
  });

  it('ends when the refund is paid', async () => {
    const { client, paymentItemId } = await setUpRefundDue();

    await insertRefund(paymentItemId, 900);

    expect(await listNotices(client)).toEqual([]);
  });
});

describe('the ledger metrics', () => {
  it('count the open payments and the refunds that are not paid in full', async () => {
    await setUpUnmatchedCharge();
    const { client, paymentItemId } = await setUpRefundDue();
    await insertRefund(paymentItemId, 300);
    await openPayment(client, [await insertTicket({ ownerRef: client.userRef })]);

    expect(await services.ledgerMetricsService.getLedgerMetrics()).toEqual({
      openPaymentCount: 1,
      oldestOpenPaymentAt: clock.now(),
      unpaidRefundCount: 2,
      unpaidRefundAmount: 690,
    });
  });
});
