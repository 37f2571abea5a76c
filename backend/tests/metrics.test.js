import { describe, expect, it } from 'vitest';
import { runTransaction } from '../src/db/database.js';
import { updateTicket } from './support/bills.js';
import { clock, TODAY } from './support/clock.js';
import { setUpOpenPayment, setUpPaidTicket } from './support/payments.js';
import { insertPerson, updatePerson } from './support/people.js';
import { putRecords } from './support/records.js';
import { POLL_OPTIONS } from './support/servers.js';
import { api, config, database } from './support/testApp.js';

/** Returns each value by its metric's name and labels. */
async function getSamples() {
  const { text } = await api.get('/authority/metrics').auth(config.authorityApiKey, { type: 'bearer' }).expect(200);
  return Object.fromEntries(text.matchAll(/^(luban_\S+) (\S+)$/gm).map(([, name, value]) => [name, Number(value)]));
}

describe('GET /authority/metrics', () => {
  it.each([
    ['/coaches/KAA-1234', '/coaches/:plate'],
    ['/A123456789', 'unmatched'],
  ])('times a request for %s under the route %s', async (path, route) => {
    await api.get(path);

    const sampleName = `luban_request_duration_seconds_count{method="GET",route="${route}",status="404"}`;
    await expect.poll(getSamples, POLL_OPTIONS).toMatchObject({ [sampleName]: 1 });
  });

  it('counts the transactions that wait for a connection', async () => {
    const completion = Promise.withResolvers();
    const transactions = Array.from({ length: 4 }, () =>
      runTransaction(database, () => completion.promise, { workload: 'import' }),
    );

    const samples = await getSamples().finally(completion.resolve);

    await Promise.all(transactions);
    expect(samples.luban_database_pool_waiters).toBe(2);
  });

  it("has the open payments and the oldest one's age", async () => {
    await setUpOpenPayment();
    clock.advanceTime({ minutes: 5 });
    await setUpOpenPayment();

    expect(await getSamples()).toMatchObject({ luban_open_payments: 2, luban_oldest_open_payment_age_seconds: 300 });
  });

  it('has the unpaid refunds', async () => {
    const { ticket } = await setUpPaidTicket();

    await updateTicket(ticket, { voidedAt: TODAY });

    expect(await getSamples()).toMatchObject({ luban_unpaid_refunds: 1, luban_unpaid_refunds_twd: ticket.amount });
  });

  it.each([
    ['reuses the refund totals at first', 0, 0],
    ['counts the refunds again later', 1, 1],
  ])('%s', async (_description, days, expectedCount) => {
    const { ticket } = await setUpPaidTicket();
    await getSamples();
    await updateTicket(ticket, { voidedAt: TODAY });

    clock.advanceTime({ days });

    expect((await getSamples()).luban_unpaid_refunds).toBe(expectedCount);
  });
});

describe('the time since a record type was fed', () => {
  const getPeopleImportAge = async () => (await getSamples())['luban_last_import_age_seconds{record_type="people"}'];

  it('restarts with a batch that changes nothing', async () => {
    const person = await insertPerson();
    clock.advanceTime({ minutes: 10 });
    await updatePerson(person);
    clock.advanceTime({ minutes: 1 });

    expect(await getPeopleImportAge()).toBe(60);
  });

  it('does not restart with a rejected batch', async () => {
    await insertPerson();
    clock.advanceTime({ minutes: 10 });

    await putRecords('people', [{ name: '王小明' }]).expect(400);

    expect(await getPeopleImportAge()).toBe(600);
  });
});
