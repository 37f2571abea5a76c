import { describe, expect, it } from 'vitest';
import { appointments, tickets } from '../../src/db/schema/index.js';
import { bookSlot, insertSlot, postAppointment, setUpBooking } from '../support/appointments.js';
import { buildTicket, insertTicket } from '../support/bills.js';
import { createGuestClient, createMemberClient } from '../support/clients.js';
import { TODAY } from '../support/clock.js';
import { waitForBlockedQuery } from '../support/connections.js';
import { startUncommittedImport } from '../support/imports.js';
import { insertMessage, listMessages } from '../support/members.js';
import { createPayment, sendCallback, setUpOpenPayment, setUpUnpaidTicket } from '../support/payments.js';
import { putRecords } from '../support/records.js';
import { startSharedServerProcess } from '../support/servers.js';
import { api, config, database, services } from '../support/testApp.js';

const WRITER_COUNT = database.$client.options.max + 2;

const shortTimeoutServer = await startSharedServerProcess({ DATABASE_TIMEOUT_MS: 500 });

async function setUpBlockedBooking() {
  const [client, slot] = [await createGuestClient(), await insertSlot()];
  const { commitImport } = await startUncommittedImport('slots', [{ ...slot, capacity: 50 }]);
  return { commitImport, client, slot, sendWrite: () => postAppointment(client, slot) };
}

async function setUpBlockedFeed() {
  const { userRef: ownerRef } = await createGuestClient();
  const { commitImport } = await startUncommittedImport('tickets', [buildTicket({ ownerRef })]);
  const items = [buildTicket({ ownerRef })];
  return { commitImport, items, sendWrite: () => putRecords('tickets', items) };
}

async function setUpBlockedMessageUpdate() {
  const client = await createMemberClient();
  const message = await insertMessage({ ownerRef: client.userRef });
  const { commitImport } = await startUncommittedImport('messages', [{ ...message, title: '更正' }]);
  return { commitImport, sendWrite: () => client.patch(`/messages/${message.id}`).send({ read: true }) };
}

describe.each([
  ['bookings', setUpBlockedBooking],
  ['feed batches', setUpBlockedFeed],
  ['message updates', setUpBlockedMessageUpdate],
])('while more %s wait for an import than the pool has connections', (_writeName, setUpBlockedWrite) => {
  async function startBlockedWrites() {
    const { commitImport, sendWrite } = await setUpBlockedWrite();
    const responses = Promise.all(Array.from({ length: WRITER_COUNT }, sendWrite));
    await waitForBlockedQuery();
    return { unblockWrites: () => commitImport().then(() => responses) };
  }

  it('reads, the health check and payment callbacks succeed', async () => {
    const { client, payment } = await setUpOpenPayment();
    const { unblockWrites } = await startBlockedWrites();

    const responses = await Promise.all([
      client.get('/summary'),
      api.get('/health'),
      sendCallback(payment, { status: 'succeeded', receiptNo: 'R001' }),
    ]);

    await unblockWrites();
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 204]);
  });

  it('they succeed once it commits', async () => {
    const { unblockWrites } = await startBlockedWrites();

    const responses = await unblockWrites();

    expect(responses.filter(({ ok }) => ok)).toHaveLength(WRITER_COUNT);
  });
});

describe('a write that an import blocks for longer than the timeout', () => {
  it('gets 503 with Retry-After', async () => {
    const { client, slot } = await setUpBlockedBooking();

    const response = await postAppointment(shortTimeoutServer.createAgent(client), slot);

    expect(response).toMatchObject({ status: 503, headers: { 'retry-after': '5' } });
  });

  it('never stores its booking', async () => {
    const { client, slot, commitImport } = await setUpBlockedBooking();
    await postAppointment(shortTimeoutServer.createAgent(client), slot).expect(503);

    await commitImport();

    // This booking queues behind any that is still waiting for the slot.
    const { id } = await bookSlot(await createGuestClient(), slot);
    expect(await database.select({ id: appointments.id }).from(appointments)).toEqual([{ id }]);
  });

  it('never stores its feed batch', async () => {
    const { items, commitImport } = await setUpBlockedFeed();
    const authority = shortTimeoutServer.createAgent({ token: config.authorityApiKey });
    await authority.put('/authority/tickets').send({ items }).expect(503);

    await commitImport();

    await insertTicket({ ownerRef: items[0].ownerRef });
    const storedTickets = await database.select({ ticketNo: tickets.ticketNo }).from(tickets);
    expect(storedTickets).not.toContainEqual({ ticketNo: items[0].ticketNo });
  });
});

describe('during a slot import', () => {
  it('a slot that it repeats unchanged can be booked', async () => {
    const [unchangedSlot, changedSlot] = [await insertSlot(), await insertSlot()];
    await startUncommittedImport('slots', [unchangedSlot, { ...changedSlot, capacity: 1 }]);

    expect((await postAppointment(await createGuestClient(), unchangedSlot)).status).toBe(201);
  });

  it('a booking of an unchanged slot can be cancelled', async () => {
    const { client, slot, appointment } = await setUpBooking();
    await startUncommittedImport('slots', [slot]);

    expect((await client.delete(`/appointments/${appointment.id}`)).body.status).toBe('cancelled');
  });

  it('a booking of a slot that it withdraws is refused at the commit', async () => {
    const [client, slot] = [await createGuestClient(), await insertSlot()];
    const { commitImport } = await startUncommittedImport('slots', [{ ...slot, voidedAt: TODAY }]);

    const [response] = await Promise.all([postAppointment(client, slot), waitForBlockedQuery().then(commitImport)]);

    expect(response.body.code).toBe('slot_unavailable');
  });
});

describe("during an import that changes a person's ID number and username", () => {
  const startRenamingImport = (person) =>
    startUncommittedImport('people', [{ ...person, nationalId: 'A123456789', username: 'renamed' }]);

  it('the reminder job sends them a message', async () => {
    const client = await createMemberClient({ birthDate: '1989-07-15' });
    await startRenamingImport(client.person);

    await services.reminderService.createDueReminders();

    expect(await listMessages(client)).toMatchObject([{ titleEn: 'Happy birthday' }]);
  });

  it('they can pay', async () => {
    const { client, ticket } = await setUpUnpaidTicket();
    await startRenamingImport(client.person);

    expect((await createPayment(client, [ticket])).status).toBe(201);
  });
});
