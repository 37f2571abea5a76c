import { sql } from 'drizzle-orm';
import { assertCancellable } from './bookingRules.js';

/** Cancels the booked appointments that match `condition`, and releases their seats. */
async function cancelMatchingBookings(transaction, condition, cancellationReason) {
  await transaction.execute(sql`
    with cancelled as (
      update appointments set status = 'cancelled', cancellation_reason = ${cancellationReason}, updated_at = now()
      where status = 'booked' and ${condition}
      returning slot_id
    )
    update slots set booked_count = booked_count - released.seat_count
    from (select slot_id, count(*) as seat_count from cancelled group by slot_id) released
    where slots.id = released.slot_id`);
}

export async function cancelBooking(transaction, booking, { cancellationReason, now }) {
  assertCancellable(booking, now);
  await cancelMatchingBookings(transaction, sql`id = ${booking.id}`, cancellationReason);
  return { ...booking, status: 'cancelled', cancellationReason };
}

/**
 * The cancellation deadline does not apply to the authority.
 *
 * @param {import('drizzle-orm').SQL} slotIdQuery Selects the ids of the withdrawn slots.
 */
export function cancelBookingsOfWithdrawnSlots(transaction, slotIdQuery) {
  return cancelMatchingBookings(transaction, sql`slot_id in (${slotIdQuery})`, 'slot_withdrawn');
}
