import { and, eq, gte, lt, ne } from 'drizzle-orm';
import { appointments, offices, people, slots } from '../db/schema/index.js';
import { createNotFoundError } from '../utils/apiError.js';
import { addCalendarDays, TAIPEI_OFFSET } from '../utils/time.js';
import { writeCsvFile } from './writeCsvFile.js';

const COLUMNS = {
  slotStart: slots.slotStart,
  type: appointments.type,
  referenceNo: appointments.referenceNo,
  name: people.name,
  maskedNationalId: people.maskedNationalId,
  plate: appointments.plate,
  status: appointments.status,
  appointmentId: appointments.id,
};

const getDayStart = (date) => new Date(`${date}T00:00${TAIPEI_OFFSET}`);

/** Writes an office's bookings of one day in Taipei, except cancelled ones, and returns their number. */
export async function writeRosterFile({ database, officeId, date, filePath }) {
  if ((await database.$count(offices, eq(offices.id, officeId))) === 0) {
    throw createNotFoundError('office', officeId);
  }
  const isOnDate = and(
    gte(slots.slotStart, getDayStart(date)),
    lt(slots.slotStart, getDayStart(addCalendarDays(date, 1))),
  );
  const rows = await database
    .select(COLUMNS)
    .from(appointments)
    .innerJoin(slots, eq(slots.id, appointments.slotId))
    .innerJoin(people, eq(people.userRef, appointments.ownerRef))
    .where(and(eq(slots.officeId, officeId), isOnDate, ne(appointments.status, 'cancelled')))
    .orderBy(slots.slotStart, appointments.type, appointments.referenceNo);
  await writeCsvFile({ rows, fieldNames: Object.keys(COLUMNS), filePath });
  return rows.length;
}
