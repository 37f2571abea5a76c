import { sql } from 'drizzle-orm';
import { ticketRequests } from '../../db/schema/index.js';
import { createDecisionMessages } from '../../services/tickets/decisionMessages.js';
import { parsePastTimestamp } from '../dateFields.js';
import { createEnumParser, defineOptional, defineRequired, parseLongText } from '../fields.js';
import { parseUuid } from './sharedFields.js';

const parseStatus = createEnumParser({
  in_review: ['審查中', '處理中', '已受理'],
  accepted: ['核准', '同意', '成立'],
  rejected: ['駁回', '不同意', '不成立'],
});

const WITHDRAWN_REQUEST_CHECK = {
  columnNames: ['id'],
  query: sql`
    select source_position from incoming join ticket_requests stored using (id) where stored.status = 'withdrawn'`,
  describe: () => 'the member has withdrawn the request',
};

/** The input's `decidedAt` is the time of its status. Without it, a status starts at its first import. */
async function deriveStatusTimes(transaction, { clock }) {
  const providedTime = sql`case when 'decidedAt' = any(provided_columns) then incoming.decided_at end`;
  await transaction.execute(sql`
    update incoming set
      review_started_at = case
        when incoming.status = 'in_review' then coalesce(stored.review_started_at, ${providedTime}, ${clock.now()})
        else stored.review_started_at
      end,
      decided_at = case
        when incoming.status = 'in_review' then null
        when incoming.status = stored.status then coalesce(${providedTime}, stored.decided_at)
        else coalesce(${providedTime}, ${clock.now()})
      end
    from ticket_requests stored
    where stored.id = incoming.id`);
}

/** A reply belongs to its status: a note from the review must not become the reason for a rejection. */
async function clearEarlierReplies(transaction) {
  await transaction.execute(sql`
    update incoming set
      reply = case when 'reply' = any(provided_columns) then incoming.reply end,
      reply_en = case when 'replyEn' = any(provided_columns) then incoming.reply_en end
    from ticket_requests stored
    where stored.id = incoming.id and stored.status <> incoming.status`);
}

/** @type {import('./index.js').RecordType} */
export const requestDecisionRecordType = {
  name: 'request-decisions',
  table: ticketRequests,
  key: ['id'],
  fields: {
    requestId: defineRequired(parseUuid, ['申請編號']),
    status: defineRequired(parseStatus, ['狀態', '處理結果']),
    reply: defineOptional(parseLongText, ['回覆', '回覆內容']),
    replyEn: defineOptional(parseLongText, ['英文回覆']),
    decidedAt: defineOptional(parsePastTimestamp, ['決定日期', '處理日期']),
  },
  derivedColumns: { id: 'requestId', reviewStartedAt: 'decidedAt' },
  transform: (record) => ({ ...record, id: record.requestId }),
  isUpdateOnly: true,
  checks: [WITHDRAWN_REQUEST_CHECK],
  async beforeWrite(transaction, context) {
    await deriveStatusTimes(transaction, context);
    await clearEarlierReplies(transaction);
  },
  // The member can withdraw between the checks and the write, and an old file must not reopen a decided case.
  updateCondition: sql`stored.status <> 'withdrawn' and (stored.decided_at is null or incoming.status <> 'in_review')`,
  afterWrite: createDecisionMessages,
};
