import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { dropDatabase, generateTestDatabaseUrl } from '../../dev/devDatabase.js';
import { tickets } from '../../src/db/schema/index.js';
import { createUpgradedDatabase, PAYMENT_IDS, startUpgradedServer } from './upgradedServer.js';

const templateUrl = generateTestDatabaseUrl();
let server;

beforeAll(() => createUpgradedDatabase(templateUrl, ['firstRelease.sql', 'firstReleaseLedger.sql']));
afterAll(() => dropDatabase(templateUrl));

beforeEach(async () => {
  server = await startUpgradedServer(templateUrl);
});

const getPayment = async (id) => (await server.member.get(`/payments/${id}`).expect(200)).body;

it.each(['T-PAID', 'T-NO-RECEIPT'])('withdraws the false refund of %s in the next export', async (key) => {
  const response = await server.authority.get('/authority/payments?since=2026-07-15T02:00:00Z').expect(200);

  expect(response.body.items).toContainEqual(expect.objectContaining({ key, refundDue: 0 }));
});

it('freezes the bills of a receipt', async () => {
  await server.database.update(tickets).set({ plate: 'XYZ-9876' });

  expect((await getPayment(PAYMENT_IDS.succeeded)).items).toMatchObject([
    { plate: 'BKR-2368', place: '臺北市大安區', offence: '違規停車', issuedAt: '2026-06-22T06:30:00.000Z' },
    { plate: 'BKR-2368', year: 2025, quarter: null },
  ]);
});

it("does not freeze another person's plate and place", async () => {
  expect((await getPayment(PAYMENT_IDS.original)).items).toMatchObject([{ plate: null, place: '', offence: '闖紅燈' }]);
});

it("lists the succeeded payments with the numbers that their receipts showed, the payment's ID included", async () => {
  const { items } = (await server.member.get('/payments').expect(200)).body;

  expect(items.map((payment) => payment.receiptNo)).toEqual(['R007', PAYMENT_IDS.noReceipt, 'R004', 'R003', 'R002']);
});
