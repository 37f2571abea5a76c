import { sql } from 'drizzle-orm';
import { deriveBillState } from '../bills/billState.js';
import { TICKET } from '../bills/billTypes.js';

// A marker is the time at which something arrived. A phone notifies of a marker that is later than the last one it saw.

/**
 * Marks the tickets of owners who have a device, all with one time. Ticket imports run one at a time, so each has a
 * later time than the one before.
 *
 * @param {import('drizzle-orm').SQL} newTickets A FROM item with `owner_ref` and `ticket_no`.
 */
export async function insertTicketMarkers(transaction, newTickets) {
  await transaction.execute(sql`
    insert into ticket_markers (owner_ref, ticket_no, imported_at)
    select owner_ref, ticket_no, statement_timestamp()
    from ${newTickets}
    where owner_ref in (select user_ref from devices)
    on conflict (ticket_no) do update set owner_ref = excluded.owner_ref, imported_at = excluded.imported_at`);
}

/** A FROM item with the latest marker of the person's unsettled tickets. `ticket_no` is null if several have it. */
export function selectLatestTicket(userRef) {
  const { ledger, isSettled } = deriveBillState(TICKET, userRef);
  return sql`(
    select marker.imported_at, case when count(*) = 1 then min(ticket_no) end as ticket_no
    from ticket_markers marker join tickets using (ticket_no) cross join lateral ${ledger}
    where marker.owner_ref = ${userRef} and not ${isSettled}
    group by marker.imported_at order by marker.imported_at desc limit 1
  ) latest_ticket`;
}

/** A FROM item with the person's unread messages, except those about new tickets, which have the ticket marker. */
export const selectUnreadMessages = (userRef) => sql`(
  select id, type, received_at from messages
  where owner_ref = ${userRef} and not read and type is distinct from 'ticket_new'
) unread_message`;
