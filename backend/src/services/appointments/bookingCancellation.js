import { sql } from 'drizzle-orm';
import { createAppointmentRule } from '../messages/appointmentMessages.js';
import { insertMessages } from '../messages/insertMessages.js';
import { assertCancellable } from './bookingRules.js';
import { lockSlots } from './seats.js';

const MESSAGE_TYPES = { slot_withdrawn: 'appointment_withdrawn', vehicle_removed: 'appointment_vehicle_removed' };

const hasAnyId = (rows) => sql`appointments.id = any(${sql.param(rows.map(({ id }) => id))})`;

/** Cancels the booked appointments that match `condition`, releases their seats, and returns their `{ id }` rows. */
async function cancelMatchingBookings(transaction, condition, cancellationReason) {
  const { rows } = await transaction.execute(sql`
    with cancelled as (
      update appointments set status = 'cancelled', cancellation_reason = ${cancellationReason}, updated_at = now()
      where status = 'booked' and ${condition}
      returning id, slot_id
    ), updated_slots as (
      update slots set booked_count = booked_count - released.seat_count
      from (select slot_id, count(*) as seat_count from cancelled group by slot_id) released
      where slots.id = released.slot_id
    )
    select id from cancelled`);
  return rows;
}

export async function cancelBooking(transaction, booking, { cancellationReason, now }) {
  assertCancellable(booking, now);
  await cancelMatchingBookings(transaction, sql`id = ${booking.id}`, cancellationReason);
  return { ...booking, status: 'cancelled', cancellationReason };
}

/** Cancels for the authority, to which the deadline does not apply, and tells the members. */
async function cancelAndNotify(transaction, condition, { cancellationReason, now }) {
  const cancelledRows = await cancelMatchingBookings(transaction, condition, cancellationReason);
  const rule = createAppointmentRule(
    { type: MESSAGE_TYPES[cancellationReason], condition: hasAnyId(cancelledRows) },
    now,
  );
  await insertMessages(transaction, rule, now);
}

/** @param {import('drizzle-orm').SQL} slotIdQuery Selects the ids of the withdrawn slots. */
export function cancelBookingsOfWithdrawnSlots(transaction, slotIdQuery, now) {
  return cancelAndNotify(transaction, sql`slot_id in (${slotIdQuery})`, { cancellationReason: 'slot_withdrawn', now });
}

/**
 * Cancels the future inspections of the vehicles that are scrapped or have a new owner.
 *
 * @param {import('drizzle-orm').SQLWrapper} vehicleTable The vehicles to check: all of them, or an import's.
 */
export async function cancelBookingsOfRemovedVehicles(transaction, vehicleTable, now) {
  const { rows } = await transaction.execute(sql`
    select appointments.id, slot_id
    from appointments join slots on slots.id = slot_id join ${vehicleTable} vehicle using (kind, plate)
    where slots.type = 'inspection' and slot_start > ${now} and status = 'booked'
      and (vehicle.owner_ref <> appointments.owner_ref or vehicle.voided_at is not null)`);
  if (rows.length > 0) {
    await lockSlots(transaction, [...new Set(rows.map((row) => row.slot_id))]);
    await cancelAndNotify(transaction, hasAnyId(rows), { cancellationReason: 'vehicle_removed', now });
  }
}
