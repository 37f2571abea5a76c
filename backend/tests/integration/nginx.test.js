import { once } from 'node:events';
import { Agent } from 'node:https';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { bookSlot, insertSlot } from '../support/appointments.js';
import { insertTicket } from '../support/bills.js';
import { createGuestClient, createMemberClient, signInAsGuest } from '../support/clients.js';
import { waitForListeners } from '../support/connections.js';
import { insertMessage } from '../support/members.js';
import { AUTHORITY_ADDRESS, startNginx } from '../support/nginx.js';
import { insertOffice } from '../support/offices.js';
import { buildPerson, insertPerson } from '../support/people.js';
import { POLL_OPTIONS, startSharedServerProcess } from '../support/servers.js';
import { connectSocket } from '../support/sockets.js';
import { config } from '../support/testApp.js';

const servers = await Promise.all([startSharedServerProcess(), startSharedServerProcess()]);
const nginx = await startNginx(servers.map(({ url }) => url));

function createProxyClient({ localAddress, token = '' } = {}) {
  const httpsAgent = new Agent({ ca: nginx.certificate, localAddress });
  return supertest
    .agent(nginx.url)
    .use((request) => request.agent(httpsAgent))
    .auth(token, { type: 'bearer' });
}

const proxy = createProxyClient();

describe('the documented nginx configuration', () => {
  it('sends requests to both processes', async () => {
    await Promise.all(Array.from({ length: 4 }, () => proxy.get('/health').expect(200)));

    for (const server of servers) {
      await expect.poll(server.getOutput, POLL_OPTIONS).toContain('"route":"/health"');
    }
  });

  it('delivers a push over a WebSocket', async () => {
    const { token, userRef } = await createMemberClient();
    await waitForListeners(servers.length);
    const { socket, payloads } = connectSocket(`${nginx.url}/members`, { token }, { ca: nginx.certificate });
    await once(socket, 'unreadCount');

    const { id } = await insertMessage({ ownerRef: userRef });

    await expect.poll(() => payloads.at(-1), POLL_OPTIONS).toMatchObject({ id });
  });

  it.each([
    [AUTHORITY_ADDRESS, '/authority/metrics', 200],
    ['127.0.0.2', '/authority/metrics', 403],
    ['127.0.0.2', '/Authority/payments', 403],
  ])('responds to %s at %s with %i', async (localAddress, path, expectedStatus) => {
    const response = await createProxyClient({ localAddress, token: config.authorityApiKey }).get(path);

    expect(response.status).toBe(expectedStatus);
  });

  it('logs no URL', async () => {
    await proxy.get('/coaches/KAA-1234').expect(404);

    await expect.poll(nginx.readAccessLog, POLL_OPTIONS).toContain('GET 404');
    expect(nginx.readAccessLog()).not.toContain('KAA-1234');
  });
});

describe('after 100 failed sign-ins from 127.0.0.2', () => {
  it.each([
    ['127.0.0.3', {}, 201],
    ['127.0.0.2', {}, 429],
    ['127.0.0.2', { 'X-Forwarded-For': '192.0.2.1' }, 429],
  ])('a sign-in from %s with the headers %j gets %i', async (localAddress, headers, expectedStatus) => {
    const failingClient = createProxyClient({ localAddress: '127.0.0.2' });
    await Promise.all(Array.from({ length: 100 }, () => signInAsGuest(buildPerson(), failingClient).expect(401)));

    const response = await signInAsGuest(await insertPerson(), createProxyClient({ localAddress })).set(headers);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('the cache', () => {
  it.each(['/offices', '/questions?class=car&locale=zh'])('serves a repeated GET %s', async (url) => {
    await insertOffice();
    const firstResponse = await proxy.get(url).expect(200);

    const response = await createProxyClient(await createGuestClient()).get(url);

    expect(response).toMatchObject({ headers: { 'x-cache-status': 'HIT' }, text: firstResponse.text });
  });

  it('sends no gzip to a client that does not accept it', async () => {
    const url = '/questions?class=car&locale=en';
    await proxy.get(url).expect('Content-Encoding', 'gzip');

    const response = await proxy.get(url).set('Accept-Encoding', 'identity');

    expect(response.get('Content-Encoding')).toBeUndefined();
  });

  it('does not hold seat counts', async () => {
    const slot = await insertSlot({ capacity: 3 });
    const listSlots = () => proxy.get('/slots').query({ type: slot.type, officeId: slot.officeId });
    await listSlots();
    await bookSlot(await createGuestClient(), slot);

    expect((await listSlots()).body.items).toMatchObject([{ seatsLeft: 2 }]);
  });

  it("does not give one person another's tickets", async () => {
    const owner = await createGuestClient();
    await insertTicket({ ownerRef: owner.userRef });
    await createProxyClient(owner).get('/tickets').expect(200);

    const response = await createProxyClient(await createGuestClient()).get('/tickets');

    expect(response.body.items).toEqual([]);
  });
});
