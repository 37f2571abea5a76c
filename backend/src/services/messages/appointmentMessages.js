import { and, eq, gt, sql } from 'drizzle-orm';
import { appointments, offices, slots } from '../../db/schema/index.js';

/**
 * One message for each future appointment that matches `condition`.
 *
 * @returns {import('./insertMessages.js').MessageRule}
 */
export function createAppointmentRule({ condition, ...properties }, now) {
  return {
    source: sql`${appointments}
      join ${slots} on ${eq(slots.id, appointments.slotId)}
      join ${offices} on ${eq(offices.id, slots.officeId)}`,
    condition: and(gt(slots.slotStart, now), condition),
    ownerRef: appointments.ownerRef,
    key: [appointments.id],
    isNationalOnly: true,
    params: {
      appointmentType: appointments.type,
      plate: appointments.plate,
      slotStart: slots.slotStart,
      officeName: offices.name,
      officeNameEn: offices.nameEn,
    },
    screen: 'Appointments',
    appointmentId: appointments.id,
    ...properties,
  };
}
