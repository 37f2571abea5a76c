import { and, desc, eq, gt, ne, not, or, sql } from 'drizzle-orm';
import { appointments, offices, slots } from '../../db/schema/index.js';
import { createNotFoundError } from '../../utils/apiError.js';
import { createPage, decodeCursor, PAGE_SIZE } from '../../utils/pagination.js';
import { assertMember } from '../accessRules.js';
import { OFFICE_LOCATION_COLUMNS } from './slotService.js';

/** Selects the appointments of the person `userRef` in the API's shape. */
export function selectAppointments(executor, userRef, ...conditions) {
  const { id, referenceNo, type, slotId, plate, kind, status, cancellationReason } = appointments;
  const { officeId, slotStart } = slots;
  return executor
    .select({
      id,
      referenceNo,
      type,
      slotId,
      officeId,
      slotStart,
      plate,
      kind,
      status,
      cancellationReason,
      office: OFFICE_LOCATION_COLUMNS,
    })
    .from(appointments)
    .innerJoin(slots, eq(slots.id, slotId))
    .innerJoin(offices, eq(offices.id, officeId))
    .where(and(eq(appointments.ownerRef, userRef), ...conditions));
}

// A person has one active booking of a type, so any later one was made after this one ended.
const IS_REBOOKED = sql`exists (
  select from appointments later
  where (later.owner_ref, later.type) = (appointments.owner_ref, appointments.type)
    and (later.kind, later.plate) is not distinct from (appointments.kind, appointments.plate)
    and (later.created_at, later.reference_no) > (appointments.created_at, appointments.reference_no)
)`;

export function createAppointmentService({ database, clock }) {
  const userRefPlaceholder = sql.placeholder('userRef');
  const isVisible = or(sql.placeholder('isMember'), ne(appointments.type, 'inspection'));
  const isFuture = gt(slots.slotStart, sql.placeholder('now'));
  const isUpcoming = and(eq(appointments.status, 'booked'), isFuture);
  const isWithdrawn = and(eq(appointments.cancellationReason, 'slot_withdrawn'), isFuture, not(IS_REBOOKED));
  const isAfterCursor = sql`(${slots.slotStart}, ${appointments.id}::text)
    < (${sql.placeholder('cursorTimestamp')}, ${sql.placeholder('cursorKey')})`;

  const selectUpcoming = selectAppointments(database, userRefPlaceholder, isVisible, isUpcoming)
    .orderBy(slots.slotStart, appointments.type)
    .prepare('select_upcoming_appointments');
  const selectWithdrawn = selectAppointments(database, userRefPlaceholder, isVisible, isWithdrawn)
    .orderBy(slots.slotStart, appointments.type)
    .prepare('select_withdrawn_appointments');
  const selectPast = selectAppointments(database, userRefPlaceholder, isVisible, not(isUpcoming), isAfterCursor)
    .orderBy(desc(slots.slotStart), desc(sql`${appointments.id}::text`))
    .limit(PAGE_SIZE + 1)
    .prepare('select_past_appointments');
  const selectById = selectAppointments(
    database,
    userRefPlaceholder,
    eq(appointments.id, sql.placeholder('id')),
  ).prepare('select_appointment');

  const getParameters = ({ userRef, mode }) => ({ userRef, isMember: mode === 'member', now: clock.now() });

  /**
   * Returns the person's active bookings, earliest first. Inspections are left out unless `mode` is "member".
   *
   * @param {{ userRef: string, mode: string }} session
   */
  function listUpcomingAppointments(session) {
    return selectUpcoming.execute(getParameters(session));
  }

  /** Returns the future appointments that an office withdrew and the person has not booked again, earliest first. */
  function listWithdrawnAppointments(session) {
    return selectWithdrawn.execute(getParameters(session));
  }

  return {
    listUpcomingAppointments,
    listWithdrawnAppointments,

    async listAppointments(session, { period, cursor }) {
      if (period !== 'past') {
        const [items, withdrawnItems] = await Promise.all([
          listUpcomingAppointments(session),
          listWithdrawnAppointments(session),
        ]);
        return { items, withdrawnItems, nextCursor: null };
      }
      const rows = await selectPast.execute({ ...getParameters(session), ...decodeCursor(cursor) });
      return createPage(rows, (appointment) => [appointment.slotStart, appointment.id]);
    },

    async getAppointment(session, id) {
      const [appointment] = await selectById.execute({ userRef: session.userRef, id });
      if (!appointment) {
        throw createNotFoundError('appointment', id);
      }
      if (appointment.type === 'inspection') {
        assertMember(session);
      }
      return appointment;
    },
  };
}
