import { PERSONAL_SCOPE } from '../services/queryClient';
import { getSummary } from '../services/summaryService';
import { PROCESSING_POLL_INTERVAL_MS } from './useBills';
import { useScreenQuery } from './useScreenQuery';

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../services/api-types').components['schemas']['Summary']>} */
export function useSummary() {
  return useScreenQuery({
    queryKey: [PERSONAL_SCOPE, 'summary'],
    queryFn: getSummary,
    refetchInterval: ({ state }) =>
      state.data?.notices.some((notice) => notice.type === 'payment_processing') && PROCESSING_POLL_INTERVAL_MS,
  });
}
