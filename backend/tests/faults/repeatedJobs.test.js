import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { acquireTransactionLock } from '../../src/db/locks.js';
import { messages } from '../../src/db/schema/index.js';
import { reminderJob } from '../../src/jobs/reminderJob.js';
import { bookSlot, insertSlot } from '../support/appointments.js';
import { insertFuelFee, insertTicket } from '../support/bills.js';
import { createMemberClient } from '../support/clients.js';
import { clock, TODAY } from '../support/clock.js';
import { startUncommittedImport } from '../support/imports.js';
import { insertPerson, updatePerson } from '../support/people.js';
import { database, services } from '../support/testApp.js';
import { insertVehicle } from '../support/vehicles.js';

async function runJobAndCountMessages(type) {
  await reminderJob.run(services);
  return database.$count(messages, eq(messages.type, type));
}

async function insertMemberTicket(dueDate) {
  return insertTicket({ ownerRef: (await insertPerson()).userRef, dueDate });
}

describe('the reminder job', () => {
  it('leaves a rule to the process that is running it', async () => {
    await insertMemberTicket(TODAY);

    const messageCount = await runTransaction(database, async (transaction) => {
      await acquireTransactionLock(transaction, 'reminders:ticket_due');
      return runJobAndCountMessages('ticket_due');
    });

    expect(messageCount).toBe(0);
  });

  it('reads no bills or vehicles after an import that changed nothing', async () => {
    const ticket = await insertMemberTicket(TODAY);
    await reminderJob.run(services);
    await insertTicket(ticket);

    const messageCount = await runTransaction(database, async (transaction) => {
      await transaction.execute(sql`lock table tickets, fuel_fees, vehicles`);
      return runJobAndCountMessages('ticket_due');
    });

    expect(messageCount).toBe(1);
  });
});

describe('the next run of the reminder job', () => {
  it.each([
    ['ticket_due', ({ userRef }) => insertTicket({ ownerRef: userRef, dueDate: TODAY })],
    ['fuel_fee_due', ({ userRef }) => insertFuelFee({ ownerRef: userRef, dueDate: TODAY })],
    ['inspection_due', ({ userRef }) => insertVehicle({ ownerRef: userRef, nextInspection: TODAY })],
    ['appointment_upcoming', async (client) => bookSlot(client, await insertSlot({ slotStart: '2026-07-16 09:00' }))],
  ])('creates %s for a new record', async (type, insertRecord) => {
    const client = await createMemberClient();
    await reminderJob.run(services);

    await insertRecord(client);

    expect(await runJobAndCountMessages(type)).toBe(1);
  });

  it('reminds a person who has become a member', async () => {
    const person = await insertPerson({ username: null });
    await insertTicket({ ownerRef: person.userRef, dueDate: TODAY });
    await reminderJob.run(services);

    await updatePerson(person, { username: 'member' });

    expect(await runJobAndCountMessages('ticket_due')).toBe(1);
  });

  it('reminds of a ticket that a new day brings within 7 days', async () => {
    await insertMemberTicket('2026-07-23');
    await reminderJob.run(services);

    clock.advanceTime({ days: 1 });

    expect(await runJobAndCountMessages('ticket_due')).toBe(1);
  });

  it('sees an import that was uncommitted during the previous run', async () => {
    const ticket = await insertMemberTicket('2026-12-31');
    const { commitImport } = await startUncommittedImport('tickets', [{ ...ticket, dueDate: TODAY }]);
    await reminderJob.run(services);

    await commitImport();

    expect(await runJobAndCountMessages('ticket_due')).toBe(1);
  });
});
