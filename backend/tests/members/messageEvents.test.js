import { describe, expect, it } from 'vitest';
import { reminderJob } from '../../src/jobs/reminderJob.js';
import { bookSlot, insertSlot, withdrawSlot } from '../support/appointments.js';
import { insertFuelFee, insertTicket, updateTicket } from '../support/bills.js';
import { createMemberClient } from '../support/clients.js';
import { TODAY } from '../support/clock.js';
import { insertMessage, listMessages } from '../support/members.js';
import { payBills } from '../support/payments.js';
import { services } from '../support/testApp.js';
import { insertVehicle } from '../support/vehicles.js';

const DUE_DATE = '2026-07-20';
const DUE_DATE_EVENT = { startAt: '2026-07-19T16:00:00.000Z', isAllDay: true };

const listEvents = async (client) => (await listMessages(client)).map(({ event }) => event);

const countKeys = (events) => new Set(events.map(({ key }) => key)).size;

async function setUpReminder(insertRecord, fields = { dueDate: DUE_DATE }) {
  const client = await createMemberClient();
  const record = await insertRecord({ ownerRef: client.userRef, ...fields });
  await reminderJob.run(services);
  return { client, record };
}

describe("the event of the authority's message", () => {
  it.each([
    ['115/07/20', DUE_DATE_EVENT],
    ['2026/7/20 00:00', DUE_DATE_EVENT],
    ['2026-07-20 08:00', { startAt: '2026-07-20T00:00:00.000Z', isAllDay: false }],
    [null, null],
  ])('follows the eventStart %s', async (eventStart, expectedEvent) => {
    const client = await createMemberClient();

    await insertMessage({ ownerRef: client.userRef, eventStart });

    expect(await listEvents(client)).toMatchObject([expectedEvent]);
  });

  it.each([{ eventStart: '2026-07-27' }, { body: '改在二樓' }])(
    'has a new key after the correction %j',
    async (changes) => {
      const client = await createMemberClient();
      const message = await insertMessage({ ownerRef: client.userRef, eventStart: DUE_DATE });
      const originalEvents = await listEvents(client);

      await insertMessage({ ...message, ...changes });

      expect(countKeys([...originalEvents, ...(await listEvents(client))])).toBe(2);
    },
  );
});

describe('the event of a due date', () => {
  it('is the same all-day event in both messages about a ticket', async () => {
    const { client } = await setUpReminder(insertTicket);

    const [reminderEvent, newTicketEvent] = await listEvents(client);

    expect(reminderEvent).toEqual({ ...DUE_DATE_EVENT, key: newTicketEvent.key });
  });

  it('has another key for another person', async () => {
    const { client } = await setUpReminder(insertFuelFee);
    const { client: otherClient } = await setUpReminder(insertFuelFee);

    expect(countKeys([...(await listEvents(client)), ...(await listEvents(otherClient))])).toBe(2);
  });

  it('has another key for another kind of bill', async () => {
    const { client } = await setUpReminder(insertFuelFee);

    await insertTicket({ ownerRef: client.userRef, dueDate: DUE_DATE });

    expect(countKeys(await listEvents(client))).toBe(2);
  });

  it("moves with the ticket's due date", async () => {
    const { client, record } = await setUpReminder(insertTicket, { dueDate: '2026-07-17' });

    await updateTicket(record, { dueDate: DUE_DATE });

    expect(await listEvents(client)).toMatchObject([DUE_DATE_EVENT, DUE_DATE_EVENT]);
  });

  it('ends when the bill is paid', async () => {
    const { client, record } = await setUpReminder(insertFuelFee);

    await payBills(client, [record]);

    expect(await listEvents(client)).toEqual([null]);
  });

  it('ends when the ticket is withdrawn', async () => {
    const { client, record } = await setUpReminder(insertTicket);

    await updateTicket(record, { voidedAt: TODAY });

    expect(await listEvents(client)).toEqual([null, null, null]);
  });

  it('stays while another bill is owed for that date', async () => {
    const { client, record } = await setUpReminder(insertFuelFee);
    await insertFuelFee({ ownerRef: client.userRef, dueDate: DUE_DATE });

    await payBills(client, [record]);

    expect(await listEvents(client)).toMatchObject([DUE_DATE_EVENT]);
  });

  it.each([
    [{}, DUE_DATE_EVENT],
    [{ nextInspection: '2027-07-20' }, null],
    [{ voidedAt: TODAY }, null],
  ])("follows a vehicle's change %j", async (changes, expectedEvent) => {
    const { client, record } = await setUpReminder(insertVehicle, { nextInspection: DUE_DATE });

    await insertVehicle({ ...record, ...changes });

    expect(await listEvents(client)).toMatchObject([expectedEvent]);
  });
});

describe("the event of an appointment's reminder", () => {
  async function setUpAppointmentReminder() {
    const client = await createMemberClient();
    const slot = await insertSlot({ slotStart: '2026-07-16T14:00:00+08:00' });
    const appointment = await bookSlot(client, slot);
    await reminderJob.run(services);
    return { client, slot, appointment };
  }

  it("has the appointment's ID as its key", async () => {
    const { client, appointment } = await setUpAppointmentReminder();

    expect(await listEvents(client)).toEqual([
      { key: appointment.id, startAt: '2026-07-16T06:00:00.000Z', isAllDay: false },
    ]);
  });

  it('ends when the slot is withdrawn', async () => {
    const { client, slot } = await setUpAppointmentReminder();

    await withdrawSlot(slot);

    expect(await listEvents(client)).toEqual([null, null]);
  });
});
