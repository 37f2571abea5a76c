import { once } from 'node:events';
import express from 'express';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createFaultInjector } from '../dev/faultInjector.js';
import { requireLocalClient } from '../dev/localAccess.js';
import { seedDatabase } from '../dev/seed/index.js';
import { startDevServer } from '../dev/startDevServer.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/testLogins.js';
import { tickets } from '../src/db/schema/index.js';
import { getTicket } from './support/bills.js';
import { signInAsMember } from './support/clients.js';
import { setUpOpenPayment, updateGatewayOrder } from './support/payments.js';
import { runScript, startScript } from './support/processes.js';
import { api, config, database } from './support/testApp.js';

describe('the fake payment page', () => {
  it.each([
    ['succeeded', 'paid'],
    ['cancelled', 'unpaid'],
    ['failed', 'unpaid'],
  ])('reports the outcome %s and returns to the app', async (outcome, expectedStatus) => {
    const { client, ticket, payment } = await setUpOpenPayment();

    const response = await api.post(new URL(payment.paymentUrl).pathname).type('form').send({ outcome });

    expect(response).toMatchObject({ status: 303, headers: { location: 'luban://payment' } });
    expect((await getTicket(client, ticket)).status).toBe(expectedStatus);
  });

  it("escapes the order's description", async () => {
    const { payment } = await setUpOpenPayment();
    await updateGatewayOrder(payment, { description: '<b>Fines</b>' });

    const response = await api.get(new URL(payment.paymentUrl).pathname);

    expect(response.text).toContain('&lt;b&gt;Fines&lt;/b&gt;');
  });
});

describe('the fault injector', () => {
  const createClient = () => supertest(express().use(createFaultInjector(), (request, response) => response.end()));

  it.each([
    [{ mode: 'fail' }, 500],
    [{ mode: 'refuse' }, 401],
    [{ mode: 'delay', delayMs: 1 }, 200],
    [{ mode: 'fail', path: '/summary' }, 200],
    [{ mode: 'fail', path: '/tickets', token: 'own-token' }, 500],
    [{ mode: 'fail', token: 'other-token' }, 200],
  ])('with %o, responds to GET /tickets with %i', async (fault, expectedStatus) => {
    const client = createClient();
    await client.put('/dev/faults').send(fault).expect(204);

    const response = await client.get('/tickets').auth('own-token', { type: 'bearer' });

    expect(response.status).toBe(expectedStatus);
  });

  it('removes a fault with the mode none', async () => {
    const client = createClient();
    await client.put('/dev/faults').send({ mode: 'fail' });

    await client.put('/dev/faults').send({ mode: 'none' });

    expect((await client.get('/tickets')).status).toBe(200);
  });
});

describe('the seed', () => {
  it('does not overwrite its records at a restart', async () => {
    await seedDatabase(config.databaseUrl);
    await database.update(tickets).set({ amount: 1 });

    await seedDatabase(config.databaseUrl);

    expect(await database.selectDistinct({ amount: tickets.amount }).from(tickets)).toEqual([{ amount: 1 }]);
  });
});

describe('requireLocalClient', () => {
  function createClient(remoteAddress) {
    function setRemoteAddress(request, response, next) {
      Object.defineProperty(request.socket, 'remoteAddress', { value: remoteAddress });
      next();
    }
    return supertest(express().use(setRemoteAddress, requireLocalClient, (request, response) => response.end()));
  }

  it.each([
    ['::1', 200],
    ['::ffff:127.0.0.1', 200],
    ['::ffff:192.168.1.20', 403],
  ])('responds to %s with %i, whatever X-Forwarded-For says', async (remoteAddress, expectedStatus) => {
    const response = await createClient(remoteAddress).get('/').set('X-Forwarded-For', '127.0.0.1');

    expect(response.status).toBe(expectedStatus);
  });
});

describe('the dev server', () => {
  async function startServerAndCreateClient() {
    const server = await startDevServer({ databaseUrl: config.databaseUrl, host: '127.0.0.1', port: 0 });
    onTestFinished(server.stop);
    return supertest(server.config.publicUrl);
  }

  it.each([
    ['get', '/Authority/payments'],
    ['put', '/authority/tickets'],
    ['put', '/dev/faults'],
  ])('serves %s %s only to a local client', async (method, path) => {
    const client = await startServerAndCreateClient();

    expect((await client[method](path).set('Origin', 'https://example.com')).status).toBe(403);
  });

  it('exposes the headers that the app reads to the browser preview', async () => {
    const client = await startServerAndCreateClient();

    const response = await client.get('/health').set('Origin', 'http://localhost:8081');

    expect(response.headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'Session-Expires-In,Retry-After,Json-Length',
    });
  });
});

describe('the dev entry', () => {
  it('says in one line what to set if PostgreSQL rejects the connection', async () => {
    const databaseUrl = Object.assign(new URL(config.databaseUrl), { username: 'luban_unknown_role' }).href;

    const result = await runScript('dev/index.js', { environment: { DATABASE_URL: databaseUrl } });

    expect(result).toEqual({ exitCode: 1, output: expect.stringMatching(/^Cannot connect .* set DATABASE_URL=.*\n$/) });
  });
});

describe('the test server', () => {
  it('serves the seed until its parent disconnects', async () => {
    const { child, result } = startScript('dev/testServer.js', {
      args: ['--seed'],
      environment: { DATABASE_URL: config.databaseUrl },
    });
    const [{ apiUrl }] = await once(child, 'message');
    await signInAsMember({ ...TEST_LOGINS.yijun, password: TEST_PASSWORD }, supertest(apiUrl)).expect(201);

    child.disconnect();

    expect(await result).toEqual({ exitCode: 0, output: '' });
  });
});
