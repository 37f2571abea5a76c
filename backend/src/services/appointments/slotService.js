import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { offices, slots } from '../../db/schema/index.js';
import { aggregateAsListJson, buildJsonObject, formatIsoTimestamp } from '../../utils/sqlJson.js';

const { name, nameEn, address, addressEn, phone, lat, lng } = offices;
export const OFFICE_LOCATION_COLUMNS = { name, nameEn, address, addressEn, phone, lat, lng };

const getSlotFields = ({ id, type, officeId, slotStart, seatsLeft }) => ({
  id,
  type,
  officeId,
  slotStart: formatIsoTimestamp(slotStart),
  seatsLeft,
});

export function createSlotService({ database, clock }) {
  const seatsLeft = sql`${slots.capacity} - ${slots.bookedCount}`.as('seats_left');
  const selectFutureSlots = (...conditions) =>
    database
      .select({ id: slots.id, type: slots.type, officeId: slots.officeId, slotStart: slots.slotStart, seatsLeft })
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

  const officeSlot = selectFutureSlots(eq(slots.officeId, sql.placeholder('officeId'))).as('office_slot');
  const selectOfficeSlots = database
    .select({ json: aggregateAsListJson(getSlotFields(officeSlot), officeSlot.slotStart, officeSlot.id) })
    .from(officeSlot)
    .prepare('select_office_slots');

  // With the limit as a parameter, PostgreSQL would plan this statement again for every request.
  const firstOpenSlot = selectFutureSlots(eq(slots.officeId, offices.id), lt(slots.bookedCount, slots.capacity))
    .limit(sql`1`)
    .as('first_open_slot');
  const firstOpenSlotFields = { ...getSlotFields(firstOpenSlot), office: buildJsonObject(OFFICE_LOCATION_COLUMNS) };
  const selectFirstOpenSlots = database
    .select({ json: aggregateAsListJson(firstOpenSlotFields, firstOpenSlot.slotStart, offices.id) })
    .from(offices)
    .crossJoinLateral(firstOpenSlot)
    .prepare('select_first_open_slots');

  return {
    async getSlotListJson({ type, officeId }) {
      const statement = officeId === undefined ? selectFirstOpenSlots : selectOfficeSlots;
      const [{ json }] = await statement.execute({ type, officeId, now: clock.now() });
      return json;
    },
  };
}
