import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { dropDatabase, gatewayOrders, generateTestDatabaseUrl } from '../../dev/devDatabase.js';
import { reconciliationJob } from '../../src/jobs/reconciliationJob.js';
import { reminderJob } from '../../src/jobs/reminderJob.js';
import { clock } from '../support/clock.js';
import { createUpgradedDatabase, PAYMENT_IDS, startUpgradedServer } from './upgradedServer.js';

const BOOKING_ID = '20000000-0000-4000-8000-000000000001';
const REMINDER_ID = 'ticket_due-c862aa25b0d57db4e27a58ef89ebe6d6';

const templateUrl = generateTestDatabaseUrl();
let server;

beforeAll(() => createUpgradedDatabase(templateUrl));
afterAll(() => dropDatabase(templateUrl));

beforeEach(async () => {
  server = await startUpgradedServer(templateUrl);
});

const getAsMember = async (url) => (await server.member.get(url).expect(200)).body;
const getPayment = (id) => getAsMember(`/payments/${id}`);

async function listExportedItems(recordType) {
  const response = await server.authority.get(`/authority/${recordType}?since=2026-01-01T00:00:00Z`).expect(200);
  return response.body.items;
}

describe('an account from the first release', () => {
  it('keeps its session', async () => {
    expect(await getAsMember('/profile')).toMatchObject({ name: '陳怡君', birthDate: '1992-03-08' });
  });

  it.each([
    { mode: 'member', username: 'yichun', password: 'test-password' },
    { mode: 'id_birthday', nationalId: 'A123456789', birthDate: '1992-03-08' },
  ])('signs in with mode $mode', async (credentials) => {
    const response = await server.api.post('/session').send(credentials).expect(201);

    expect(response.body).toMatchObject({ userRef: 'P001', mode: credentials.mode });
  });

  it('remembers a phone, which is told of no earlier ticket', async () => {
    const { pollToken } = (await server.member.post('/devices').send({ name: 'Pixel 9' }).expect(201)).body;

    const response = await server.api.get('/device-updates').auth(pollToken, { type: 'bearer' }).expect(200);

    expect(response.body.ticketMarker).toBeNull();
  });

  it('keeps its preferences', async () => {
    expect(await getAsMember('/profile')).toMatchObject({ locale: 'en', pushOptIn: false, reminderOptIn: true });
  });

  it('keeps its addresses', async () => {
    expect(await getAsMember('/profile')).toMatchObject({
      residenceAddress: { postcode: '106', city: '臺北市', district: '大安區', street: '復興南路一段 1 號' },
      workAddress: { postcode: '220', city: '新北市', district: '板橋區', street: '縣民大道二段 7 號' },
    });
  });

  it('keeps its vehicle', async () => {
    const { items } = await getAsMember('/vehicles');

    expect(items).toMatchObject([{ kind: 'car', plate: 'BKR-2368', nextInspection: '2026-08-01' }]);
  });
});

describe('bills from the first release', () => {
  it('lists the unpaid tickets with their balances', async () => {
    const { items } = await getAsMember('/tickets?status=unpaid');

    expect(items).toMatchObject([
      { ticketNo: 'T-UNPAID', status: 'unpaid', balance: 600 },
      { ticketNo: 'T-OPEN', status: 'processing', balance: 900 },
      { ticketNo: 'T-WRONG-AMOUNT', status: 'unpaid', balance: 2000 },
    ]);
  });

  it('lists the paid tickets with their refunds', async () => {
    const { items } = await getAsMember('/tickets?status=paid');

    expect(items).toMatchObject([
      { ticketNo: 'T-NO-RECEIPT', balance: 0, refundDue: 0 },
      { ticketNo: 'T-PAID-TWICE', balance: 0, refundDue: 1800 },
      { ticketNo: 'T-PAID', balance: 0, refundDue: 0 },
    ]);
  });

  it('accepts an objection to one of them', async () => {
    const request = { id: crypto.randomUUID(), ticketNo: 'T-UNPAID', type: 'objection', statement: '標誌不清' };

    await server.member.post('/ticket-requests').send(request).expect(201);

    expect(await getAsMember('/tickets/T-UNPAID')).toMatchObject({ request: { id: request.id }, barcode1: null });
  });

  it('lists only the unpaid fuel fee as unpaid', async () => {
    const { items } = await getAsMember('/fuel-fees?status=unpaid');

    expect(items).toMatchObject([{ id: 'F-OPEN', status: 'processing', balance: 6180 }]);
  });

  it('totals them in the summary', async () => {
    expect(await getAsMember('/summary')).toMatchObject({
      amountDue: 9680,
      payableAmount: 2600,
      ticketCount: 3,
      fuelFeeCount: 1,
    });
  });
});

describe('payments from the first release', () => {
  it('keeps an open payment open', async () => {
    expect(await getPayment(PAYMENT_IDS.open)).toMatchObject({
      status: 'processing',
      amount: 7080,
      paymentUrl: 'https://pay.example.com/1',
      items: [
        { type: 'ticket', key: 'T-OPEN', amount: 900 },
        { type: 'fuel_fee', key: 'F-OPEN', amount: 6180 },
      ],
    });
  });

  it('rejects a second payment for a ticket of the open payment', async () => {
    const response = await server.member
      .post('/payments')
      .send({ ticketNos: ['T-OPEN'], expectedAmount: 900, returnUrl: 'luban://payment' });

    expect(response.status).toBe(409);
  });

  it('reconciles the open payment after the gateway charges it', async () => {
    await server.database.update(gatewayOrders).set({ status: 'succeeded', receiptNo: 'R001' });
    clock.advanceTime({ minutes: 10 });

    await reconciliationJob.run(server.services);

    expect(await getAsMember('/tickets/T-OPEN')).toMatchObject({ status: 'paid', receiptNo: 'R001' });
  });

  it('keeps the receipt of a succeeded payment', async () => {
    expect(await getPayment(PAYMENT_IDS.succeeded)).toMatchObject({
      status: 'succeeded',
      amount: 6000,
      receiptNo: 'R002',
      paidAt: '2026-07-02T04:01:00.000Z',
      items: [
        { type: 'ticket', key: 'T-PAID', amount: 1200, refundDue: 0 },
        { type: 'fuel_fee', key: 'F-PAID', amount: 4800, refundDue: 0 },
      ],
    });
  });

  it('keeps a payment without a receipt number succeeded', async () => {
    expect(await getPayment(PAYMENT_IDS.noReceipt)).toMatchObject({
      status: 'succeeded',
      items: [{ key: 'T-NO-RECEIPT', amount: 1600, balance: 0 }],
    });
  });

  it('owes a refund on the later of two payments for one ticket', async () => {
    expect(await getPayment(PAYMENT_IDS.original)).toMatchObject({ items: [{ refundDue: 0 }] });
    expect(await getPayment(PAYMENT_IDS.duplicate)).toMatchObject({ items: [{ refundDue: 1800 }] });
  });

  it('owes a refund on the payment of a voided fuel fee', async () => {
    expect(await getPayment(PAYMENT_IDS.voidedBill)).toMatchObject({ items: [{ key: 'F-VOIDED', refundDue: 450 }] });
  });

  it('keeps a charge of the wrong amount unmatched', async () => {
    expect(await getPayment(PAYMENT_IDS.wrongAmount)).toMatchObject({
      status: 'failed',
      amount: 2000,
      unmatchedAmount: 200,
    });
  });

  it('exports every charge under the ID that the authority already has', async () => {
    const items = await listExportedItems('payments');

    expect(items.toSorted((first, second) => first.id.localeCompare(second.id))).toMatchObject([
      { id: PAYMENT_IDS.wrongAmount, type: 'unmatched', amount: 200, refundDue: 200 },
      { id: '10000000-0000-4000-8000-000000000003', key: 'T-PAID', amount: 1200, refundDue: 0 },
      { id: '10000000-0000-4000-8000-000000000004', key: 'F-PAID', amount: 4800, refundDue: 0 },
      { id: '10000000-0000-4000-8000-000000000005', key: 'T-PAID-TWICE', amount: 1800, refundDue: 0 },
      { id: '10000000-0000-4000-8000-000000000006', key: 'T-PAID-TWICE', amount: 1800, refundDue: 1800 },
      { id: '10000000-0000-4000-8000-000000000007', key: 'T-NO-RECEIPT', amount: 1600, refundDue: 0 },
      { id: '10000000-0000-4000-8000-000000000009', key: 'F-VOIDED', amount: 450, refundDue: 450 },
    ]);
  });
});

describe('bookings from the first release', () => {
  const listSlots = async () => (await getAsMember('/slots?type=inspection&officeId=shilin')).items;

  it('lists the upcoming booking', async () => {
    const { items } = await getAsMember('/appointments?period=upcoming');

    expect(items).toMatchObject([
      {
        id: BOOKING_ID,
        status: 'booked',
        type: 'inspection',
        plate: 'BKR-2368',
        officeId: 'shilin',
        slotStart: '2026-07-22T01:30:00.000Z',
      },
    ]);
  });

  it('lists the past bookings with their outcomes', async () => {
    const { items } = await getAsMember('/appointments?period=past');

    expect(items).toMatchObject([
      { slotId: 'S-WITHDRAWN', status: 'cancelled', cancellationReason: 'slot_withdrawn' },
      { slotId: 'S-ATTENDED', status: 'attended' },
    ]);
  });

  it('gives each stored booking its own reference', async () => {
    const lists = [await getAsMember('/appointments?period=upcoming'), await getAsMember('/appointments?period=past')];

    const referenceNos = lists.flatMap(({ items }) => items.map(({ referenceNo }) => referenceNo));

    expect([...new Set(referenceNos)]).toEqual(Array(3).fill(expect.stringMatching(/^\d{7}$/)));
  });

  it('keeps the booked seat taken', async () => {
    expect(await listSlots()).toMatchObject([{ id: 'S-BOOKED', seatsLeft: 2 }]);
  });

  it('releases the seat when the booking is cancelled', async () => {
    await server.member.delete(`/appointments/${BOOKING_ID}`);

    expect(await listSlots()).toMatchObject([{ id: 'S-BOOKED', seatsLeft: 3 }]);
  });
});

describe('messages from the first release', () => {
  it('keeps the text of a generated message', async () => {
    expect(await getAsMember(`/messages/${REMINDER_ID}`)).toMatchObject({
      title: '罰單即將到期',
      titleEn: 'A ticket is due soon',
      body: '罰單 T-UNPAID 還有 NT$600 未繳，期限是 2026 年 7 月 20 日。逾期後罰鍰可能提高。',
      bodyEn: 'NT$600 for ticket T-UNPAID is due on 20 July 2026. The fine may rise after that.',
      screen: 'Tickets',
    });
  });

  it("keeps the text of the authority's message", async () => {
    expect(await getAsMember('/messages/M001')).toMatchObject({
      title: '道路安全講習',
      titleEn: 'Road safety course',
      body: '請攜帶駕照。',
      bodyEn: 'Bring your licence.',
      eventStart: '2026-07-25T06:00:00.000Z',
    });
  });

  it('gives a stored reminder an all-day event on its due date', async () => {
    const { event } = await getAsMember(`/messages/${REMINDER_ID}`);

    expect(event).toMatchObject({ startAt: '2026-07-19T16:00:00.000Z', isAllDay: true });
  });

  it('keeps the state of each message in the inbox', async () => {
    const { items } = await getAsMember('/messages');

    expect(items).toMatchObject([
      { id: REMINDER_ID, read: false, addedToCalendar: false },
      { id: 'M001', read: true, addedToCalendar: true },
    ]);
  });

  it('does not repeat a reminder that the first release sent', async () => {
    await reminderJob.run(server.services);

    const { items } = await getAsMember('/messages');
    expect(items.filter((message) => message.body.includes('T-UNPAID'))).toMatchObject([{ id: REMINDER_ID }]);
  });
});
