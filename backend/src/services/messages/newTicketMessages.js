import { sql } from 'drizzle-orm';
import { getTaipeiDate } from '../../utils/time.js';
import { advanceTicketMarkers } from '../devices/markers.js';
import { getEventStart, insertMessages } from './insertMessages.js';

// A ticket that is reassigned to the real driver is new to that driver.
const NEW_TICKETS_BY_OWNER = sql`(
  select owner_ref, count(*) as ticket_count, sum(amount) as amount, min(due_date) as due_date,
    min(ticket_no) as ticket_no, min(offence) as offence, min(offence_en) as offence_en
  from incoming
  where paid_at is null and voided_at is null
    and (is_new or owner_ref <> (select owner_ref from tickets where ticket_no = incoming.ticket_no))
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

/**
 * Runs before a ticket import writes. For all of a person's new, unsettled tickets, a member gets one message and each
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
    key: [BATCH.ticketNo, BATCH.ticketCount],
    params: BATCH,
    eventStart: sql`case when ${BATCH.dueDate} >= ${getTaipeiDate(now)} then ${getEventStart(BATCH.dueDate)} end`,
    screen: 'Tickets',
  };
  await insertMessages(transaction, rule, now);
  await advanceTicketMarkers(transaction, NEW_TICKETS_BY_OWNER);
}
