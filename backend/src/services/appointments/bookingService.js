import { eq, not, sql } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { appointments, slots, vehicles } from '../../db/schema/index.js';
import { createApiError, createInvalidRequestError, createNotFoundError } from '../../utils/apiError.js';
import { assertMember } from '../accessRules.js';
import { selectAppointments } from './appointmentService.js';
import { cancelBooking, cancelBookingsOfRemovedVehicles } from './bookingCancellation.js';
import { lockSlots, reserveSeat } from './seats.js';

const NO_VEHICLE = { kind: null, plate: null };

/** Returns the booking that the one-booking index holds for `userRef` and `type`. Its slot may have started. */
async function findOpenBooking(transaction, { userRef, type }) {
  const [booking] = await selectAppointments(
    transaction,
    userRef,
    eq(appointments.type, type),
    eq(appointments.status, 'booked'),
    not(appointments.hasElapsed),
  );
  return booking;
}

/** Takes `booking` out of the one-booking index. */
async function markBookingElapsed(transaction, booking) {
  await transaction.update(appointments).set({ hasElapsed: true }).where(eq(appointments.id, booking.id));
}

async function assertNoTimeConflict(transaction, userRef, slot) {
  const [booking] = await selectAppointments(
    transaction,
    userRef,
    eq(appointments.status, 'booked'),
    eq(slots.slotStart, slot.slotStart),
  );
  if (booking) {
    // It does not name the booking, which can be an inspection that a guest may not see.
    throw createApiError(
      409,
      'time_conflict',
      `slotId ${slot.id} starts at the time of another of the person's bookings`,
    );
  }
}

/** Returns the id of the appointment. A repeated request returns the id that the first one created. */
async function bookSlot(transaction, { userRef, slot, kind, plate, replacesId, now }) {
  const { id: slotId, type } = slot;
  const openBooking = await findOpenBooking(transaction, { userRef, type });
  if (openBooking && openBooking.slotStart <= now) {
    await markBookingElapsed(transaction, openBooking);
  } else if (openBooking) {
    if (openBooking.slotId === slotId && openBooking.kind === kind && openBooking.plate === plate) {
      return openBooking.id;
    }
    if (openBooking.id !== replacesId) {
      throw createApiError(409, 'already_booked', `appointment ${openBooking.id} of type "${type}" is still active`);
    }
    await lockSlots(transaction, [slotId, openBooking.slotId]);
    await cancelBooking(transaction, openBooking, { cancellationReason: 'replaced', now });
  }

  await assertNoTimeConflict(transaction, userRef, slot);
  await reserveSeat(transaction, slot, now);
  const [{ id }] = await transaction
    .insert(appointments)
    .values({ ownerRef: userRef, slotId, type, kind, plate, status: 'booked', createdAt: now })
    .returning({ id: appointments.id });
  return id;
}

/** Cancelling a replaced appointment must not report success while its replacement holds a seat. */
async function assertNotReplaced(transaction, userRef, { id, type, cancellationReason }) {
  const replacement = cancellationReason === 'replaced' && (await findOpenBooking(transaction, { userRef, type }));
  if (replacement) {
    throw createApiError(
      409,
      'appointment_replaced',
      `appointment ${id} was replaced by appointment ${replacement.id}`,
    );
  }
}

export function createBookingService({ database, clock, appointmentService, vehicleService }) {
  const selectSlot = database
    .select({ id: slots.id, type: slots.type, slotStart: slots.slotStart })
    .from(slots)
    .where(eq(slots.id, sql.placeholder('slotId')))
    .prepare('select_slot');

  /** Runs one person's writes one at a time, so that a double tap sees the result of the first tap. */
  function runBookingTransaction(userRef, callback) {
    return runTransaction(database, async (transaction) => {
      await acquireTransactionLock(transaction, `booking:${userRef}`);
      return callback(transaction);
    });
  }

  async function getBookingVehicle(session, slot, { plate, kind }) {
    if (slot.type !== 'inspection') {
      if (plate || kind) {
        throw createInvalidRequestError(`slotId ${slot.id} has type "${slot.type}", which takes no plate or kind`);
      }
      return NO_VEHICLE;
    }
    assertMember(session);
    if (!plate) {
      throw createInvalidRequestError(`slotId ${slot.id} has type "inspection"; expected a plate`);
    }
    return vehicleService.getOwnVehicle(session.userRef, { plate, kind });
  }

  async function getReplacedAppointmentId(session, slot, replacesId) {
    const { id, type } = await appointmentService.getAppointment(session, replacesId);
    if (type !== slot.type) {
      throw createInvalidRequestError(`replacesId ${id} has type "${type}"; expected "${slot.type}"`);
    }
    return id;
  }

  return {
    async createAppointment(session, bookingRequest) {
      const [slot] = await selectSlot.execute(bookingRequest);
      if (!slot) {
        throw createNotFoundError('slotId', bookingRequest.slotId);
      }
      const { userRef } = session;
      const { kind, plate } = await getBookingVehicle(session, slot, bookingRequest);
      const replacesId =
        bookingRequest.replacesId && (await getReplacedAppointmentId(session, slot, bookingRequest.replacesId));

      const id = await runBookingTransaction(userRef, (transaction) =>
        bookSlot(transaction, { userRef, slot, kind, plate, replacesId, now: clock.now() }),
      );
      return appointmentService.getAppointment(session, id);
    },

    async cancelAppointment(session, appointmentId) {
      const { id, slotId } = await appointmentService.getAppointment(session, appointmentId);
      return runBookingTransaction(session.userRef, async (transaction) => {
        await lockSlots(transaction, [slotId]);
        // Read again under the locks: a concurrent request or a slot import may have cancelled it.
        const [appointment] = await selectAppointments(transaction, session.userRef, eq(appointments.id, id));
        if (appointment.status === 'cancelled') {
          await assertNotReplaced(transaction, session.userRef, appointment);
          return appointment;
        }
        return cancelBooking(transaction, appointment, { cancellationReason: 'by_user', now: clock.now() });
      });
    },

    /** An import cannot see a booking that is made just before it commits. */
    cancelOutdatedInspections() {
      const cancelBookings = (transaction) => cancelBookingsOfRemovedVehicles(transaction, vehicles, clock.now());
      return runTransaction(database, cancelBookings, { workload: 'job' });
    },
  };
}
