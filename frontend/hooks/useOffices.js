import { listOffices } from '../services/officeService';
import { useScreenQuery } from './useScreenQuery';

const QUEUE_POLL_INTERVAL_MS = 60_000;

/**
 * @param {{ shouldPoll?: boolean }} [options] Set `shouldPoll` on a screen that shows queues.
 * @returns {import('@tanstack/react-query').UseQueryResult<import('../services/api-types').components['schemas']['OfficeList']>}
 */
export function useOffices({ shouldPoll = false } = {}) {
  return useScreenQuery({
    queryKey: ['offices'],
    queryFn: listOffices,
    refetchInterval: shouldPoll && QUEUE_POLL_INTERVAL_MS,
  });
}
