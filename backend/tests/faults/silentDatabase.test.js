import { once } from 'node:events';
import { beforeEach, describe, expect, it } from 'vitest';
import { getSeatsLeft, insertSlot, postAppointment } from '../support/appointments.js';
import { createGuestClient, createMemberClient } from '../support/clients.js';
import { insertMessage } from '../support/members.js';
import { POLL_OPTIONS, startServerProcess, startSharedServerProcess } from '../support/servers.js';
import { connectSocket } from '../support/sockets.js';
import { silenceConnection, startTcpProxy } from '../support/tcpProxy.js';
import { config, database } from '../support/testApp.js';

const UNAVAILABLE = { status: 503, headers: { 'retry-after': '5' } };

const databaseProxy = await startTcpProxy(config.databaseUrl);
const server = await startSharedServerProcess({ DATABASE_URL: databaseProxy.url, DATABASE_TIMEOUT_MS: 500 });
const authority = server.createAgent({ token: config.authorityApiKey });

/** Sends more health checks at once than the pool has connections, and returns their distinct statuses. */
async function getHealthStatuses() {
  const requests = Array.from({ length: 2 * database.$client.options.max }, () => server.api.get('/health'));
  return [...new Set((await Promise.all(requests)).map(({ status }) => status))];
}

const waitUntilHealthy = () => expect.poll(getHealthStatuses, POLL_OPTIONS).toEqual([200]);

beforeEach(waitUntilHealthy);

describe('while the database is silent', () => {
  it.each([
    ['a query', () => server.api.get('/health')],
    ['a transaction', () => authority.put('/authority/tickets').send({ items: [] })],
  ])('%s gets 503', async (_description, sendRequest) => {
    databaseProxy.startSilence();

    expect(await sendRequest()).toMatchObject(UNAVAILABLE);
  });

  it('the metrics say so', async () => {
    databaseProxy.startSilence();

    expect((await authority.get('/authority/metrics')).text).toContain('\nluban_database_up 0\n');
  });

  it('SIGTERM ends the process before a stuck query times out', async () => {
    const stuckServer = await startServerProcess({ DATABASE_URL: databaseProxy.url, DATABASE_TIMEOUT_MS: 600_000 });
    const interception = Promise.withResolvers();
    databaseProxy.interceptOnce('select 1', interception.resolve);
    const requestFailure = stuckServer.api.get('/health').catch((error) => error);
    await interception.promise;
    databaseProxy.startSilence();

    const exitCode = await stuckServer.terminate();

    expect(exitCode).toBe(1);
    expect((await requestFailure).code).toBe('ECONNRESET');
  });
});

describe('after a failover that leaves the old connections silent', () => {
  it('every request succeeds again without a restart', async () => {
    databaseProxy.startSilence();
    expect(await getHealthStatuses()).toEqual([503]);

    databaseProxy.clearFaults();

    await waitUntilHealthy();
  });

  it('a socket learns of the message that it missed', async () => {
    const { token, userRef } = await createMemberClient();
    const { socket, payloads } = connectSocket(`${server.url}/members`, { token });
    await once(socket, 'unreadCount');
    databaseProxy.startSilence();
    await insertMessage({ ownerRef: userRef });

    databaseProxy.clearFaults();

    await expect.poll(() => payloads.at(-1), POLL_OPTIONS).toBe(1);
  });

  it('a booking whose commit was lost frees its seat', async () => {
    const slot = await insertSlot({ capacity: 1 });
    databaseProxy.interceptOnce('commit', silenceConnection);
    await postAppointment(server.createAgent(await createGuestClient()), slot).expect(503);

    await postAppointment(await createGuestClient(), slot).expect(201);

    expect(await getSeatsLeft(slot)).toBe(0);
  });
});
