import { useEarliestSlots } from '../../hooks/useAppointments';
import { useOffices } from '../../hooks/useOffices';
import { combineQueries } from '../../utils/combineQueries';
import { sortByDistance } from '../../utils/geography';

/** Every office with its `earliestSlot` of `type`, if any. With a `position` they have a `distanceKm`, nearest first. */
export function useBookingOffices(type, position) {
  const query = combineQueries([useOffices(), useEarliestSlots(type)]);
  if (!query.data) {
    return { query, offices: [] };
  }
  const [officeList, slotList] = query.data;
  const slotsByOfficeId = new Map(slotList.items.map((slot) => [slot.officeId, slot]));
  const offices = officeList.items.map((office) => ({ ...office, earliestSlot: slotsByOfficeId.get(office.id) }));
  return { query, offices: sortByDistance(offices, position) };
}
