import { expect, it } from 'vitest';
import { createMemberClient } from '../support/clients.js';
import { buildMessage, insertMessage, listMessages } from '../support/members.js';
import { putRecords, storeRecords } from '../support/records.js';

const getUnreadCount = async (client) => (await client.get('/summary')).body.unreadCount;

async function setUpMessage() {
  const client = await createMemberClient();
  return { client, message: await insertMessage({ ownerRef: client.userRef }) };
}

it('pages the inbox, latest first', async () => {
  const client = await createMemberClient();
  const messages = Array.from({ length: 25 }, () => buildMessage({ ownerRef: client.userRef }));
  await storeRecords('messages', messages);

  const { body: firstPage } = await client.get('/messages');
  const { body: secondPage } = await client.get('/messages').query({ cursor: firstPage.nextCursor });

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(ids).toEqual(messages.map(({ id }) => id).reverse());
});

it('counts only the unread messages', async () => {
  const { client, message } = await setUpMessage();
  await insertMessage({ ownerRef: client.userRef });

  await client.patch(`/messages/${message.id}`).send({ read: true });

  expect(await getUnreadCount(client)).toBe(1);
});

it('sets addedToCalendar without changing read', async () => {
  const { client, message } = await setUpMessage();

  const { body } = await client.patch(`/messages/${message.id}`).send({ addedToCalendar: true });

  expect(body).toMatchObject({ addedToCalendar: true, read: false });
});

it("marks only the member's own messages as read", async () => {
  const { client } = await setUpMessage();
  const { client: otherClient } = await setUpMessage();

  await client.post('/messages/read-all').expect(204);

  expect([await getUnreadCount(client), await getUnreadCount(otherClient)]).toEqual([0, 1]);
});

it("does not return another member's message", async () => {
  const { message } = await setUpMessage();
  const otherClient = await createMemberClient();

  expect((await otherClient.get(`/messages/${message.id}`)).status).toBe(404);
  expect(await listMessages(otherClient)).toEqual([]);
});

it("does not flag another member's message", async () => {
  const { client, message } = await setUpMessage();
  const otherClient = await createMemberClient();

  await otherClient.patch(`/messages/${message.id}`).send({ read: true }).expect(404);

  expect(await getUnreadCount(client)).toBe(1);
});

it.each([
  [false, { body: '更正' }],
  [false, { eventStart: '2026-07-27 14:00' }],
  [true, {}],
])('has read: %s after a read message is imported again with %j', async (expectedRead, changes) => {
  const { client, message } = await setUpMessage();
  await client.patch(`/messages/${message.id}`).send({ read: true });

  await insertMessage({ ...message, ...changes });

  expect(await listMessages(client)).toMatchObject([{ read: expectedRead }]);
});

it('lists a corrected message first', async () => {
  const { client, message } = await setUpMessage();
  const laterMessage = await insertMessage({ ownerRef: client.userRef });

  await insertMessage({ ...message, body: '更正' });

  expect(await listMessages(client)).toMatchObject([{ body: '更正' }, { id: laterMessage.id }]);
});

it("rejects an import that changes a message's recipient", async () => {
  const { message } = await setUpMessage();
  const { userRef } = await createMemberClient();

  const response = await putRecords('messages', [{ ...message, ownerRef: userRef }]);

  expect(response.body.message).toMatch(/ownerRef: cannot change/);
});
