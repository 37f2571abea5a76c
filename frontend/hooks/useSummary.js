import { PERSONAL_SCOPE } from '../services/queryClient';
import { getSummary } from '../services/summaryService';
import { createLedgerQueryFunction } from './ledgerQueries';
import { PROCESSING_POLL_INTERVAL_MS } from './useBills';
import { useScreenQuery } from './useScreenQuery';

export const SUMMARY_QUERY = { queryKey: [PERSONAL_SCOPE, 'summary'], queryFn: createLedgerQueryFunction(getSummary) };

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../services/api-types').components['schemas']['Summary']>} */
export function useSummary() {
  return useScreenQuery({
    ...SUMMARY_QUERY,
    refetchInterval: ({ state }) =>
      state.data?.notices.some((notice) => notice.type === 'payment_processing') && PROCESSING_POLL_INTERVAL_MS,
  });
}
