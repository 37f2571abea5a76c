import { sql } from 'drizzle-orm';
import { insertMessages } from '../messages/insertMessages.js';

const DECIDED_STATUSES = ['accepted', 'rejected'];

const countOtherDecisions = (status) => sql`(
  select count(*) from messages earlier
  where earlier.owner_ref = request.owner_ref and earlier.params ->> 'requestId' = request.id::text
    and earlier.type <> ${`request_${status}`})`;

/** The `afterWrite` hook of a decision import. A repeated decision sends nothing, and a reversed one a new message. */
export async function createDecisionMessages(transaction, { clock }) {
  for (const status of DECIDED_STATUSES) {
    const rule = {
      type: `request_${status}`,
      source: sql`incoming join ticket_requests request using (id)`,
      condition: sql`request.status = ${status}`,
      ownerRef: sql`request.owner_ref`,
      key: [sql`request.id`, countOtherDecisions(status)],
      params: {
        requestId: sql`request.id`,
        requestType: sql`request.type`,
        caseNo: sql`request.case_no`,
        ticketNo: sql`request.ticket_no`,
      },
      screen: 'TicketRequest',
    };
    await insertMessages(transaction, rule, clock.now());
  }
}
