import { replaceEqualDeep } from '@tanstack/react-query';
import { invalidateQueries, PERSONAL_SCOPE, queryClient } from '../services/queryClient';

// The queries that show what a person owes or has paid. They must agree with each other.
const LEDGER_QUERY_NAMES = ['bills', 'summary', 'payments'];

/** @param {import('@tanstack/react-query').QueryFilters} [filters] */
export function invalidateLedgerQueries(filters) {
  for (const name of LEDGER_QUERY_NAMES) {
    invalidateQueries({ ...filters, queryKey: [PERSONAL_SCOPE, name] });
  }
}

function differsFromCache(queryKey, data) {
  const cachedData = queryClient.getQueryData(queryKey);
  return replaceEqualDeep(cachedData, data) !== cachedData;
}

/** Returns a `queryFn`. If its response differs from the cached one, the ledger queries fetched earlier are outdated. */
export function createLedgerQueryFunction(fetchData) {
  return async ({ queryKey }) => {
    const startedAt = Date.now();
    const data = await fetchData();
    if (differsFromCache(queryKey, data)) {
      const isOutdated = ({ state }) => state.data !== undefined && state.dataUpdatedAt <= startedAt;
      invalidateLedgerQueries({ fetchStatus: 'idle', predicate: isOutdated });
    }
    return data;
  };
}

/** Returns a payment's `queryFn`. A change also restarts the ledger requests in flight, whose responses can predate it. */
export function createPaymentQueryFunction(fetchPayment) {
  return async ({ queryKey }) => {
    const payment = await fetchPayment();
    if (differsFromCache(queryKey, payment)) {
      invalidateLedgerQueries();
    }
    return payment;
  };
}
