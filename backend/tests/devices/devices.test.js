import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { devices } from '../../src/db/schema/index.js';
import { cleanupJob } from '../../src/jobs/cleanupJob.js';
import { createGuestClient, createMemberClient, signInAsGuest, signInAsMember } from '../support/clients.js';
import { clock } from '../support/clock.js';
import { createDevice, createSessionClient, pollUpdates, signInWithDevice } from '../support/devices.js';
import { hashPassword, updatePerson } from '../support/people.js';
import { api, database, services } from '../support/testApp.js';

const VALID_STATUSES = { signIn: 201, poll: 200 };
const ENDED_STATUSES = { signIn: 401, poll: 401 };

async function getTokenStatuses(device) {
  return { signIn: (await signInWithDevice(device)).status, poll: (await pollUpdates(device)).status };
}

async function listDeviceNames(client) {
  return (await client.get('/devices').expect(200)).body.items.map(({ name }) => name);
}

/** Each device is used a second later than the one before. */
async function createDevices(client, deviceCount) {
  const createdDevices = [];
  for (let index = 0; index < deviceCount; index += 1) {
    createdDevices.push(await createDevice(client));
    clock.advanceTime({ seconds: 1 });
  }
  return createdDevices;
}

async function createClientsOfOnePerson() {
  const member = await createMemberClient();
  return { member, guest: await createSessionClient(signInAsGuest(member.person)) };
}

describe('POST /devices', () => {
  it('stores neither token', async () => {
    const { id, signInToken, pollToken } = await createDevice(await createGuestClient());

    const [row] = await database.select().from(devices).where(eq(devices.id, id));

    expect(JSON.stringify(row)).not.toMatch(new RegExp(`${signInToken}|${pollToken}`));
  });

  it.each(['', '   ', 'x'.repeat(101)])('rejects the name "%s"', async (name) => {
    const guest = await createGuestClient();

    expect((await guest.post('/devices').send({ name })).status).toBe(400);
  });

  it('keeps one device when a request with an id is repeated', async () => {
    const guest = await createGuestClient();
    const id = randomUUID();
    await createDevice(guest, { id });

    const device = await createDevice(guest, { id });

    expect(await listDeviceNames(guest)).toHaveLength(1);
    expect(await getTokenStatuses(device)).toEqual(VALID_STATUSES);
  });

  it("issues no tokens for the id of another person's device", async () => {
    const { id } = await createDevice(await createGuestClient());
    const otherGuest = await createGuestClient();

    expect((await otherGuest.post('/devices').send({ id, name: 'Pixel 9' })).status).toBe(404);
  });

  it("issues a guest no tokens for the id of a member's device", async () => {
    const { member, guest } = await createClientsOfOnePerson();
    const { id } = await createDevice(member);

    expect((await guest.post('/devices').send({ id, name: 'Pixel 9' })).status).toBe(404);
  });
});

describe('signing in with a device', () => {
  it.each([
    { mode: 'id_birthday', name: '王○明', createClient: createGuestClient },
    { mode: 'member', name: '王小明', createClient: createMemberClient },
  ])('returns a session in the original mode $mode', async ({ mode, name, createClient }) => {
    const client = await createClient();
    const device = await createDevice(client);
    clock.advanceTime({ days: 30 });

    const response = await signInWithDevice(device).expect(201);

    expect(response.body).toMatchObject({ mode, name, userRef: client.userRef });
  });

  it('returns a session that ends after 30 idle minutes', async () => {
    const client = await createSessionClient(signInWithDevice(await createDevice(await createGuestClient())));

    clock.advanceTime({ minutes: 30 });

    expect((await client.get('/tickets')).status).toBe(401);
  });

  it('rejects the poll token', async () => {
    const { pollToken } = await createDevice(await createGuestClient());

    const response = await signInWithDevice({ signInToken: pollToken });

    expect([response.status, response.body.code]).toEqual([401, 'device_revoked']);
  });

  it.each(['signInToken', 'pollToken'])('does not accept %s as a session token', async (tokenName) => {
    const device = await createDevice(await createGuestClient());

    const response = await api.get('/tickets').auth(device[tokenName], { type: 'bearer' });

    expect(response.status).toBe(401);
  });
});

describe('the list of devices', () => {
  it('has the devices of both modes for a member, the most recently used first', async () => {
    const { member, guest } = await createClientsOfOnePerson();
    await createDevice(member, { name: 'Member phone' });
    clock.advanceTime({ minutes: 1 });
    await createDevice(guest, { name: 'Guest phone' });

    expect(await listDeviceNames(member)).toEqual(['Guest phone', 'Member phone']);
  });

  it("hides a member's devices from a guest", async () => {
    const { member, guest } = await createClientsOfOnePerson();
    await createDevice(member, { name: 'Member phone' });
    await createDevice(guest, { name: 'Guest phone' });

    expect(await listDeviceNames(guest)).toEqual(['Guest phone']);
  });

  it("does not let a guest revoke a member's device", async () => {
    const { member, guest } = await createClientsOfOnePerson();
    const device = await createDevice(member);

    await guest.delete(`/devices/${device.id}`).expect(404);

    expect(await getTokenStatuses(device)).toEqual(VALID_STATUSES);
  });
});

describe('the limit of 10 devices', () => {
  it('displaces the least recently used device', async () => {
    const guest = await createGuestClient();
    const [firstDevice, secondDevice] = await createDevices(guest, 10);
    await signInWithDevice(firstDevice);

    await createDevice(guest);

    expect(await getTokenStatuses(secondDevice)).toEqual(ENDED_STATUSES);
  });

  it.each(['guest', 'member'])("lets a %s displace a guest's device before an older member's", async (clientName) => {
    const clients = await createClientsOfOnePerson();
    await createDevices(clients.member, 9);
    const guestDevice = await createDevice(clients.guest);

    await createDevice(clients[clientName]);

    expect(await getTokenStatuses(guestDevice)).toEqual(ENDED_STATUSES);
  });

  it("refuses a guest's device when all 10 are a member's", async () => {
    const { member, guest } = await createClientsOfOnePerson();
    await createDevices(member, 10);

    const response = await guest.post('/devices').send({ name: 'Guest phone' });

    expect([response.status, response.body.code]).toEqual([409, 'device_limit']);
  });

  it('holds under concurrent requests', async () => {
    const member = await createMemberClient();

    await Promise.all(Array.from({ length: 14 }, () => createDevice(member)));

    expect(await listDeviceNames(member)).toHaveLength(10);
  });
});

describe('a device', () => {
  it('ends when it is revoked', async () => {
    const guest = await createGuestClient();
    const device = await createDevice(guest);

    await guest.delete(`/devices/${device.id}`).expect(204);

    expect(await getTokenStatuses(device)).toEqual(ENDED_STATUSES);
  });

  it('loses its session when another phone revokes it', async () => {
    const member = await createMemberClient();
    const device = await createDevice(member);
    const lostPhone = await createSessionClient(signInWithDevice(device));
    const otherPhone = await createSessionClient(signInAsMember(member.person));

    await otherPhone.delete(`/devices/${device.id}`).expect(204);

    expect((await lostPhone.get('/tickets')).status).toBe(401);
  });

  it('keeps its session when it revokes itself', async () => {
    const device = await createDevice(await createGuestClient());
    const client = await createSessionClient(signInWithDevice(device));

    await client.delete(`/devices/${device.id}`).expect(204);

    expect((await client.get('/tickets')).status).toBe(200);
  });

  it('ends when the session that created it signs out', async () => {
    const guest = await createGuestClient();
    const device = await createDevice(guest);

    await guest.delete('/session').expect(204);

    expect(await getTokenStatuses(device)).toEqual(ENDED_STATUSES);
  });

  it('ends when a session that it opened signs out', async () => {
    const device = await createDevice(await createGuestClient());
    const client = await createSessionClient(signInWithDevice(device));

    await client.delete('/session').expect(204);

    expect(await getTokenStatuses(device)).toEqual(ENDED_STATUSES);
  });

  it('outlives a sign-out on another phone', async () => {
    const { member, guest } = await createClientsOfOnePerson();
    const device = await createDevice(member);

    await guest.delete('/session').expect(204);

    expect(await getTokenStatuses(device)).toEqual(VALID_STATUSES);
  });

  it.each([
    ['password', { passwordHash: hashPassword('new-password') }],
    ['birth date', { birthDate: '1990-01-01' }],
  ])('ends when the %s changes', async (_description, changes) => {
    const member = await createMemberClient();
    const device = await createDevice(member);

    await updatePerson(member.person, changes);

    expect(await getTokenStatuses(device)).toEqual(ENDED_STATUSES);
  });

  it('outlives a change of name', async () => {
    const member = await createMemberClient();
    const device = await createDevice(member);

    await updatePerson(member.person, { name: '王大明' });

    expect(await getTokenStatuses(device)).toEqual(VALID_STATUSES);
  });

  it('ends after a year without use', async () => {
    const device = await createDevice(await createGuestClient());

    clock.advanceTime({ days: 365 });

    expect(await getTokenStatuses(device)).toEqual(ENDED_STATUSES);
  });

  it.each([
    ['sign-in', signInWithDevice],
    ['poll', pollUpdates],
  ])('lasts another year after a %s', async (_description, sendRequest) => {
    const device = await createDevice(await createGuestClient());
    clock.advanceTime({ days: 364 });
    await sendRequest(device);

    clock.advanceTime({ days: 364 });

    expect(await getTokenStatuses(device)).toEqual(VALID_STATUSES);
  });

  it('is deleted by the cleanup job once it has expired', async () => {
    const { id } = await createDevice(await createGuestClient());
    clock.advanceTime({ days: 365 });

    await cleanupJob.run(services);

    expect(await database.$count(devices, eq(devices.id, id))).toBe(0);
  });

  it("signs in while failed attempts lock the person's ID number and the IP address", async () => {
    const guest = await createGuestClient();
    const device = await createDevice(guest);
    const wrongCredentials = { ...guest.person, birthDate: '1990-01-01' };
    for (let index = 0; index < 100; index += 1) {
      await signInAsGuest(wrongCredentials);
    }
    await signInAsGuest(guest.person).expect(429);

    expect((await signInWithDevice(device)).status).toBe(201);
  });
});
