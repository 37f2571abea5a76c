import { getTaipeiDate, toTaipeiFields } from './dates';

/** @typedef {import('../services/api-types').components['schemas']['Slot']} Slot */
/** @typedef {{ date: string, slots: Slot[], seatsLeft: number }} SlotDay */

const NOON_HOUR = 12;

/**
 * @param {Slot[]} slots Earliest first.
 * @returns {SlotDay[]}
 */
export function groupSlotsByDay(slots) {
  const slotsByDate = Map.groupBy(slots, (slot) => getTaipeiDate(slot.slotStart));
  return [...slotsByDate].map(([date, daySlots]) => ({
    date,
    slots: daySlots,
    seatsLeft: daySlots.reduce((total, slot) => total + slot.seatsLeft, 0),
  }));
}

export const getSlotHalfDay = ({ slotStart }) =>
  toTaipeiFields(slotStart).getHours() < NOON_HOUR ? 'morning' : 'afternoon';

/** Keeps the offices that have an `earliestSlot`, sorted by its `date`. Within a day they keep their order. */
export function sortByEarliestSlot(offices) {
  return offices
    .filter((office) => office.earliestSlot)
    .sort((left, right) => left.earliestSlot.date.localeCompare(right.earliestSlot.date));
}
