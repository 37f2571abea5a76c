import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { devices } from '../../src/db/schema/index.js';
import { reminderJob } from '../../src/jobs/reminderJob.js';
import { bookSlot, insertSlot } from '../support/appointments.js';
import { buildTicket, insertFuelFee, insertTicket, updateTicket } from '../support/bills.js';
import { createGuestClient, createMemberClient, signInAsGuest } from '../support/clients.js';
import { clock } from '../support/clock.js';
import { createDevice, createSessionClient, pollUpdates } from '../support/devices.js';
import { insertMessage } from '../support/members.js';
import { payBills } from '../support/payments.js';
import { RESIDENT_ID } from '../support/people.js';
import { runScript, writeTemporaryFile } from '../support/processes.js';
import { storeRecords } from '../support/records.js';
import { config, database, services } from '../support/testApp.js';
import { insertVehicle } from '../support/vehicles.js';

const PAID_AT = '2026-07-14T02:00:00.000Z';

const getUpdates = async (device) => (await pollUpdates(device).expect(200)).body;
const getSummary = async (client) => (await client.get('/summary').expect(200)).body;

async function createRememberedClient(createClient, personOverrides) {
  const client = await createClient(personOverrides);
  return { client, ownerRef: client.userRef, device: await createDevice(client) };
}

describe('the ticket marker', () => {
  it('is null until a ticket arrives', async () => {
    const { device } = await createRememberedClient(createGuestClient);

    expect(await getUpdates(device)).toEqual({ ticketMarker: null, messageMarkers: [], upcomingDates: [] });
  });

  it('advances with a new ticket, even one for an earlier offence', async () => {
    const { device, ownerRef } = await createRememberedClient(createGuestClient);
    await insertTicket({ ownerRef, issuedAt: '2026-07-01T06:30:00.000Z' });
    const firstUpdates = await getUpdates(device);

    await insertTicket({ ownerRef, issuedAt: '2026-06-01T06:30:00.000Z' });

    const { ticketMarker } = await getUpdates(device);
    expect(Date.parse(ticketMarker)).toBeGreaterThan(Date.parse(firstUpdates.ticketMarker));
  });

  it('advances when a ticket is reassigned to the person', async () => {
    const { device, ownerRef } = await createRememberedClient(createGuestClient);
    const ticket = await insertTicket({ ownerRef: (await createGuestClient()).userRef });

    await updateTicket(ticket, { ownerRef });

    expect((await getUpdates(device)).ticketMarker).not.toBeNull();
  });

  it('stays through an import with --no-notify', async () => {
    const { device, ownerRef } = await createRememberedClient(createGuestClient);
    const filePath = writeTemporaryFile('tickets.json', JSON.stringify([buildTicket({ ownerRef })]));

    await runScript('src/commands/import.js', {
      args: ['tickets', filePath, '--no-notify'],
      environment: { DATABASE_URL: config.databaseUrl, NATIONAL_ID_HMAC_KEY: config.nationalIdHmacKey },
    });

    expect(await getUpdates(device)).toMatchObject({ ticketMarker: null, upcomingDates: [{ type: 'ticket_due' }] });
  });

  it('stays when a ticket is corrected', async () => {
    const { device, ownerRef } = await createRememberedClient(createGuestClient);
    const ticket = await insertTicket({ ownerRef });
    const { ticketMarker } = await getUpdates(device);

    await updateTicket(ticket, { amount: 1200 });

    expect(await getUpdates(device)).toMatchObject({ ticketMarker });
  });

  it.each(['paidAt', 'voidedAt'])('leaves out a new ticket that has since got %s', async (fieldName) => {
    const { device, ownerRef } = await createRememberedClient(createGuestClient);
    const ticket = await insertTicket({ ownerRef });

    await updateTicket(ticket, { [fieldName]: PAID_AT });

    expect((await getUpdates(device)).ticketMarker).toBeNull();
  });

  it.each(['paidAt', 'voidedAt'])("is an earlier ticket's once the latest has got %s", async (fieldName) => {
    const { device, ownerRef } = await createRememberedClient(createGuestClient);
    await insertTicket({ ownerRef });
    const { ticketMarker } = await getUpdates(device);

    await updateTicket(await insertTicket({ ownerRef }), { [fieldName]: PAID_AT });

    expect(await getUpdates(device)).toMatchObject({ ticketMarker });
  });

  it('leaves out tickets that were paid here', async () => {
    const { client, device, ownerRef } = await createRememberedClient(createGuestClient);
    const tickets = [buildTicket({ ownerRef }), buildTicket({ ownerRef })];
    await storeRecords('tickets', tickets);

    await payBills(client, tickets);

    expect((await getUpdates(device)).ticketMarker).toBeNull();
  });

  it('is in the summary, with its ticket', async () => {
    const { client, device, ownerRef } = await createRememberedClient(createGuestClient);
    const { ticketNo } = await insertTicket({ ownerRef });

    const { latestTicket } = await getSummary(client);

    expect(latestTicket).toEqual({ ticketNo, marker: (await getUpdates(device)).ticketMarker });
  });

  it('names no ticket in the summary when several arrived together', async () => {
    const { client, ownerRef } = await createRememberedClient(createGuestClient);

    await storeRecords('tickets', [buildTicket({ ownerRef }), buildTicket({ ownerRef })]);

    expect((await getSummary(client)).latestTicket).toEqual({ ticketNo: null, marker: expect.any(String) });
  });
});

describe('the message markers', () => {
  it("has the marker of the summary's latest message", async () => {
    const { client, device, ownerRef } = await createRememberedClient(createMemberClient);
    await insertMessage({ ownerRef });
    const { id } = await insertMessage({ ownerRef });

    const { latestMessage } = await getSummary(client);

    expect(latestMessage.id).toBe(id);
    expect((await getUpdates(device)).messageMarkers).toEqual([{ topic: 'other', marker: latestMessage.marker }]);
  });

  it('has the topic of a birthday greeting', async () => {
    const { device } = await createRememberedClient(createMemberClient, { birthDate: '1989-07-15' });

    await reminderJob.run(services);

    expect((await getUpdates(device)).messageMarkers).toMatchObject([{ topic: 'birthday' }]);
  });

  it('leaves out a message that was read', async () => {
    const { client, device, ownerRef } = await createRememberedClient(createMemberClient);
    await insertMessage({ ownerRef });

    await client.post('/messages/read-all');

    expect((await getUpdates(device)).messageMarkers).toEqual([]);
  });

  it('leaves out the message about a new ticket', async () => {
    const { device, ownerRef } = await createRememberedClient(createMemberClient);

    await insertTicket({ ownerRef });

    expect((await getUpdates(device)).messageMarkers).toEqual([]);
  });

  it("is empty for a guest's device", async () => {
    const { device, ownerRef } = await createRememberedClient(createGuestClient);

    await insertMessage({ ownerRef });

    expect((await getUpdates(device)).messageMarkers).toEqual([]);
  });
});

describe('upcomingDates', () => {
  async function insertDatedRecords({ userRef: ownerRef }) {
    await insertTicket({ ownerRef, dueDate: '2026-08-01' });
    await insertTicket({ ownerRef, dueDate: '2026-07-14' });
    await insertTicket({ ownerRef, dueDate: '2026-08-02', paidAt: PAID_AT });
    await insertTicket({ ownerRef, dueDate: '2026-08-03', voidedAt: PAID_AT });
    await insertFuelFee({ ownerRef, dueDate: '2026-08-04' });
    return insertVehicle({ ownerRef, nextInspection: '2026-08-05' });
  }

  async function createMemberWithBookings() {
    const member = await createMemberClient();
    const { plate, kind } = await insertDatedRecords(member);
    await bookSlot(member, await insertSlot({ slotStart: '2026-07-20T23:30:00.000Z' }));
    const inspectionSlot = await insertSlot({ type: 'inspection', slotStart: '2026-07-25T02:00:00.000Z' });
    await member.post('/appointments').send({ slotId: inspectionSlot.id, plate, kind }).expect(201);
    return member;
  }

  async function createGuestWithBookings() {
    const { person } = await createMemberWithBookings();
    return createSessionClient(signInAsGuest(person));
  }

  async function createResident() {
    const resident = await createMemberClient({ nationalId: RESIDENT_ID });
    await insertDatedRecords(resident);
    return resident;
  }

  it.each([
    ['a member', 5, createMemberWithBookings],
    ['a guest', 4, createGuestWithBookings],
    ['a foreign resident', 2, createResident],
  ])("equals the summary's for %s", async (_description, expectedCount, createClient) => {
    const client = await createClient();

    const { upcomingDates } = await getUpdates(await createDevice(client));

    expect(upcomingDates).toHaveLength(expectedCount);
    expect(upcomingDates).toEqual((await getSummary(client)).upcomingDates);
  });
});

describe('GET /device-updates', () => {
  it("has a member's notification switches", async () => {
    const { client, device } = await createRememberedClient(createMemberClient);

    await client.patch('/profile/preferences').send({ pushOptIn: false }).expect(200);

    expect((await getUpdates(device)).preferences).toEqual({ pushOptIn: false, reminderOptIn: true });
  });

  it('has nothing but markers, dates and switches', async () => {
    const { device, ownerRef } = await createRememberedClient(createMemberClient);
    await insertTicket({ ownerRef, dueDate: '2026-08-31' });
    await insertMessage({ ownerRef });

    expect(await getUpdates(device)).toEqual({
      ticketMarker: expect.stringMatching(/^[\d-]+T[\d:.]+Z$/),
      messageMarkers: [{ topic: 'other', marker: expect.stringMatching(/^[\d-]+T[\d:.]+Z$/) }],
      upcomingDates: [
        { type: 'ticket_due', date: '2026-08-31' },
        { type: 'birthday', date: '2027-07-02' },
      ],
      preferences: { pushOptIn: true, reminderOptIn: true },
    });
  });

  it('writes nothing within a week of the last use', async () => {
    const { device } = await createRememberedClient(createGuestClient);
    const selectRows = () => database.select().from(devices).where(eq(devices.id, device.id));
    const originalRows = await selectRows();
    clock.advanceTime({ days: 6 });

    await getUpdates(device);

    expect(await selectRows()).toEqual(originalRows);
  });

  it('rejects the sign-in token', async () => {
    const { device } = await createRememberedClient(createGuestClient);

    expect((await pollUpdates({ pollToken: device.signInToken })).status).toBe(401);
  });
});
