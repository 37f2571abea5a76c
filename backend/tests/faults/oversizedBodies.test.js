import { describe, expect, it } from 'vitest';
import { buildMessage } from '../support/members.js';
import { insertPerson } from '../support/people.js';
import { startSharedServerProcess } from '../support/servers.js';
import { config } from '../support/testApp.js';

const server = await startSharedServerProcess({ NODE_OPTIONS: '--max-old-space-size=256' });
const authority = server.createAgent({ token: config.authorityApiKey });

const nestArrays = (depth) => '['.repeat(depth) + ']'.repeat(depth);

describe('under a heap of 256 MB', () => {
  it.each([
    ['10 MB of nesting', nestArrays(5_000_000), 400, '16 levels'],
    ['50,000 levels', nestArrays(50_000), 400, '16 levels'],
    ['10 MB of empty objects', `[${'{},'.repeat(3_300_000)}{}]`, 413, '100000 values'],
  ])('the feed refuses %s and names the limit', async (_description, value, expectedStatus, expectedLimit) => {
    const response = await authority.put('/authority/messages').type('json').send(`{"items":[{"id":${value}}]}`);

    expect(response).toMatchObject({
      status: expectedStatus,
      body: { message: expect.stringContaining(expectedLimit) },
    });
  });

  it('the feed accepts brackets and quotes inside a text', async () => {
    const { userRef } = await insertPerson();
    const items = [buildMessage({ ownerRef: userRef, title: 'C:\\', body: `"${'['.repeat(100)}` })];

    expect((await authority.put('/authority/messages').send({ items })).status).toBe(200);
  });

  it('another route refuses 50,000 levels', async () => {
    expect((await server.api.post('/session').type('json').send(nestArrays(50_000))).status).toBe(400);
  });
});
