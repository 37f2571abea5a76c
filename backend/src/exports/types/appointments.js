import { eq, inArray } from 'drizzle-orm';
import { appointments, slots } from '../../db/schema/index.js';

const COLUMNS = {
  id: appointments.id,
  ownerRef: appointments.ownerRef,
  type: appointments.type,
  slotId: appointments.slotId,
  // An import cannot change these two once the slot has appointments.
  officeId: slots.officeId,
  slotStart: slots.slotStart,
  kind: appointments.kind,
  plate: appointments.plate,
  status: appointments.status,
  cancellationReason: appointments.cancellationReason,
  createdAt: appointments.createdAt,
  updatedAt: appointments.updatedAt,
  referenceNo: appointments.referenceNo,
};

/** @type {import('./index.js').ExportType} */
export const appointmentExportType = {
  name: 'appointments',
  fieldNames: Object.keys(COLUMNS),
  changeSource: { table: appointments, key: appointments.id, updatedAt: appointments.updatedAt },
  selectRows: (database, keys) =>
    database
      .select(COLUMNS)
      .from(appointments)
      .innerJoin(slots, eq(slots.id, appointments.slotId))
      .where(inArray(appointments.id, keys)),
};
