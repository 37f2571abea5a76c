import { sql } from 'drizzle-orm';
import { messages } from '../../db/schema/index.js';
import { buildNotificationQuery } from '../../services/messages/insertMessages.js';
import { areColumnsDistinct } from '../columnSql.js';
import { parseTimestamp } from '../dateFields.js';
import { defineOptional, defineRequired, parseKey, parseLongText, parseText } from '../fields.js';
import { ID_ALIASES, OWNER_FIELDS } from './sharedFields.js';

const CONTENT_COLUMN_NAMES = ['title', 'titleEn', 'body', 'bodyEn', 'eventStart'];

// The stored row has the first recipient's flags, so another recipient would never see it as unread.
const RECIPIENT_CHECK = {
  columnNames: ['ownerRef'],
  query: sql`
    select source_position from incoming join messages stored using (id) where stored.owner_ref <> incoming.owner_ref`,
  describe: () => 'cannot change; send another recipient a message with a new id',
};

/** A corrected message arrives again: unread, at the top of the inbox, and with a new marker for remembered phones. */
async function redeliverCorrectedMessages(transaction, { clock, options: { notify = true } }) {
  if (notify) {
    await transaction.execute(sql`
      with corrected as (
        update messages stored set read = false, received_at = now()
        from incoming
        where stored.id = incoming.id and ${areColumnsDistinct(CONTENT_COLUMN_NAMES, 'stored', 'incoming')}
        returning stored.id, stored.owner_ref
      )
      ${buildNotificationQuery(sql`corrected`, clock.now())}`);
  }
}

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
    id: defineRequired(parseKey, [...ID_ALIASES, '訊息編號']),
    ...OWNER_FIELDS,
    title: defineRequired(parseText, ['標題', '主旨']),
    titleEn: defineOptional(parseText, ['英文標題']),
    body: defineRequired(parseLongText, ['內容', '內文']),
    bodyEn: defineOptional(parseLongText, ['英文內容']),
    eventStart: defineOptional(parseTimestamp, ['活動時間', '開始時間']),
  },
  checks: [RECIPIENT_CHECK],
  beforeWrite: redeliverCorrectedMessages,
  afterWrite: notifyRecipients,
};
