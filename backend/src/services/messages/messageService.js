import { and, count, desc, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { createBatchLoader, isInBatch } from '../../db/batchLoader.js';
import { messages } from '../../db/schema/index.js';
import { createNotFoundError } from '../../utils/apiError.js';
import { createPage, decodeCursor, PAGE_SIZE } from '../../utils/pagination.js';
import { buildMessageEvent, CURRENT_EVENT_START } from './messageEvent.js';
import { renderMessage } from './renderMessage.js';

const MESSAGE_COLUMNS = { ...getTableColumns(messages), currentEventStart: CURRENT_EVENT_START };

function toApiMessage({ ownerRef, currentEventStart, ...message }) {
  const event = currentEventStart && buildMessageEvent({ ownerRef, ...message }, currentEventStart);
  return { ...renderMessage(message), event };
}

export function createMessageService({ database }) {
  const { ownerRef } = messages;
  const isOwned = eq(ownerRef, sql.placeholder('userRef'));
  const isOwnedWithId = and(isOwned, eq(messages.id, sql.placeholder('id')));
  const isOwnedAndUnread = and(isOwned, not(messages.read));
  const isAfterCursor = sql`(${messages.receivedAt}, ${messages.id})
    < (${sql.placeholder('cursorTimestamp')}, ${sql.placeholder('cursorKey')})`;

  const selectMessages = (condition) => database.select(MESSAGE_COLUMNS).from(messages).where(condition);
  const selectMessage = selectMessages(isOwnedWithId).prepare('select_message');
  const selectPage = selectMessages(and(isOwned, isAfterCursor))
    .orderBy(desc(messages.receivedAt), desc(messages.id))
    .limit(PAGE_SIZE + 1)
    .prepare('select_messages');
  const selectUnreadCounts = database
    .select({ ownerRef, unreadCount: count() })
    .from(messages)
    .where(and(isInBatch(ownerRef), not(messages.read)))
    .groupBy(ownerRef)
    .prepare('select_unread_message_counts');
  const unreadCountLoader = createBatchLoader(selectUnreadCounts, 'ownerRef');
  const messageLoader = createBatchLoader(
    selectMessages(isInBatch(messages.id)).prepare('select_messages_by_id'),
    'id',
  );

  async function getMessage(userRef, id) {
    const [message] = await selectMessage.execute({ userRef, id });
    if (!message) {
      throw createNotFoundError('message', id);
    }
    return toApiMessage(message);
  }

  return {
    getMessage,

    /** Does not check the owner: `id` must come from the database, never from a client. */
    async loadMessage(id) {
      return toApiMessage(await messageLoader.loadRow(id));
    },

    async listMessages(userRef, { cursor }) {
      const rows = await selectPage.execute({ userRef, ...decodeCursor(cursor) });
      return createPage(rows.map(toApiMessage), (message) => [message.receivedAt, message.id]);
    },

    async countUnreadMessages(userRef) {
      return (await unreadCountLoader.loadRow(userRef))?.unreadCount ?? 0;
    },

    async updateMessage(userRef, id, changes) {
      await database.update(messages).set(changes).where(isOwnedWithId).execute({ userRef, id });
      return getMessage(userRef, id);
    },

    async markAllMessagesRead(userRef) {
      await database.update(messages).set({ read: true }).where(isOwnedAndUnread).execute({ userRef });
    },
  };
}
