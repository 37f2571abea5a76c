import { useIsFocused, useRoute } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useIsBillDeferred } from '../../../hooks/useIsBillDeferred';
import { openScreen } from '../../../navigation/navigationRef';
import { syncSelection } from '../../../stores/billListStore';
import { filterBills } from '../../../utils/billFilters';
import { isPayable } from '../../../utils/bills';
import { MAX_PAYMENT_BILL_COUNT } from '../../../utils/billSelection';

/** Opens Tickets or FuelFees as a new list, in which the bills that match `filter` are selected. */
export const openFilteredBills = (screenName, filter) => openScreen(screenName, { filter, openedAt: Date.now() });

/**
 * Returns the ID of the screen's list in `billListStore`, and preselects `bills`: those of the route's `filter`, else all
 * or none. Only the rows and the footer subscribe to the selection, so that a change re-renders nothing else.
 */
export function useBillSelection({ query, bills = query.data?.items, isSelectedByDefault = false }) {
  const { key, params: { filter, openedAt } = {} } = useRoute();
  const isBillDeferred = useIsBillDeferred();
  const listId = [key, filter, openedAt].join(':');
  const hasData = query.data !== undefined;
  // A query starts fetching only once its screen is focused.
  const isLoaded = useIsFocused() && !query.isFetching;

  useLayoutEffect(() => {
    if (hasData) {
      const preselectedBills = (isSelectedByDefault && !filter ? bills : filterBills(bills, filter))
        .filter((bill) => isPayable(bill) && !isBillDeferred(bill))
        .slice(0, MAX_PAYMENT_BILL_COUNT);
      syncSelection(listId, { bills, preselectedBills, deferredBills: bills.filter(isBillDeferred), isLoaded });
    }
  }, [listId, bills, filter, hasData, isLoaded, isSelectedByDefault, isBillDeferred]);

  return listId;
}
