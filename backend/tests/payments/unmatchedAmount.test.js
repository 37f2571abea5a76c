import { describe, expect, it } from 'vitest';
import { reconciliationJob } from '../../src/jobs/reconciliationJob.js';
import { getTicket } from '../support/bills.js';
import { clock } from '../support/clock.js';
import { completeExport, listExportedItems } from '../support/exports.js';
import {
  getPayment,
  payBills,
  sendCallback,
  setUpOpenPayment,
  setUpPaidTicket,
  updateGatewayOrder,
} from '../support/payments.js';
import { logEntries, services } from '../support/testApp.js';

const SUCCESS = { status: 'succeeded', receiptNo: 'R001' };

describe.each([899, 9000])('a success of %i for a payment of 900', (amount) => {
  const unmatchedOrder = { ...SUCCESS, amount };

  async function setUpUnmatchedPayment() {
    const openPayment = await setUpOpenPayment();
    await sendCallback(openPayment.payment, unmatchedOrder).expect(204);
    return openPayment;
  }

  it('fails the payment, and tells the payer what was charged', async () => {
    const { client, payment } = await setUpUnmatchedPayment();

    expect(await getPayment(client, payment)).toMatchObject({
      status: 'failed',
      unmatchedAmount: amount,
      receiptNo: 'R001',
    });
  });

  it('lets the ticket be paid again', async () => {
    const { client, ticket } = await setUpUnmatchedPayment();

    await payBills(client, [ticket]);

    expect(await getTicket(client, ticket)).toMatchObject({ status: 'paid', refundDue: 0 });
  });

  it('is exported once as due for refund, also after a repeated callback', async () => {
    const { client, payment } = await setUpUnmatchedPayment();

    await sendCallback(payment, unmatchedOrder).expect(204);

    expect(await listExportedItems('payments')).toMatchObject([
      { type: 'unmatched', key: null, payerRef: client.userRef, amount, refundDue: amount, receiptNo: 'R001' },
    ]);
  });

  it('is logged as an error', async () => {
    const { payment } = await setUpUnmatchedPayment();

    expect(logEntries).toContainEqual(
      expect.objectContaining({ level: 50, msg: 'payment amount mismatch', paymentId: payment.id, amount }),
    );
  });

  it('is found by the reconciliation job if the callback is lost', async () => {
    const { client, ticket, payment } = await setUpOpenPayment();
    await updateGatewayOrder(payment, unmatchedOrder);
    clock.advanceTime({ minutes: 10 });

    await reconciliationJob.run(services);

    expect((await getTicket(client, ticket)).status).toBe('unpaid');
    expect(await listExportedItems('payments')).toMatchObject([{ refundDue: amount }]);
  });

  it('has its refund withdrawn once the gateway corrects the amount', async () => {
    const { payment } = await setUpUnmatchedPayment();
    const since = await completeExport('payments');

    await sendCallback(payment, SUCCESS);

    expect(await listExportedItems('payments', since)).toMatchObject([
      { type: 'ticket', amount: 900, refundDue: 0 },
      { type: 'unmatched', amount: 0, refundDue: 0 },
    ]);
  });

  it('stays due for refund if the right amount is charged with another receipt', async () => {
    const { payment } = await setUpUnmatchedPayment();

    await sendCallback(payment, { ...SUCCESS, receiptNo: 'R002' });

    expect(await listExportedItems('payments')).toMatchObject([
      { type: 'ticket', refundDue: 0, receiptNo: 'R002' },
      { type: 'unmatched', refundDue: amount, receiptNo: 'R001' },
    ]);
  });
});

describe.each([900, 899])('a second success of %i for one order, with another receipt', (amount) => {
  const secondOrder = { status: 'succeeded', amount, receiptNo: 'R002' };

  it('is exported once as unmatched, also if its callback arrives twice at once', async () => {
    const { payment } = await setUpPaidTicket();

    await Promise.all([sendCallback(payment, secondOrder).expect(204), sendCallback(payment, secondOrder).expect(204)]);

    expect(await listExportedItems('payments')).toMatchObject([
      { type: 'ticket', amount: 900, refundDue: 0, receiptNo: 'R001' },
      { type: 'unmatched', amount, refundDue: amount, receiptNo: 'R002', paymentId: payment.id },
    ]);
  });

  it('shows beside the unchanged receipt', async () => {
    const { client, payment } = await setUpPaidTicket();

    await sendCallback(payment, secondOrder);

    expect(await getPayment(client, payment)).toMatchObject({
      ...payment,
      unmatchedCharges: [{ receiptNo: 'R002', refundDue: amount }],
    });
  });

  it('is logged as an error', async () => {
    const { payment } = await setUpPaidTicket();

    await sendCallback(payment, secondOrder);

    expect(logEntries).toContainEqual(expect.objectContaining({ level: 50, paymentId: payment.id, amount }));
  });
});
