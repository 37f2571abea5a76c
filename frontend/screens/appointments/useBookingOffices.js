import { useMemo } from 'react';
import { useEarliestSlots } from '../../hooks/useAppointments';
import { useOffices } from '../../hooks/useOffices';
import { combineQueries } from '../../utils/combineQueries';
import { getTaipeiDate } from '../../utils/dates';
import { sortByDistance } from '../../utils/geography';

function addAvailability(offices, { items: slots, fullOfficeIds }) {
  const slotsByOfficeId = new Map(
    slots.map((slot) => [slot.officeId, { ...slot, date: getTaipeiDate(slot.slotStart) }]),
  );
  return offices.map((office) => ({
    ...office,
    earliestSlot: slotsByOfficeId.get(office.id),
    isFull: fullOfficeIds.includes(office.id),
  }));
}

/**
 * Every office with its `earliestSlot` of `type`, if any, and that slot's `date`. An office that has neither that
 * nor `isFull` does not offer `type`.
 * With a `position` the offices have a `distanceKm`, and the nearest is first.
 */
export function useBookingOffices(type, position) {
  const query = combineQueries([useOffices(), useEarliestSlots(type)]);
  const [officeList, slotList] = query.data ?? [];
  const offices = useMemo(
    () => (officeList ? addAvailability(officeList.items, slotList) : []),
    [officeList, slotList],
  );
  return { query, offices: sortByDistance(offices, position) };
}
