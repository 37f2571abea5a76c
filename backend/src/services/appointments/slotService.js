import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { offices, slots } from '../../db/schema/index.js';

const { name, nameEn, address, addressEn, phone, lat, lng } = offices;
export const OFFICE_LOCATION_COLUMNS = { name, nameEn, address, addressEn, phone, lat, lng };

const pickSlotColumns = ({ id, type, officeId, slotStart, seatsLeft }) => ({
  id,
  type,
  officeId,
  slotStart,
  seatsLeft,
});

export function createSlotService({ database, clock }) {
  const seatsLeft = sql`${slots.capacity} - ${slots.bookedCount}`.as('seats_left');
  const selectFutureSlots = (...conditions) =>
    database
      .select(pickSlotColumns({ ...slots, seatsLeft }))
      .from(slots)
      .where(
        and(
          eq(slots.type, sql.placeholder('type')),
          gt(slots.slotStart, sql.placeholder('now')),
          isNull(slots.voidedAt),
          ...conditions,
        ),
      )
      .orderBy(slots.slotStart, slots.id);

  const selectOfficeSlots = selectFutureSlots(eq(slots.officeId, sql.placeholder('officeId'))).prepare(
    'select_office_slots',
  );

  const firstOpenSlot = selectFutureSlots(eq(slots.officeId, offices.id), lt(slots.bookedCount, slots.capacity))
    .limit(1)
    .as('first_open_slot');
  const selectFirstOpenSlots = database
    .select({ ...pickSlotColumns(firstOpenSlot), office: OFFICE_LOCATION_COLUMNS })
    .from(offices)
    .crossJoinLateral(firstOpenSlot)
    .orderBy(firstOpenSlot.slotStart, offices.id)
    .prepare('select_first_open_slots');

  return {
    async listSlots({ type, officeId }) {
      const statement = officeId === undefined ? selectFirstOpenSlots : selectOfficeSlots;
      return { items: await statement.execute({ type, officeId, now: clock.now() }) };
    },
  };
}
