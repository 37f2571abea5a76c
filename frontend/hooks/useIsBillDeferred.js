import { useCallback } from 'react';
import { isMarkedAsPaid, useStorePaymentStore } from '../stores/storePaymentStore';
import { isOpenRequest } from '../utils/ticketRequests';

/**
 * Returns the predicate for a bill that can be paid but is never preselected: it has an open request, or the user has
 * marked it as paid at a store.
 *
 * @returns {(bill: import('../utils/bills').Bill) => boolean}
 */
export function useIsBillDeferred() {
  const markTimes = useStorePaymentStore((state) => state.markTimes);
  return useCallback((bill) => isOpenRequest(bill.request) || isMarkedAsPaid(bill, markTimes), [markTimes]);
}
