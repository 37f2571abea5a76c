import { eq } from 'drizzle-orm';
import { appointments, slots } from '../../src/db/schema/index.js';
import { OFFICES } from './offices.js';

/**
 * A booking of `fleet` that the office has withdrawn.
 *
 * @type {import('./index.js').Seed}
 */
export const appointmentSeed = {
  recordType: 'attendance',
  async createItems({ getDate, getTimestamp }, { database, importItems }) {
    const type = 'bus_training';
    const slot = { id: 'withdrawn-training', type, officeId: OFFICES[0].id, slotStart: getTimestamp(9), capacity: 1 };
    const createdAt = new Date(getTimestamp(-7));

    await importItems('slots', [slot]);
    await database.update(slots).set({ bookedCount: 1 }).where(eq(slots.id, slot.id));
    await database
      .insert(appointments)
      .values({ ownerRef: 'fleet', slotId: slot.id, type, status: 'booked', createdAt });
    await importItems('slots', [{ ...slot, voidedAt: getDate(0) }]);
    return [];
  },
};
