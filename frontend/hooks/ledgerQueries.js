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

/** Returns a `queryFn`. If its response differs from the cached one, the ledger queries fetched earlier are outdated. */
export function createLedgerQueryFunction(fetchData) {
  return async ({ queryKey }) => {
    const startedAt = Date.now();
    const data = await fetchData();
    const cachedData = queryClient.getQueryData(queryKey);
    if (replaceEqualDeep(cachedData, data) !== cachedData) {
      invalidateLedgerQueries({ fetchStatus: 'idle', predicate: ({ state }) => state.dataUpdatedAt <= startedAt });
    }
    return data;
  };
}
