import { useMemo } from 'react';
import { useBillList } from '../../stores/billListStore';
import { BILL_FILTERS, filterBills, isBillOfVehicle } from '../../utils/billFilters';
import { searchTickets } from '../../utils/ticketSearch';

// A shorter list is quicker to read than to search, so it has no search or filter.
const MIN_SEARCHABLE_TICKET_COUNT = 6;

/**
 * Applies the list's search text, vehicle and filter to `tickets`. `matchingTickets` is the result before the filter.
 * `initialFilter` applies until the user chooses another.
 */
export function useTicketSearch({ tickets, listId, initialFilter }) {
  const { searchText, vehicle, filter: requestedFilter = initialFilter } = useBillList(listId, (list) => list.criteria);
  const filter = BILL_FILTERS.includes(requestedFilter) ? requestedFilter : null;
  const matchingTickets = useMemo(
    () => searchTickets(vehicle ? tickets.filter((ticket) => isBillOfVehicle(ticket, vehicle)) : tickets, searchText),
    [tickets, vehicle, searchText],
  );

  if (tickets.length < MIN_SEARCHABLE_TICKET_COUNT) {
    return { isSearchable: false, visibleTickets: tickets };
  }
  return {
    isSearchable: true,
    criteria: { searchText, vehicle, filter },
    matchingTickets,
    visibleTickets: filter ? filterBills(matchingTickets, filter) : matchingTickets,
  };
}
