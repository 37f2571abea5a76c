import { describe, expect, it } from 'vitest';
import { reconciliationJob } from '../../src/jobs/reconciliationJob.js';
import { insertFuelFee, listTickets, updateTicket } from '../support/bills.js';
import { createGuestClient } from '../support/clients.js';
import { TODAY } from '../support/clock.js';
import {
  createPayment,
  disableGateway,
  getGatewayOrder,
  getPayment,
  openPayment,
  setUpOpenPayment,
  setUpUnpaidTicket,
  updateGatewayOrder,
} from '../support/payments.js';
import { services } from '../support/testApp.js';

describe('an open payment whose ticket changes', () => {
  it.each([
    ['paid', { paidAt: TODAY }, 0],
    ['withdrawn', { voidedAt: TODAY }, 0],
    ['repriced', { amount: 1400 }, 1400],
    ['repriced', { paidAmount: 300 }, 600],
    ['counter_only', { isPayableOnline: false }, 900],
  ])('is cancelled at the gateway and reports the change %s after %o', async (change, changes, balance) => {
    const { client, ticket, payment } = await setUpOpenPayment();

    await updateTicket(ticket, changes);

    expect(await getPayment(client, payment)).toMatchObject({
      status: 'cancelled',
      isOutdated: true,
      paymentUrl: null,
      items: [{ change, balance }],
    });
    expect((await getGatewayOrder(payment)).status).toBe('cancelled');
  });

  it('stays open if the amount is still right', async () => {
    const { client, ticket, payment } = await setUpOpenPayment();

    await updateTicket(ticket, { dueDate: '2026-09-30' });

    expect(await getPayment(client, payment)).toEqual(payment);
  });

  it('releases its other bills', async () => {
    const { client, ticket } = await setUpUnpaidTicket();
    const fuelFee = await insertFuelFee({ ownerRef: client.userRef });
    const payment = await openPayment(client, [ticket, fuelFee]);
    await updateTicket(ticket, { voidedAt: TODAY });

    await getPayment(client, payment);

    expect((await createPayment(client, [fuelFee])).status).toBe(201);
  });

  it('has no paymentUrl while the gateway is down', async () => {
    const { client, ticket, payment } = await setUpOpenPayment();
    await updateTicket(ticket, { paidAt: TODAY });
    disableGateway();

    expect(await getPayment(client, payment)).toMatchObject({ status: 'processing', paymentUrl: null });
  });

  it('succeeds with a refund if the gateway has already charged it', async () => {
    const { client, ticket, payment } = await setUpOpenPayment();
    await updateGatewayOrder(payment, { status: 'succeeded', receiptNo: 'R001' });

    await updateTicket(ticket, { voidedAt: TODAY });

    expect(await getPayment(client, payment)).toMatchObject({ status: 'succeeded', items: [{ refundDue: 900 }] });
  });

  it('keeps a withdrawn ticket listed until it is cancelled', async () => {
    const { client, ticket, payment } = await setUpOpenPayment();

    await updateTicket(ticket, { voidedAt: TODAY });

    expect(await listTickets(client, 'unpaid')).toMatchObject([
      { status: 'processing', isVoided: true, balance: 0, paymentId: payment.id },
    ]);
  });

  it('is cancelled by the next run of the job, which leaves other payments open', async () => {
    const { ticket, payment } = await setUpOpenPayment();
    const { payment: otherPayment } = await setUpOpenPayment();
    await updateTicket(ticket, { paidAt: TODAY });

    await reconciliationJob.run(services);

    expect((await getGatewayOrder(payment)).status).toBe('cancelled');
    expect((await getGatewayOrder(otherPayment)).status).toBe('processing');
  });
});

describe('a ticket that is reassigned during a payment', () => {
  it("is payable by its new owner, which cancels the former owner's order", async () => {
    const { ticket, payment } = await setUpOpenPayment();
    const newOwner = await createGuestClient();
    await updateTicket(ticket, { ownerRef: newOwner.userRef });

    await createPayment(newOwner, [ticket]).expect(201);

    expect((await getGatewayOrder(payment)).status).toBe('cancelled');
  });

  it('tells the former owner so', async () => {
    const { client, ticket, payment } = await setUpOpenPayment();

    await updateTicket(ticket, { ownerRef: (await createGuestClient()).userRef });

    expect(await getPayment(client, payment)).toMatchObject({ status: 'cancelled', items: [{ change: 'reassigned' }] });
  });
});

it("does not cancel an order when another person tries to pay the owner's ticket", async () => {
  const { ticket, payment } = await setUpOpenPayment();

  await createPayment(await createGuestClient(), [ticket]).expect(404);

  expect((await getGatewayOrder(payment)).status).toBe('processing');
});
