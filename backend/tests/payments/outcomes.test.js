import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getTicket, listTickets } from '../support/bills.js';
import { createGuestClient } from '../support/clients.js';
import { clock } from '../support/clock.js';
import {
  getGatewayOrder,
  getPayment,
  sendCallback,
  setUpOpenPayment,
  updateGatewayOrder,
} from '../support/payments.js';

const SUCCESS = { status: 'succeeded', receiptNo: 'R001' };

describe('POST /payments/callback', () => {
  it('moves the ticket to the history, with its receipt number, on success', async () => {
    const { client, payment } = await setUpOpenPayment();

    await sendCallback(payment, SUCCESS).expect(204);

    expect(await listTickets(client, 'unpaid')).toEqual([]);
    expect(await listTickets(client, 'paid')).toMatchObject([
      { status: 'paid', receiptNo: 'R001', paymentId: payment.id, paidAt: clock.now().toISOString() },
    ]);
  });

  it.each(['cancelled', 'failed'])('releases the ticket when the payment is %s', async (status) => {
    const { client, ticket, payment } = await setUpOpenPayment();

    await sendCallback(payment, { status }).expect(204);

    expect(await getPayment(client, payment)).toMatchObject({ status, paymentUrl: null });
    expect(await getTicket(client, ticket)).toMatchObject({ status: 'unpaid', paymentId: null });
  });

  it.each(['succeeded', 'failed', 'cancelled', 'processing'])(
    'ignores the status %s after a success',
    async (status) => {
      const { client, payment } = await setUpOpenPayment();
      await sendCallback(payment, SUCCESS);
      const succeededPayment = await getPayment(client, payment);
      clock.advanceTime({ minutes: 1 });

      await sendCallback(payment, { ...SUCCESS, status }).expect(204);

      expect(await getPayment(client, payment)).toEqual(succeededPayment);
    },
  );

  it.each(['cancelled', 'failed'])('lets a late success override the status %s', async (status) => {
    const { client, ticket, payment } = await setUpOpenPayment();
    await sendCallback(payment, { status });

    await sendCallback(payment, SUCCESS);

    expect(await getTicket(client, ticket)).toMatchObject({ status: 'paid', receiptNo: 'R001' });
  });

  it('rejects a wrong signature', async () => {
    const { client, payment } = await setUpOpenPayment();

    await sendCallback(payment, SUCCESS, 'wrong-secret').expect(401);

    expect((await getPayment(client, payment)).status).toBe('processing');
  });

  it('returns 404 for an unknown order', async () => {
    expect((await sendCallback({ id: randomUUID(), amount: 900 }, SUCCESS)).status).toBe(404);
  });
});

describe('GET /payments/{id}', () => {
  it('obtains an outcome whose callback was lost', async () => {
    const { client, payment } = await setUpOpenPayment();
    await updateGatewayOrder(payment, SUCCESS);

    expect(await getPayment(client, payment)).toMatchObject(SUCCESS);
  });

  it("returns 404 for another person's payment", async () => {
    const { payment } = await setUpOpenPayment();
    const otherClient = await createGuestClient();

    expect((await otherClient.get(`/payments/${payment.id}`)).status).toBe(404);
  });
});

describe('POST /payments/{id}/cancel', () => {
  it('cancels the order at the gateway and releases the ticket', async () => {
    const { client, ticket, payment } = await setUpOpenPayment();

    const response = await client.post(`/payments/${payment.id}/cancel`);

    expect(response.body.status).toBe('cancelled');
    expect((await getGatewayOrder(payment)).status).toBe('cancelled');
    expect((await getTicket(client, ticket)).status).toBe('unpaid');
  });

  it('reports the success of an order that was already paid', async () => {
    const { client, payment } = await setUpOpenPayment();
    await updateGatewayOrder(payment, SUCCESS);

    const response = await client.post(`/payments/${payment.id}/cancel`);

    expect(response.body).toMatchObject(SUCCESS);
  });

  it("does not cancel another person's payment", async () => {
    const { client, payment } = await setUpOpenPayment();
    const otherClient = await createGuestClient();

    await otherClient.post(`/payments/${payment.id}/cancel`).expect(404);

    expect((await getPayment(client, payment)).status).toBe('processing');
  });
});
