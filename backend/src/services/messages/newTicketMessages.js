import { sql } from 'drizzle-orm';
import { getTaipeiDate } from '../../utils/time.js';
import { deriveBillState } from '../bills/billState.js';
import { TICKET } from '../bills/billTypes.js';
import { insertTicketMarkers } from '../devices/markers.js';
import { getEventStart, insertMessages } from './insertMessages.js';

const { ledger, fields } = deriveBillState(TICKET, TICKET.table.ownerRef);

// An inserted ticket has no payment here, so a large import need not compute its ledger.
const NEW_TICKETS = sql`(
  select owner_ref, ticket_no, offence, offence_en, due_date, amount - coalesce(paid_amount, 0) as balance
  from incoming
  where is_new and voided_at is null and case when paid_amount > 0 then paid_amount < amount else paid_at is null end
  union all
  select owner_ref, ticket_no, offence, offence_en, due_date, ${fields.balance}
  from reissued_tickets join tickets using (ticket_no) cross join lateral ${ledger}
  where ${fields.balance} > 0
) new_ticket`;

const NEW_TICKETS_BY_OWNER = sql`(
  select owner_ref, count(*) as ticket_count, sum(balance) as amount, min(due_date) as due_date,
    min(ticket_no) as ticket_no, min(offence) as offence, min(offence_en) as offence_en
  from ${NEW_TICKETS}
  group by owner_ref
) batch`;

const BATCH = {
  ticketCount: sql`batch.ticket_count`,
  amount: sql`batch.amount`,
  dueDate: sql`batch.due_date`,
  ticketNo: sql`batch.ticket_no`,
  offence: sql`batch.offence`,
  offenceEn: sql`batch.offence_en`,
};

/** Runs before a ticket import writes. Lists the tickets that it reassigns or restores, which count as new. */
export async function stageReissuedTickets(transaction) {
  await transaction.execute(sql`
    create temporary table reissued_tickets on commit drop as
    select ticket_no from incoming join tickets stored using (ticket_no)
    where not is_new and incoming.voided_at is null
      and (incoming.owner_ref <> stored.owner_ref or stored.voided_at is not null)`);
  await transaction.execute(sql`analyze reissued_tickets`);
}

/**
 * Runs after a ticket import writes. For all of a person's new, unsettled tickets, a member gets one message and each
 * remembered phone one notification.
 */
export async function createNewTicketMessages(transaction, { clock, options: { notify = true } }) {
  if (!notify) {
    return;
  }
  const now = clock.now();
  const rule = {
    type: 'ticket_new',
    source: NEW_TICKETS_BY_OWNER,
    ownerRef: sql`batch.owner_ref`,
    // One ticket can be new to a person in several imports.
    key: [BATCH.ticketNo, sql`now()`],
    params: BATCH,
    eventStart: sql`case when ${BATCH.dueDate} >= ${getTaipeiDate(now)} then ${getEventStart(BATCH.dueDate)} end`,
    screen: 'Tickets',
  };
  await insertMessages(transaction, rule, now);
  await insertTicketMarkers(transaction, NEW_TICKETS);
}
