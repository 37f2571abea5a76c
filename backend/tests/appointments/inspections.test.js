import { describe, expect, it } from 'vitest';
import { vehicles } from '../../src/db/schema/index.js';
import { cleanupJob } from '../../src/jobs/cleanupJob.js';
import { bookSlot, insertSlot, postAppointment } from '../support/appointments.js';
import { createGuestClient, createMemberClient, signInAsGuest } from '../support/clients.js';
import { listMessages } from '../support/members.js';
import { insertPerson } from '../support/people.js';
import { api, database, services } from '../support/testApp.js';
import { insertVehicle } from '../support/vehicles.js';

async function setUpInspection(createClient = createMemberClient) {
  const client = await createClient();
  await insertVehicle({ ownerRef: client.userRef, plate: 'ABC-1234' });
  await insertVehicle({ ownerRef: client.userRef, plate: 'XYZ-5678' });
  return { client, slot: await insertSlot({ type: 'inspection', capacity: 1 }) };
}

describe('booking an inspection', () => {
  it('stores the registered form of a typed plate', async () => {
    const { client, slot } = await setUpInspection();

    expect(await bookSlot(client, slot, { plate: 'abc1234' })).toMatchObject({ plate: 'ABC-1234', kind: 'car' });
  });

  it('requires a member', async () => {
    const { client, slot } = await setUpInspection(createGuestClient);

    expect((await postAppointment(client, slot, { plate: 'ABC-1234' })).body.code).toBe('member_required');
  });

  it('requires a plate', async () => {
    const { client, slot } = await setUpInspection();

    expect((await postAppointment(client, slot)).status).toBe(400);
  });

  it("rejects another person's vehicle", async () => {
    const { slot } = await setUpInspection();

    expect((await postAppointment(await createMemberClient(), slot, { plate: 'ABC-1234' })).status).toBe(404);
  });

  it('blocks a booking for a second vehicle', async () => {
    const { client, slot } = await setUpInspection();
    await bookSlot(client, slot, { plate: 'ABC-1234' });

    expect((await postAppointment(client, slot, { plate: 'XYZ-5678' })).body.code).toBe('already_booked');
  });

  it('changes the vehicle within a full slot', async () => {
    const { client, slot } = await setUpInspection();
    const { id } = await bookSlot(client, slot, { plate: 'ABC-1234' });

    expect((await bookSlot(client, slot, { plate: 'XYZ-5678', replacesId: id })).plate).toBe('XYZ-5678');
  });
});

describe('a guest session of a member with an inspection booking', () => {
  async function setUpGuestSession() {
    const { client, slot } = await setUpInspection();
    const { id } = await bookSlot(client, slot, { plate: 'ABC-1234' });
    const { token } = (await signInAsGuest(client.person)).body;
    return { id, sendAsGuest: (method, path) => api[method](path).auth(token, { type: 'bearer' }) };
  }

  it('does not list it', async () => {
    const { sendAsGuest } = await setUpGuestSession();

    expect((await sendAsGuest('get', '/appointments')).body.items).toEqual([]);
  });

  it.each(['get', 'delete'])('cannot %s it', async (method) => {
    const { id, sendAsGuest } = await setUpGuestSession();

    expect((await sendAsGuest(method, `/appointments/${id}`)).body.code).toBe('member_required');
  });
});

describe.each([
  ['sold', async () => ({ ownerRef: (await insertPerson()).userRef })],
  ['scrapped', () => ({ voidedAt: '2026-07-15' })],
])('the booking of a vehicle that is %s', (_case, getChanges) => {
  async function setUpRemoval(plate = 'ABC-1234') {
    const { client, slot } = await setUpInspection();
    const { id } = await bookSlot(client, slot, { plate: 'ABC-1234' });
    await insertVehicle({ ownerRef: client.userRef, plate, ...(await getChanges()) });
    return { client, slot, id };
  }

  it('is cancelled', async () => {
    const { client, id } = await setUpRemoval();

    expect((await client.get(`/appointments/${id}`)).body.cancellationReason).toBe('vehicle_removed');
  });

  it("frees its seat for the seller's other car", async () => {
    const { client, slot } = await setUpRemoval();

    expect((await postAppointment(client, slot, { plate: 'XYZ-5678' })).status).toBe(201);
  });

  it('is reported to the member', async () => {
    const { client, id } = await setUpRemoval();

    expect(await listMessages(client)).toMatchObject([
      { appointmentId: id, bodyEn: expect.stringMatching(/^ABC-1234 is no longer registered to you/) },
    ]);
  });

  it("does not affect the booking of the person's other vehicle", async () => {
    const { client, id } = await setUpRemoval('XYZ-5678');

    expect((await client.get(`/appointments/${id}`)).body.status).toBe('booked');
  });
});

describe('the cleanup job', () => {
  it("cancels a sold vehicle's booking that the import did not see", async () => {
    const { client, slot } = await setUpInspection();
    const { id } = await bookSlot(client, slot, { plate: 'ABC-1234' });
    await database.update(vehicles).set({ ownerRef: (await insertPerson()).userRef });

    await cleanupJob.run(services);

    expect((await client.get(`/appointments/${id}`)).body.cancellationReason).toBe('vehicle_removed');
  });
});
