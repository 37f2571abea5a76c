import { once } from 'node:events';
import express from 'express';
import supertest from 'supertest';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createFakeEvidenceServer } from '../../dev/fakeEvidenceServer.js';
import { createEvidenceGateway } from '../../src/gateways/evidenceGateway.js';
import { insertTicket } from '../support/bills.js';
import { createGuestClient } from '../support/clients.js';
import { createImage } from '../support/images.js';
import { config, createTestApp, database } from '../support/testApp.js';

const OVERSIZED_CONTENT = Buffer.alloc(10 * 1024 * 1024 + 1);

let owner;
let ticket;

beforeEach(async () => {
  owner = await createGuestClient();
  ticket = await insertTicket({ ticketNo: 'A/1 甲', ownerRef: owner.userRef, photoCount: 2 });
});

const getTicketPath = () => `/tickets/${encodeURIComponent(ticket.ticketNo)}`;

const createClient = (evidenceGateway, { token } = owner) =>
  supertest.agent(createTestApp({ evidenceGateway })).auth(token, { type: 'bearer' });

/** Requests a photo from an app whose evidence server is the Express `handler`. */
async function requestPhoto(handler, { index = 0, client, ...gatewayOptions } = {}) {
  const server = express().use(handler).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const evidenceGateway = createEvidenceGateway({ ...config.evidence, url, ...gatewayOptions });
  return createClient(evidenceGateway, client).get(`${getTicketPath()}/photos/${index}`);
}

it('streams the same path from the evidence server, with its API key', async () => {
  const content = await createImage().png().toBuffer();
  const handler = vi.fn((request, response) => response.type('png').send(content));

  const response = await requestPhoto(handler, { index: 1 });

  expect(response).toMatchObject({ type: 'image/png', body: content, headers: { 'cache-control': 'no-store' } });
  const [{ url, headers }] = handler.mock.lastCall;
  expect([url, headers.authorization]).toEqual([`${getTicketPath()}/photos/1`, `Bearer ${config.evidence.apiKey}`]);
});

it('gets a JPEG from the dev stand-in', async () => {
  const response = await requestPhoto(createFakeEvidenceServer({ database, config }));

  expect(response).toMatchObject({ status: 200, type: 'image/jpeg' });
});

it.each([
  ['another person', async () => ({ client: await createGuestClient() })],
  ['an index at photoCount', () => ({ index: 2 })],
])('returns 404 for %s, without a request to the evidence server', async (_case, getOptions) => {
  const handler = vi.fn();

  const response = await requestPhoto(handler, await getOptions());

  expect([response.status, handler.mock.calls.length]).toEqual([404, 0]);
});

it.each([
  ['has no such photo', (request, response) => response.sendStatus(404), 404],
  ['refuses the key', (request, response) => response.sendStatus(401), 502],
  ['redirects', (request, response) => response.redirect('/elsewhere'), 502],
  ['sends an SVG', (request, response) => response.type('svg').send('<svg/>'), 502],
  ['announces over 10 MB', (request, response) => response.type('jpeg').send(OVERSIZED_CONTENT), 502],
])('answers for an evidence server that %s', async (_case, handler, expectedStatus) => {
  expect((await requestPhoto(handler)).status).toBe(expectedStatus);
});

it('returns 502 when the evidence server does not respond', async () => {
  const response = await requestPhoto(() => {}, { responseTimeoutMs: 50 });

  expect(response).toMatchObject({ status: 502, body: { code: 'evidence_unavailable' } });
});

it.each([
  ['exceeds 10 MB', OVERSIZED_CONTENT, {}],
  ['stalls', Buffer.alloc(10), { transferTimeoutMs: 500 }],
])('aborts a transfer that %s', async (_case, content, options) => {
  const handler = (request, response) => response.type('jpeg').write(content);

  await expect(requestPhoto(handler, options)).rejects.toThrow(/aborted|socket hang up|ECONNRESET/);
});

it('offers no photos without EVIDENCE_URL', async () => {
  const client = createClient(undefined);

  expect((await client.get(getTicketPath())).body.canViewPhotos).toBe(false);
  expect((await client.get(`${getTicketPath()}/photos/0`)).status).toBe(404);
});
