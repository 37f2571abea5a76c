import { sql } from 'drizzle-orm';
import { appointmentType, slots } from '../../db/schema/index.js';
import { cancelBookingsOfWithdrawnSlots } from '../../services/appointments/bookingCancellation.js';
import { areColumnsDistinct } from '../columnSql.js';
import { parseTimestamp } from '../dateFields.js';
import { createEnumParser, createIntegerParser, defineOptional, defineRequired, parseKey } from '../fields.js';

const MAX_CAPACITY = 9999;

// A row that withdraws the slot also frees the seats of its open bookings.
const CAPACITY_CHECK = {
  columnNames: ['capacity'],
  query: sql`
    select source_position, count(*) as seat_count
    from incoming join appointments on appointments.slot_id = incoming.id
    where status in ('attended', 'no_show') or (status = 'booked' and incoming.voided_at is null)
    group by source_position, incoming.capacity having count(*) > incoming.capacity`,
  describe: (row) => `expected at least ${row.seat_count}, the number of booked seats`,
};

/** Appointments, also cancelled ones, take their time, type and office from the slot. */
function createImmutableColumnCheck(columnName) {
  return {
    columnNames: [columnName],
    query: sql`
      select source_position from incoming join slots stored on stored.id = incoming.id
      where ${areColumnsDistinct([columnName], 'stored', 'incoming')}
        and exists (select from appointments where slot_id = stored.id)`,
    describe: () => 'cannot change once the slot has appointments; set its voidedAt and add a slot with a new id',
  };
}

const WITHDRAWN_SLOT_ID_QUERY = sql`select id from incoming where voided_at is not null`;

/** @type {import('./index.js').RecordType} */
export const slotRecordType = {
  name: 'slots',
  table: slots,
  key: ['id'],
  fields: {
    id: defineRequired(parseKey),
    type: defineRequired(createEnumParser(appointmentType.enumValues)),
    officeId: defineRequired(parseKey),
    slotStart: defineRequired(parseTimestamp),
    capacity: defineRequired(createIntegerParser(0, MAX_CAPACITY)),
    voidedAt: defineOptional(parseTimestamp),
  },
  checks: [CAPACITY_CHECK, ...['type', 'officeId', 'slotStart'].map(createImmutableColumnCheck)],
  beforeWrite: (transaction) => cancelBookingsOfWithdrawnSlots(transaction, WITHDRAWN_SLOT_ID_QUERY),
};
