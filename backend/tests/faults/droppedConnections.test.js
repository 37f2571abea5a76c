import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { payments, people } from '../../src/db/schema/index.js';
import { getSeatsLeft, insertSlot, postAppointment } from '../support/appointments.js';
import { getTicket } from '../support/bills.js';
import { createGuestClient, createMemberClient } from '../support/clients.js';
import { clock } from '../support/clock.js';
import { waitForListeners } from '../support/connections.js';
import { insertMessage } from '../support/members.js';
import {
  createPayment,
  getPayment,
  setUpOpenPayment,
  setUpUnpaidTicket,
  updateGatewayOrder,
} from '../support/payments.js';
import { buildPerson } from '../support/people.js';
import { POLL_OPTIONS, startSharedServerProcess } from '../support/servers.js';
import { connectSocket } from '../support/sockets.js';
import { dropRequest, dropResponse, startTcpProxy } from '../support/tcpProxy.js';
import { config, database } from '../support/testApp.js';

const databaseProxy = await startTcpProxy(config.databaseUrl);
const server = await startSharedServerProcess({ DATABASE_URL: databaseProxy.url });

describe('a database connection that drops', () => {
  it.each(['insert into "payment_items"', 'commit'])('at %s stores no part of a payment', async (sqlText) => {
    const { client, ticket } = await setUpUnpaidTicket();
    databaseProxy.interceptOnce(sqlText, dropRequest);
    await createPayment(server.createAgent(client), [ticket]).expect(503);

    await createPayment(server.createAgent(client), [ticket]).expect(201);

    expect(await database.$count(payments)).toBe(1);
  });

  it('after the commit of a payment makes the retry resume that payment', async () => {
    const { client, ticket } = await setUpUnpaidTicket();
    const agent = server.createAgent(client);
    databaseProxy.interceptOnce('commit', dropResponse);
    await createPayment(agent, [ticket]).expect(503);

    const retryResponse = await createPayment(agent, [ticket]);

    const { paymentId } = await getTicket(agent, ticket);
    expect(retryResponse.body.code).toBe('payment_in_progress');
    expect((await getPayment(agent, { id: paymentId })).paymentUrl).toContain(paymentId);
  });

  it('after the commit of a booking makes the retry take no second seat', async () => {
    const agent = server.createAgent(await createGuestClient());
    const slot = await insertSlot({ capacity: 3 });
    databaseProxy.interceptOnce('commit', dropResponse);
    await postAppointment(agent, slot).expect(503);

    await postAppointment(agent, slot).expect(201);

    expect(await getSeatsLeft(slot)).toBe(2);
  });

  it.each(['copy incoming', '王小明', 'insert into "people"'])('at %s stores no part of an import', async (text) => {
    const authority = server.createAgent({ token: config.authorityApiKey });
    const batch = { items: [buildPerson({ name: '王小明' })] };
    databaseProxy.interceptOnce(text, dropRequest);

    await authority.put('/authority/people').send(batch).expect(503);

    expect(await database.$count(people)).toBe(0);
    await authority.put('/authority/people').send(batch).expect(200);
  });

  it('at the start of a transaction frees its slot in the pool', async () => {
    const { client, ticket } = await setUpUnpaidTicket();
    const poolSize = database.$client.options.max;
    for (let dropCount = 0; dropCount < poolSize; dropCount += 1) {
      databaseProxy.interceptOnce('begin', dropRequest);
      await createPayment(server.createAgent(client), [ticket]).expect(503);
    }

    expect((await createPayment(server.createAgent(client), [ticket])).status).toBe(201);
  });
});

describe('after a database outage', () => {
  it('the job settles a payment that succeeded meanwhile', async () => {
    const { client, ticket, payment } = await setUpOpenPayment();
    databaseProxy.startOutage();
    await updateGatewayOrder(payment, { status: 'succeeded', receiptNo: 'R001' });
    clock.advanceTime({ minutes: 10 });
    await server.runJob('reconciliation');
    databaseProxy.clearFaults();

    await server.runJob('reconciliation');

    expect((await getTicket(server.createAgent(client), ticket)).status).toBe('paid');
  });

  it('a socket reconnects and receives messages again', async () => {
    const { token, userRef } = await createMemberClient();
    await waitForListeners(1);
    const { socket, payloads } = connectSocket(`${server.url}/members`, { token });
    await once(socket, 'unreadCount');
    const reconnection = once(socket, 'unreadCount');
    databaseProxy.startOutage();
    await server.api.get('/health').expect(503);
    databaseProxy.clearFaults();
    await reconnection;

    const { id } = await insertMessage({ ownerRef: userRef });

    await expect.poll(() => payloads.at(-1), POLL_OPTIONS).toMatchObject({ id });
  });
});
