import { describe, expect, it } from 'vitest';
import { reminderJob } from '../../src/jobs/reminderJob.js';
import { bookSlot, insertSlot, withdrawSlot } from '../support/appointments.js';
import { insertFuelFee, insertTicket } from '../support/bills.js';
import { createMemberClient, signInAsMember } from '../support/clients.js';
import { clock, TODAY } from '../support/clock.js';
import { payBills } from '../support/payments.js';
import { RESIDENT_ID } from '../support/people.js';
import { api, createTestApp, services } from '../support/testApp.js';
import { insertVehicle } from '../support/vehicles.js';

/** Signs in again, since a test may have moved the clock past the session's end. */
async function runJobAndListReminders({ person }) {
  await reminderJob.run(services);
  const { token } = (await signInAsMember(person)).body;
  const { body } = await api.get('/messages').auth(token, { type: 'bearer' });
  return body.items.filter(({ id }) => !id.startsWith('ticket_new'));
}

describe('bill reminders', () => {
  it.each([
    [0, { dueDate: '2026-07-14' }],
    [1, { dueDate: '2026-07-15' }],
    [1, { dueDate: '2026-07-22' }],
    [0, { dueDate: '2026-07-23' }],
    [0, { dueDate: '2026-07-20', paidAt: TODAY }],
    [0, { dueDate: '2026-07-20', voidedAt: TODAY }],
  ])(`creates %i on ${TODAY} for a ticket with %j`, async (expectedCount, fields) => {
    const client = await createMemberClient();
    await insertTicket({ ownerRef: client.userRef, ...fields });

    expect(await runJobAndListReminders(client)).toHaveLength(expectedCount);
  });

  it('creates none for a ticket that was paid in the app', async () => {
    const client = await createMemberClient();
    await payBills(client, [await insertTicket({ ownerRef: client.userRef, dueDate: '2026-07-20' })]);

    expect(await runJobAndListReminders(client)).toEqual([]);
  });

  it('creates one when two processes run the job, and run it again a day later', async () => {
    const client = await createMemberClient();
    await insertFuelFee({ ownerRef: client.userRef, plate: 'ABC-1234', amount: 6180, dueDate: '2026-07-20' });

    await Promise.all([reminderJob.run(services), reminderJob.run(createTestApp().locals.services)]);
    clock.advanceTime({ days: 1 });

    expect(await runJobAndListReminders(client)).toMatchObject([
      { bodyEn: 'The fuel fee of NT$6,180 for ABC-1234 is due on 20 July 2026.', screen: 'FuelFees' },
    ]);
  });
});

describe('several items with the same date', () => {
  it.each([
    [insertTicket, { amount: 900, dueDate: '2026-07-20' }, '3 tickets are due soon', '3 張罰單即將到期'],
    [insertFuelFee, { amount: 900, dueDate: '2026-07-20' }, '3 fuel fees are due soon', '3 筆公路養管費即將到期'],
    [insertVehicle, { nextInspection: '2026-07-20' }, '3 inspections are coming up', '3 輛車的驗車日快到了'],
  ])('share one reminder (%#)', async (insertRecord, fields, titleEn, title) => {
    const client = await createMemberClient();
    for (const plate of ['ABC-0001', 'ABC-0002', 'ABC-0003']) {
      await insertRecord({ ownerRef: client.userRef, plate, ...fields });
    }

    expect(await runJobAndListReminders(client)).toMatchObject([{ title, titleEn }]);
  });

  it('are totalled without those that are settled', async () => {
    const client = await createMemberClient();
    for (const fields of [{ amount: 600 }, { amount: 1200 }, { amount: 900, paidAt: TODAY }]) {
      await insertTicket({ ownerRef: client.userRef, dueDate: '2026-07-20', ...fields });
    }

    expect(await runJobAndListReminders(client)).toMatchObject([
      { bodyEn: 'NT$1,800 in total is due on 20 July 2026. The fines may rise after that.' },
    ]);
  });

  it('get no second reminder when another is added', async () => {
    const client = await createMemberClient();
    await insertTicket({ ownerRef: client.userRef, dueDate: '2026-07-20' });
    await reminderJob.run(services);

    await insertTicket({ ownerRef: client.userRef, dueDate: '2026-07-20' });

    expect(await runJobAndListReminders(client)).toHaveLength(1);
  });
});

it('creates one reminder for each date and kind', async () => {
  const client = await createMemberClient();
  await insertTicket({ ownerRef: client.userRef, dueDate: '2026-07-20' });
  await insertTicket({ ownerRef: client.userRef, dueDate: '2026-07-21' });
  await insertFuelFee({ ownerRef: client.userRef, dueDate: '2026-07-21' });

  expect(await runJobAndListReminders(client)).toHaveLength(3);
});

describe('inspection reminders', () => {
  it.each([
    [0, { nextInspection: '2026-07-14' }],
    [1, { nextInspection: '2026-08-14' }],
    [0, { nextInspection: '2026-08-15' }],
    [0, { nextInspection: '2026-08-01', voidedAt: TODAY }],
  ])(`creates %i on ${TODAY} for a vehicle with %j`, async (expectedCount, fields) => {
    const client = await createMemberClient();
    await insertVehicle({ ownerRef: client.userRef, ...fields });

    expect(await runJobAndListReminders(client)).toHaveLength(expectedCount);
  });
});

describe('reminders of an appointment on 20 July at 09:30', () => {
  async function setUpAppointment() {
    const client = await createMemberClient();
    const slot = await insertSlot({ slotStart: '2026-07-20T09:30:00+08:00' });
    return { client, slot, appointment: await bookSlot(client, slot) };
  }

  it.each([
    [0, '2026-07-18T23:50+08:00'],
    [1, '2026-07-19T00:00+08:00'],
    [1, '2026-07-20T09:20+08:00'],
    [0, '2026-07-20T09:30+08:00'],
  ])('creates %i in a first run at %s', async (expectedCount, timestamp) => {
    const { client } = await setUpAppointment();
    clock.setTime(timestamp);

    expect(await runJobAndListReminders(client)).toHaveLength(expectedCount);
  });

  it('names the appointment', async () => {
    const { client, appointment } = await setUpAppointment();
    clock.setTime('2026-07-19T12:00+08:00');

    expect(await runJobAndListReminders(client)).toMatchObject([{ appointmentId: appointment.id }]);
  });

  it('creates none after the member cancels', async () => {
    const { client, appointment } = await setUpAppointment();
    await client.delete(`/appointments/${appointment.id}`);
    clock.setTime('2026-07-19T12:00+08:00');

    expect(await runJobAndListReminders(client)).toEqual([]);
  });

  it('adds nothing to the message about a withdrawn slot', async () => {
    const { client, slot } = await setUpAppointment();
    await withdrawSlot(slot);

    expect(await runJobAndListReminders(client)).toMatchObject([
      { bodyEn: expect.stringMatching(/^The car licence test at .+ on 20 July 2026 at 09:30 will not take place/) },
    ]);
  });
});

describe('birthday messages', () => {
  it.each([
    [0, '1989-07-16', '2026-07-15T23:59+08:00'],
    [1, '1989-07-16', '2026-07-16T00:00+08:00'],
    [0, '1989-07-16', '2026-07-17T00:00+08:00'],
    [1, '1992-02-29', '2027-02-28T12:00+08:00'],
    [0, '1992-02-29', '2028-02-28T12:00+08:00'],
    [1, '1992-02-29', '2028-02-29T12:00+08:00'],
  ])('creates %i for the birth date %s at %s', async (expectedCount, birthDate, timestamp) => {
    const client = await createMemberClient({ birthDate });
    clock.setTime(timestamp);

    expect(await runJobAndListReminders(client)).toHaveLength(expectedCount);
  });

  it('creates another in the next year', async () => {
    const client = await createMemberClient({ birthDate: '1989-07-15' });
    await reminderJob.run(services);
    clock.setTime('2027-07-15T08:00+08:00');

    expect(await runJobAndListReminders(client)).toHaveLength(2);
  });
});

it('reminds a restricted member only of tickets', async () => {
  const client = await createMemberClient({ nationalId: RESIDENT_ID });
  await insertTicket({ ownerRef: client.userRef, dueDate: TODAY });
  await insertFuelFee({ ownerRef: client.userRef, dueDate: TODAY });
  await insertVehicle({ ownerRef: client.userRef, nextInspection: TODAY });

  expect(await runJobAndListReminders(client)).toMatchObject([{ screen: 'Tickets' }]);
});
