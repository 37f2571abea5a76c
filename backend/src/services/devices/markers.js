import { sql } from 'drizzle-orm';

// A marker is the time at which something arrived. A phone notifies of a marker that is later than the last one it saw.

/**
 * Advances the ticket marker of each owner who has a device. Ticket imports run one at a time, so markers only increase.
 *
 * @param {import('drizzle-orm').SQL} newTicketsByOwner A FROM item with `owner_ref`, `ticket_count` and `ticket_no`.
 */
export async function advanceTicketMarkers(transaction, newTicketsByOwner) {
  await transaction.execute(sql`
    insert into ticket_markers (owner_ref, ticket_no, imported_at)
    select owner_ref, case when ticket_count = 1 then ticket_no end, clock_timestamp()
    from ${newTicketsByOwner}
    where owner_ref in (select user_ref from devices)
    on conflict (owner_ref) do update set ticket_no = excluded.ticket_no, imported_at = excluded.imported_at`);
}

/** A FROM item with the person's row of `ticket_markers`, unless its ticket was since settled, withdrawn or reassigned. */
export const selectLatestTicket = (userRef) => sql`(
  select marker.ticket_no, marker.imported_at
  from ticket_markers marker left join tickets ticket using (ticket_no)
  where marker.owner_ref = ${userRef} and coalesce(ticket.owner_ref = marker.owner_ref, true)
    and ticket.paid_at is null and ticket.voided_at is null
) latest_ticket`;

/** A FROM item with the person's unread messages, except those about new tickets, which have the ticket marker. */
export const selectUnreadMessages = (userRef) => sql`(
  select id, type, received_at from messages
  where owner_ref = ${userRef} and not read and type is distinct from 'ticket_new'
) unread_message`;
