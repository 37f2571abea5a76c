import { describe, expect, it } from 'vitest';
import { ticketRequests } from '../../src/db/schema/index.js';
import { getTicket, insertTicket, listTickets, updateTicket } from '../support/bills.js';
import { createMemberClient } from '../support/clients.js';
import { clock, TODAY } from '../support/clock.js';
import { listExportedItems } from '../support/exports.js';
import { insertPerson, RESIDENT_ID } from '../support/people.js';
import { database, logEntries } from '../support/testApp.js';
import {
  decideRequest,
  DRIVER,
  fileRequest,
  postRequest,
  setUpMemberTicket,
  uploadAttachment,
  withdrawRequest,
} from '../support/ticketRequests.js';

const TRANSFER = { type: 'driver_transfer', driver: DRIVER };
const createInstalments = (instalmentCount) => ({ type: 'instalments', instalmentCount });

describe('filing a request', () => {
  it('returns it as submitted, with a case number', async () => {
    const { client, ticket } = await setUpMemberTicket();

    expect(await fileRequest(client, ticket, { reason: 'unclear_sign' })).toMatchObject({
      ticketNo: ticket.ticketNo,
      reason: 'unclear_sign',
      status: 'submitted',
      caseNo: expect.stringMatching(/^\w{4}-\w{4}$/),
    });
  });

  it.each([
    ['a foreign resident', RESIDENT_ID],
    ['a company', '12345675'],
  ])('is open to %s', async (_case, nationalId) => {
    const client = await createMemberClient({ nationalId });

    expect((await postRequest(client, await insertTicket({ ownerRef: client.userRef }))).status).toBe(201);
  });

  it.each([
    ['an objection after the due date', { dueDate: '2026-07-02' }, {}, 201],
    ['an objection 30 days after payment', { issuedAt: '2026-06-01', paidAt: '2026-06-15 00:10' }, {}, 201],
    ['an objection 31 days after payment', { issuedAt: '2026-06-01', paidAt: '2026-06-14 23:50' }, {}, 409],
    ['an objection to a ticket that was paid on an unknown day', { amount: 900, paidAmount: 900 }, {}, 201],
    ['an objection to a withdrawn ticket', { voidedAt: TODAY }, {}, 409],
    ['a transfer on the due date', { dueDate: TODAY }, TRANSFER, 201],
    ['a transfer after the due date', { dueDate: '2026-07-14' }, TRANSFER, 409],
    ['1 instalment', { amount: 20_000 }, createInstalments(1), 409],
    ['18 instalments', { amount: 20_000 }, createInstalments(18), 201],
    ['19 instalments', { amount: 20_000 }, createInstalments(19), 409],
    ['instalments below NT$500', { amount: 1000 }, createInstalments(3), 409],
    ['instalments of a paid ticket', { paidAt: TODAY }, createInstalments(2), 409],
    ['a blank statement', {}, { statement: ' \n　' }, 400],
    ['a transfer without a driver', {}, { type: 'driver_transfer' }, 400],
    ['a driver with a wrong checksum', {}, { ...TRANSFER, driver: { ...DRIVER, nationalId: 'F131104094' } }, 400],
    ['an objection with an instalmentCount', {}, { instalmentCount: 2 }, 400],
  ])('answers %s', async (_case, ticketFields, requestFields, expectedStatus) => {
    const { client, ticket } = await setUpMemberTicket(ticketFields);

    expect((await postRequest(client, ticket, requestFields)).status).toBe(expectedStatus);
  });

  it.each([
    [900, 2, 500],
    [1600, 3, 534],
    [1600, 4, 500],
    [180_000, 18, 10_000],
  ])('splits NT$%i into %i parts at NT$%i a month', async (amount, instalmentCount, monthlyAmount) => {
    const { client, ticket } = await setUpMemberTicket({ amount });

    expect(await fileRequest(client, ticket, createInstalments(instalmentCount))).toMatchObject({ monthlyAmount });
  });

  it('accepts one of several concurrent requests of a type', async () => {
    const { client, ticket } = await setUpMemberTicket();

    const responses = await Promise.all([1, 2, 3].map(() => postRequest(client, ticket)));

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409]);
  });

  it('accepts a second open request of another type', async () => {
    const { client, ticket } = await setUpMemberTicket();
    await fileRequest(client, ticket);

    expect((await postRequest(client, ticket, TRANSFER)).status).toBe(201);
  });
});

describe('a retry', () => {
  it('files nothing twice, even concurrently', async () => {
    const { client, ticket } = await setUpMemberTicket();
    const fields = { id: crypto.randomUUID(), attachmentIds: [await uploadAttachment(client)], ...TRANSFER };

    const [request, ...retries] = await Promise.all([1, 2, 3].map(() => fileRequest(client, ticket, fields)));

    expect(retries).toEqual([request, request]);
  });

  it('returns the request after its ticket is withdrawn', async () => {
    const { client, ticket } = await setUpMemberTicket();
    const request = await fileRequest(client, ticket);
    await updateTicket(ticket, { voidedAt: TODAY });

    expect(await fileRequest(client, ticket, { id: request.id })).toEqual(request);
  });

  it('with an edited statement is refused', async () => {
    const { client, ticket } = await setUpMemberTicket();
    const { id } = await fileRequest(client, ticket);

    expect((await postRequest(client, ticket, { id, statement: '另一段' })).body.code).toBe('request_id_used');
  });

  it("never returns another person's request", async () => {
    const { client, ticket } = await setUpMemberTicket();
    const { id } = await fileRequest(client, ticket);

    expect((await postRequest(await createMemberClient(), ticket, { id })).status).toBe(409);
  });
});

describe("the driver's ID number", () => {
  it('is stored, returned, exported and logged only masked', async () => {
    const { client, ticket } = await setUpMemberTicket();

    const request = await fileRequest(client, ticket, TRANSFER);

    const rows = await database.select().from(ticketRequests);
    const exportedItems = await listExportedItems('ticket-requests');
    expect(JSON.stringify([request, rows, exportedItems, logEntries])).not.toContain(DRIVER.nationalId);
  });

  it("cannot be the member's own", async () => {
    const { client, ticket } = await setUpMemberTicket();
    const driver = { ...DRIVER, nationalId: client.person.nationalId };

    expect((await postRequest(client, ticket, { ...TRANSFER, driver })).body.code).toBe('driver_is_owner');
  });

  it('gives the member the same response for a driver who is on record', async () => {
    const { client, ticket } = await setUpMemberTicket();
    await insertPerson({ nationalId: DRIVER.nationalId, name: '另一個名字' });

    const { driver } = await fileRequest(client, ticket, TRANSFER);

    expect(driver).toEqual({ name: DRIVER.name, maskedNationalId: 'F13****093' });
  });

  it("is resolved to the driver's userRef in the export, however it was typed", async () => {
    const { client, ticket } = await setUpMemberTicket();
    const { userRef } = await insertPerson({ nationalId: DRIVER.nationalId });

    await fileRequest(client, ticket, { ...TRANSFER, driver: { ...DRIVER, nationalId: ' ｆ131-104-093' } });

    expect(await listExportedItems('ticket-requests')).toMatchObject([
      { ticketNo: ticket.ticketNo, driverUserRef: userRef },
    ]);
  });
});

describe('withdrawing', () => {
  it('is idempotent', async () => {
    const { client, ticket } = await setUpMemberTicket();
    const request = await fileRequest(client, ticket);
    await withdrawRequest(client, request).expect(200);

    expect(await withdrawRequest(client, request)).toMatchObject({ status: 200, body: { status: 'withdrawn' } });
  });

  it('allows a new request of the same type', async () => {
    const { client, ticket } = await setUpMemberTicket();
    await withdrawRequest(client, await fileRequest(client, ticket));

    expect((await postRequest(client, ticket)).status).toBe(201);
  });

  it.each([
    ['in_review', 200],
    ['rejected', 409],
  ])('a request with status %s returns %i', async (status, expectedStatus) => {
    const { client, ticket } = await setUpMemberTicket();
    const request = await fileRequest(client, ticket);
    await decideRequest(request, status);

    expect((await withdrawRequest(client, request)).status).toBe(expectedStatus);
  });
});

describe('a ticket', () => {
  it('has its open request in the list, before a later one that is decided', async () => {
    const { client, ticket } = await setUpMemberTicket();
    const { id } = await fileRequest(client, ticket);
    clock.advanceTime({ minutes: 1 });
    await decideRequest(await fileRequest(client, ticket, TRANSFER), 'rejected');

    expect(await listTickets(client)).toMatchObject([{ request: { id, type: 'objection', status: 'submitted' } }]);
  });

  it('leaves out a withdrawn request', async () => {
    const { client, ticket } = await setUpMemberTicket();
    await withdrawRequest(client, await fileRequest(client, ticket));

    expect((await getTicket(client, ticket)).requests).toEqual([]);
  });

  it("does not show the former owner's request to the new one", async () => {
    const { client, ticket } = await setUpMemberTicket();
    await fileRequest(client, ticket, TRANSFER);
    const newOwner = await createMemberClient();
    await updateTicket(ticket, { ownerRef: newOwner.userRef });

    expect((await getTicket(newOwner, ticket)).requests).toEqual([]);
  });
});

it('pages requests that have the same creation time without repeating one', async () => {
  const { client, ticket } = await setUpMemberTicket();
  for (let count = 0; count < 21; count += 1) {
    await withdrawRequest(client, await fileRequest(client, ticket));
  }

  const firstPage = (await client.get('/ticket-requests')).body;
  const secondPage = (await client.get('/ticket-requests').query({ cursor: firstPage.nextCursor })).body;

  expect(new Set([...firstPage.items, ...secondPage.items].map((request) => request.id)).size).toBe(21);
});
