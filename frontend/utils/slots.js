import { getTaipeiDate, toTaipeiFields } from './dates';

/** @typedef {import('../services/api-types').components['schemas']['Slot']} Slot */
/** @typedef {{ date: string, slots: Slot[], seatsLeft: number }} SlotDay */

const NOON_HOUR = 12;

/**
 * @param {Slot[]} slots Earliest first.
 * @returns {SlotDay[]}
 */
export function groupSlotsByDay(slots) {
  const daysByDate = new Map();
  for (const slot of slots) {
    const date = getTaipeiDate(slot.slotStart);
    const day = daysByDate.get(date) ?? { date, slots: [], seatsLeft: 0 };
    day.slots.push(slot);
    day.seatsLeft += slot.seatsLeft;
    daysByDate.set(date, day);
  }
  return [...daysByDate.values()];
}

export const getDayPeriod = ({ slotStart }) =>
  toTaipeiFields(slotStart).getHours() < NOON_HOUR ? 'morning' : 'afternoon';

/** Keeps the offices that have an `earliestSlot`, sorted by its `date`. Within a day they keep their order. */
export function sortByEarliestSlot(offices) {
  return offices
    .filter((office) => office.earliestSlot)
    .sort((left, right) => left.earliestSlot.date.localeCompare(right.earliestSlot.date));
}
