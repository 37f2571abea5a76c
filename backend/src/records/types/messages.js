import { sql } from 'drizzle-orm';
import { messages } from '../../db/schema/index.js';
import { buildNotificationQuery } from '../../services/messages/insertMessages.js';
import { parseTimestamp } from '../dateFields.js';
import { defineOptional, defineRequired, parseKey, parseLongText, parseText } from '../fields.js';

// The stored row has the first recipient's flags, so another recipient would never see it as unread.
const RECIPIENT_CHECK = {
  columnNames: ['ownerRef'],
  query: sql`
    select source_position from incoming join messages stored using (id) where stored.owner_ref <> incoming.owner_ref`,
  describe: () => 'cannot change; send another recipient a message with a new id',
};

async function notifyRecipients(transaction, { clock, options: { notify = true } }) {
  if (notify) {
    const newMessages = sql`(select id, owner_ref from incoming where is_new) new_message`;
    await transaction.execute(buildNotificationQuery(newMessages, clock.now()));
  }
}

/** @type {import('./index.js').RecordType} */
export const messageRecordType = {
  name: 'messages',
  table: messages,
  key: ['id'],
  fields: {
    id: defineRequired(parseKey),
    ownerRef: defineRequired(parseKey),
    title: defineRequired(parseText),
    titleEn: defineOptional(parseText),
    body: defineRequired(parseLongText),
    bodyEn: defineOptional(parseLongText),
    eventStart: defineOptional(parseTimestamp),
  },
  checks: [RECIPIENT_CHECK],
  afterWrite: notifyRecipients,
};
