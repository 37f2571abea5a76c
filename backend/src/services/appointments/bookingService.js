import { eq, not, sql } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { appointments, slots } from '../../db/schema/index.js';
import { createApiError, createInvalidRequestError, createNotFoundError } from '../../utils/apiError.js';
import { assertMember } from '../accessRules.js';
import { selectAppointments } from './appointmentService.js';
import { assertCancellable, blockSlotImports } from './bookingRules.js';
import { lockSlots, releaseSeat, reserveSeat } from './seats.js';

const NO_VEHICLE = { kind: null, plate: null };

/** Also marks a booking whose time has passed, which takes it out of the one-booking index. */
async function resolveActiveBooking(transaction, { userRef, type, now }) {
  const [booking] = await selectAppointments(
    transaction,
    userRef,
    eq(appointments.type, type),
    eq(appointments.status, 'booked'),
    not(appointments.hasElapsed),
  );
  if (!booking || booking.slotStart > now) {
    return booking;
  }
  await transaction.update(appointments).set({ hasElapsed: true }).where(eq(appointments.id, booking.id));
  return undefined;
}

async function cancelBooking(transaction, booking, { cancellationReason, now }) {
  assertCancellable(booking, now);
  const changes = { status: 'cancelled', cancellationReason };
  await transaction
    .update(appointments)
    .set({ ...changes, updatedAt: sql`now()` })
    .where(eq(appointments.id, booking.id));
  await releaseSeat(transaction, booking.slotId);
  return { ...booking, ...changes };
}

/** Returns the id of the appointment. A repeated request returns the id that the first one created. */
async function bookSlot(transaction, { userRef, slot, kind, plate, replacesId, now }) {
  const { id: slotId, type } = slot;
  const activeBooking = await resolveActiveBooking(transaction, { userRef, type, now });
  if (activeBooking) {
    if (activeBooking.slotId === slotId && activeBooking.kind === kind && activeBooking.plate === plate) {
      return activeBooking.id;
    }
    if (activeBooking.id !== replacesId) {
      throw createApiError(409, 'already_booked', `appointment ${activeBooking.id} of type "${type}" is still active`);
    }
    await lockSlots(transaction, [slotId, activeBooking.slotId]);
    await cancelBooking(transaction, activeBooking, { cancellationReason: 'replaced', now });
  }

  await reserveSeat(transaction, slot, now);
  const [{ id }] = await transaction
    .insert(appointments)
    .values({ ownerRef: userRef, slotId, type, kind, plate, status: 'booked', createdAt: now })
    .returning({ id: appointments.id });
  return id;
}

export function createBookingService({ database, clock, appointmentService, vehicleService }) {
  const selectSlot = database
    .select({ id: slots.id, type: slots.type })
    .from(slots)
    .where(eq(slots.id, sql.placeholder('slotId')))
    .prepare('select_slot');

  /** Runs one person's writes one at a time, so that a double tap sees the result of the first tap. */
  function runBookingTransaction(userRef, callback) {
    return runTransaction(database, async (transaction) => {
      await blockSlotImports(transaction);
      await acquireTransactionLock(transaction, `booking:${userRef}`);
      return callback(transaction);
    });
  }

  async function resolveVehicle(session, slot, { plate, kind }) {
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

  async function resolveReplacesId(session, slot, replacesId) {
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
      const { kind, plate } = await resolveVehicle(session, slot, bookingRequest);
      const replacesId =
        bookingRequest.replacesId && (await resolveReplacesId(session, slot, bookingRequest.replacesId));

      const id = await runBookingTransaction(userRef, (transaction) =>
        bookSlot(transaction, { userRef, slot, kind, plate, replacesId, now: clock.now() }),
      );
      return appointmentService.getAppointment(session, id);
    },

    async cancelAppointment(session, appointmentId) {
      const { id } = await appointmentService.getAppointment(session, appointmentId);
      return runBookingTransaction(session.userRef, async (transaction) => {
        // Read again under the lock: a concurrent request may have cancelled it.
        const [appointment] = await selectAppointments(transaction, session.userRef, eq(appointments.id, id));
        if (appointment.status === 'cancelled') {
          return appointment;
        }
        return cancelBooking(transaction, appointment, { cancellationReason: 'by_user', now: clock.now() });
      });
    },
  };
}
