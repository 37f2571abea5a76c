import { and, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import { isConstraintViolation } from '../../db/errors.js';
import { slots } from '../../db/schema/index.js';
import { createApiError } from '../../utils/apiError.js';

/** Call it before changing the slots' appointments, as an import does. The id order keeps two swaps from deadlocking. */
export async function lockSlots(transaction, slotIds) {
  await transaction
    .select({ id: slots.id })
    .from(slots)
    .where(inArray(slots.id, slotIds))
    .orderBy(slots.id)
    .for('no key update');
}

/** Takes a seat of `slot`, unless it is full, has started, or an import has withdrawn it or changed its type. */
export async function reserveSeat(transaction, slot, now) {
  try {
    const { rowCount } = await transaction
      .update(slots)
      .set({ bookedCount: sql`${slots.bookedCount} + 1` })
      .where(and(eq(slots.id, slot.id), eq(slots.type, slot.type), gt(slots.slotStart, now), isNull(slots.voidedAt)));
    if (rowCount === 0) {
      throw createApiError(409, 'slot_unavailable', `slotId ${slot.id} has started or was withdrawn`);
    }
  } catch (error) {
    if (isConstraintViolation(error, 'slots_within_capacity')) {
      throw createApiError(409, 'slot_full', `slotId ${slot.id} has no seat left`);
    }
    throw error;
  }
}
