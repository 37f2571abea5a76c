import { and, eq, exists, gt, isNull, lt, sql } from 'drizzle-orm';
import { offices, slots } from '../../db/schema/index.js';

const { name, nameEn, address, addressEn, phone, lat, lng } = offices;
export const OFFICE_LOCATION_COLUMNS = { name, nameEn, address, addressEn, phone, lat, lng };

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

  const selectOfficeSlots = selectFutureSlots(eq(slots.officeId, sql.placeholder('officeId'))).prepare(
    'select_office_slots',
  );

  // With the limit as a parameter, PostgreSQL would plan this statement again for every request.
  const firstOpenSlot = selectFutureSlots(eq(slots.officeId, offices.id), lt(slots.bookedCount, slots.capacity))
    .limit(sql`1`)
    .as('first_open_slot');
  const selectFirstOpenSlots = database
    .select({
      id: firstOpenSlot.id,
      type: firstOpenSlot.type,
      officeId: firstOpenSlot.officeId,
      slotStart: firstOpenSlot.slotStart,
      seatsLeft: firstOpenSlot.seatsLeft,
      office: OFFICE_LOCATION_COLUMNS,
    })
    .from(offices)
    .crossJoinLateral(firstOpenSlot)
    .orderBy(firstOpenSlot.slotStart, offices.id)
    .prepare('select_first_open_slots');

  const selectOfficesWithSlots = database
    .select({ id: offices.id })
    .from(offices)
    .where(exists(selectFutureSlots(eq(slots.officeId, offices.id))))
    .prepare('select_offices_with_slots');

  return {
    /** Lists the future slots of one office or, without `officeId`, each office's first slot that has a seat left. */
    async listSlots({ type, officeId }) {
      const parameters = { type, officeId, now: clock.now() };
      if (officeId !== undefined) {
        return { items: await selectOfficeSlots.execute(parameters) };
      }
      const [items, officesWithSlots] = await Promise.all([
        selectFirstOpenSlots.execute(parameters),
        selectOfficesWithSlots.execute(parameters),
      ]);
      const openOfficeIds = new Set(items.map((slot) => slot.officeId));
      return { items, fullOfficeIds: officesWithSlots.map(({ id }) => id).filter((id) => !openOfficeIds.has(id)) };
    },
  };
}
