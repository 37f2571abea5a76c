import { describe, expect, it } from 'vitest';
import { payments } from '../../src/db/schema/index.js';
import { reconciliationJob } from '../../src/jobs/reconciliationJob.js';
import { clock } from '../support/clock.js';
import {
  deleteGatewayOrder,
  disableGateway,
  enableGateway,
  getGatewayOrder,
  sendCallback,
  setUpOpenPayment,
  updateGatewayOrder,
} from '../support/payments.js';
import { createTestApp, database, gatewayInterceptor, services } from '../support/testApp.js';

const SUCCESS = { status: 'succeeded', receiptNo: 'R001' };

async function runJobAfter(duration) {
  clock.advanceTime(duration);
  await reconciliationJob.run(services);
}

// GET /payments/{id} would query the gateway itself.
async function listStoredStatuses() {
  return (await database.select().from(payments)).map((payment) => payment.status);
}

describe('the reconciliation job', () => {
  it.each([
    [9, 'processing'],
    [10, 'succeeded'],
  ])('after %i minutes, leaves a payment whose callback was lost as %s', async (minutes, expectedStatus) => {
    const { payment } = await setUpOpenPayment();
    await updateGatewayOrder(payment, SUCCESS);

    await runJobAfter({ minutes });

    expect(await listStoredStatuses()).toEqual([expectedStatus]);
  });

  it('fails a payment that the gateway does not know', async () => {
    const { payment } = await setUpOpenPayment();
    await deleteGatewayOrder(payment);

    await runJobAfter({ minutes: 10 });

    expect(await listStoredStatuses()).toEqual(['failed']);
  });

  it.each([
    [29, 'processing'],
    [30, 'cancelled'],
  ])('after %i minutes, leaves an abandoned payment and its order as %s', async (minutes, expectedStatus) => {
    const { payment } = await setUpOpenPayment();

    await runJobAfter({ minutes });

    expect(await listStoredStatuses()).toEqual([expectedStatus]);
    expect((await getGatewayOrder(payment)).status).toBe(expectedStatus);
  });

  it('releases nothing while the gateway is down', async () => {
    await setUpOpenPayment();
    disableGateway();

    await runJobAfter({ hours: 5 });

    expect(await listStoredStatuses()).toEqual(['processing']);
  });

  it('retries in its next run after a gateway failure', async () => {
    await setUpOpenPayment();
    disableGateway();
    await runJobAfter({ minutes: 30 });
    enableGateway();

    await runJobAfter({ minutes: 1 });

    expect(await listStoredStatuses()).toEqual(['cancelled']);
  });

  it.each(['cancelled', 'failed'])('finds the late success of a %s payment a day later', async (status) => {
    const { payment } = await setUpOpenPayment();
    await sendCallback(payment, { status });
    await updateGatewayOrder(payment, SUCCESS);

    await runJobAfter({ days: 1 });

    expect(await listStoredStatuses()).toEqual(['succeeded']);
  });

  it('queries a cancelled payment only once more', async () => {
    const { client, payment } = await setUpOpenPayment();
    await client.post(`/payments/${payment.id}/cancel`);
    gatewayInterceptor.mockClear();

    await runJobAfter({ hours: 23 });
    await runJobAfter({ hours: 1 });
    await runJobAfter({ days: 2 });

    expect(gatewayInterceptor).toHaveBeenCalledTimes(1);
  });

  it('queries each payment once when two processes run it concurrently', async () => {
    await Promise.all(Array.from({ length: 45 }, setUpOpenPayment));
    clock.advanceTime({ minutes: 10 });
    gatewayInterceptor.mockClear();

    await Promise.all([reconciliationJob.run(services), reconciliationJob.run(createTestApp().locals.services)]);

    expect(gatewayInterceptor).toHaveBeenCalledTimes(45);
  });
});
