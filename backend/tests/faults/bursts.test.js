import { once } from 'node:events';
import bcrypt from 'bcrypt';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { people } from '../../src/db/schema/index.js';
import { comparePassword, PASSWORD_QUEUE_LIMITS } from '../../src/utils/passwords.js';
import { buildTicket, listTickets } from '../support/bills.js';
import { createGuestClient, createMemberClient, signInAsGuest, signInAsMember } from '../support/clients.js';
import { waitForListeners } from '../support/connections.js';
import { insertMessage } from '../support/members.js';
import { buildPerson, insertPerson } from '../support/people.js';
import { storeRecords } from '../support/records.js';
import { POLL_OPTIONS } from '../support/servers.js';
import { startTestSocketServer } from '../support/sockets.js';
import { database, services } from '../support/testApp.js';

const THREAD_POOL_SIZE = 4;

describe('while the password queue is full', () => {
  /** No comparison ends until `drainQueue` is called. */
  async function fillPasswordQueue() {
    const { concurrency, maxLength } = PASSWORD_QUEUE_LIMITS;
    const comparison = Promise.withResolvers();
    const compareSpy = vi.spyOn(bcrypt, 'compare').mockReturnValue(comparison.promise);
    const results = Promise.allSettled(Array.from({ length: concurrency + maxLength }, () => comparePassword('', '')));
    await vi.waitUntil(() => compareSpy.mock.calls.length > 0);

    async function drainQueue() {
      comparison.resolve(false);
      await results;
      compareSpy.mockRestore();
    }

    onTestFinished(drainQueue);
    return { compareSpy, drainQueue };
  }

  it('bcrypt leaves half of the threads to DNS lookups', async () => {
    const { compareSpy } = await fillPasswordQueue();

    expect(compareSpy).toHaveBeenCalledTimes(THREAD_POOL_SIZE / 2);
  });

  it("a member's sign-in gets 503 with Retry-After", async () => {
    const person = await insertPerson();
    await fillPasswordQueue();

    expect(await signInAsMember(person)).toMatchObject({ status: 503, headers: { 'retry-after': '5' } });
  });

  it("a guest's sign-in succeeds", async () => {
    const person = await insertPerson();
    await fillPasswordQueue();

    expect((await signInAsGuest(person)).status).toBe(201);
  });

  it('refused attempts do not lock the account', async () => {
    const person = await insertPerson();
    const { drainQueue } = await fillPasswordQueue();
    await Promise.all(Array.from({ length: 5 }, () => signInAsMember(person).expect(503)));

    await drainQueue();

    expect((await signInAsMember(person)).status).toBe(201);
  });
});

it('gives each of many concurrent readers only their own tickets', async () => {
  const clients = await Array.fromAsync({ length: 20 }, () => createGuestClient());
  const tickets = clients.map(({ userRef }) => buildTicket({ ownerRef: userRef }));
  await storeRecords('tickets', tickets);

  const lists = await Promise.all(clients.map((client) => listTickets(client)));

  expect(lists).toMatchObject(tickets.map(({ ticketNo }) => [{ ticketNo }]));
});

describe('push', () => {
  const MEMBER_COUNT = 200;

  async function startListeningSocketServer() {
    await waitForListeners(0);
    const server = await startTestSocketServer();
    await waitForListeners(1);
    return server;
  }

  async function connectMember(server, person) {
    const { token, userRef } = await services.sessionService.createSession(person, 'member');
    const { socket } = server.connectSocket('/members', { token });
    await once(socket, 'unreadCount');
    return { socket, userRef };
  }

  it('reaches every member of an import with a few queries', async () => {
    const server = await startListeningSocketServer();
    await storeRecords('people', Array.from({ length: MEMBER_COUNT }, buildPerson));
    const storedPeople = await database.select().from(people);
    const members = await Promise.all(storedPeople.map((person) => connectMember(server, person)));
    const pushes = Promise.all(members.map(({ socket }) => once(socket, 'message')));
    const tickets = members.map(({ userRef }) => buildTicket({ ownerRef: userRef }));
    const querySpy = vi.spyOn(database.$client, 'query');

    await storeRecords('tickets', tickets);

    expect((await pushes).flat()).toMatchObject(
      tickets.map(({ ticketNo }) => ({ body: expect.stringContaining(ticketNo) })),
    );
    expect(querySpy.mock.calls.length).toBeLessThan(MEMBER_COUNT / 10);
  });

  it('makes a client whose event failed reconnect and catch up', async () => {
    const server = await startListeningSocketServer();
    const { token, userRef } = await createMemberClient();
    const { socket, payloads } = server.connectSocket('/members', { token });
    await once(socket, 'unreadCount');
    vi.spyOn(services.messageService, 'loadMessage').mockRejectedValueOnce(new Error('Connection terminated'));

    await insertMessage({ ownerRef: userRef });

    await expect.poll(() => payloads, POLL_OPTIONS).toEqual([0, 1]);
  });
});
