import { expect, it } from 'vitest';
import { insertTicket } from '../support/bills.js';
import { createGuestClient, createMemberClient, signInAsMember } from '../support/clients.js';
import { clock } from '../support/clock.js';
import { insertMessage } from '../support/members.js';
import { startTestSocketServer } from '../support/sockets.js';

const POLL_OPTIONS = { timeout: 15_000 };

/** `payloads` starts after the connection's `unreadCount` event. */
async function connectMember(server) {
  const client = await createMemberClient();
  const connection = server.connectSocket('/members', { token: client.token });
  await expect.poll(() => connection.payloads.shift(), POLL_OPTIONS).toBe(0);
  return { client, ...connection };
}

it('sends the unread count on connection', async () => {
  const { userRef, token } = await createMemberClient();
  await insertMessage({ ownerRef: userRef });

  const { payloads } = (await startTestSocketServer()).connectSocket('/members', { token });

  await expect.poll(() => payloads, POLL_OPTIONS).toEqual([1]);
});

it('sends the message about an imported ticket', async () => {
  const { client, payloads } = await connectMember(await startTestSocketServer());

  await insertTicket({ ownerRef: client.userRef });

  await expect.poll(() => payloads, POLL_OPTIONS).toMatchObject([{ titleEn: 'You have a new ticket' }]);
});

it('sends a corrected message again', async () => {
  const { client, payloads } = await connectMember(await startTestSocketServer());
  const message = await insertMessage({ ownerRef: client.userRef });

  await insertMessage({ ...message, body: '更正' });

  await expect.poll(() => payloads, POLL_OPTIONS).toMatchObject([{ id: message.id }, { body: '更正' }]);
});

it("does not send another member's message", async () => {
  const server = await startTestSocketServer();
  const { client, payloads } = await connectMember(server);
  const otherMember = await connectMember(server);
  await insertMessage({ ownerRef: otherMember.client.userRef });
  await expect.poll(() => otherMember.payloads, POLL_OPTIONS).toHaveLength(1);

  const { id } = await insertMessage({ ownerRef: client.userRef });

  await expect.poll(() => payloads, POLL_OPTIONS).toMatchObject([{ id }]);
});

it.each([
  ['sign-out', (client) => client.delete('/session')],
  ['the idle timeout', () => clock.advanceTime({ minutes: 30 })],
])('sends nothing after %s, while the member is signed in elsewhere', async (_cause, endSession) => {
  const { client, socket, payloads } = await connectMember(await startTestSocketServer());
  await endSession(client);
  await signInAsMember(client.person);

  await insertMessage({ ownerRef: client.userRef });

  await expect.poll(() => socket.connected, POLL_OPTIONS).toBe(false);
  expect(payloads).toEqual([]);
});

it.each([
  ['no token', () => undefined],
  ['an unknown token', () => 'unknown'],
  ["a guest's token", async () => (await createGuestClient()).token],
])('refuses %s', async (_description, getToken) => {
  const server = await startTestSocketServer();

  const { errors } = server.connectSocket('/members', { token: await getToken() });

  await expect.poll(() => errors, POLL_OPTIONS).toEqual(['auth matches no room of /members']);
});
