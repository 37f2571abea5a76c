import { sql } from 'drizzle-orm';
import { slots } from '../../db/schema/index.js';
import { cancelBookingsOfWithdrawnSlots } from '../../services/appointments/bookingCancellation.js';
import { areColumnsDistinct } from '../columnSql.js';
import { parseTimestamp } from '../dateFields.js';
import { createEnumParser, createIntegerParser, defineRequired, parseKey } from '../fields.js';
import { ID_ALIASES, OFFICE_ID_ALIASES, VOIDED_AT_FIELD } from './sharedFields.js';

const MAX_CAPACITY = 9999;

const parseSlotType = createEnumParser({
  licence_car: ['汽車考照'],
  licence_moto: ['機車考照'],
  bus_training: ['大客車駕駛定期訓練'],
  inspection: ['定期驗車', '驗車', '定期檢驗'],
});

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
    id: defineRequired(parseKey, [...ID_ALIASES, '場次編號', '時段編號']),
    type: defineRequired(parseSlotType, ['類別', '預約項目']),
    officeId: defineRequired(parseKey, OFFICE_ID_ALIASES),
    slotStart: defineRequired(parseTimestamp, ['場次時間', '開始時間', '時間']),
    capacity: defineRequired(createIntegerParser(0, MAX_CAPACITY), ['名額', '人數上限']),
    voidedAt: VOIDED_AT_FIELD,
  },
  checks: [CAPACITY_CHECK, ...['type', 'officeId', 'slotStart'].map(createImmutableColumnCheck)],
  shouldLockChangedRows: true,
  beforeWrite: (transaction, { clock }) =>
    cancelBookingsOfWithdrawnSlots(transaction, WITHDRAWN_SLOT_ID_QUERY, clock.now()),
};
