import { sql } from 'drizzle-orm';
import { appointments } from '../../db/schema/index.js';
import { blockSlotImports, CANCELLATION_NOTICE_HOURS } from '../../services/appointments/bookingRules.js';
import { createEnumParser, defineRequired } from '../fields.js';
import { parseUuid } from './sharedFields.js';

const parseStatus = createEnumParser({
  attended: ['已報到', '報到', '出席'],
  no_show: ['未報到', '未到', '缺席'],
});

const CANCELLED_BOOKING_CHECK = {
  columnNames: ['id'],
  query: sql`
    select source_position, cancellation_reason from incoming join appointments stored using (id)
    where stored.status = 'cancelled'`,
  describe: (row) => `the appointment was cancelled (${row.cancellation_reason})`,
};

// People check in before the start, so attendance opens when cancellation closes.
const FUTURE_BOOKING_CHECK = {
  columnNames: ['id'],
  query: sql`
    select source_position from incoming join appointments stored using (id) join slots on slots.id = stored.slot_id
    where stored.status = 'booked' and slot_start > now() + make_interval(hours => ${CANCELLATION_NOTICE_HOURS})`,
  describe: () => `the appointment starts in more than ${CANCELLATION_NOTICE_HOURS} hours`,
};

/** @type {import('./index.js').RecordType} */
export const attendanceRecordType = {
  name: 'attendance',
  table: appointments,
  key: ['id'],
  fields: {
    appointmentId: defineRequired(parseUuid, ['預約編號']),
    status: defineRequired(parseStatus, ['狀態', '報到狀態']),
  },
  derivedColumns: { id: 'appointmentId' },
  transform: (record) => ({ ...record, id: record.appointmentId }),
  isUpdateOnly: true,
  checks: [CANCELLED_BOOKING_CHECK, FUTURE_BOOKING_CHECK],
  beforeWrite: blockSlotImports,
  // A slot import can cancel the booking between the checks and the write.
  updateCondition: sql`stored.status <> 'cancelled'`,
};
