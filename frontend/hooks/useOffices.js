import { listOffices } from '../services/officeService';
import { sortByRegion } from '../utils/officeSearch';
import { useNow } from './useNow';
import { useScreenQuery } from './useScreenQuery';

const OFFICES_QUERY = {
  queryKey: ['offices'],
  queryFn: listOffices,
  select: ({ items }) => ({ items: sortByRegion(items) }),
};
const QUEUE_POLL_INTERVAL_MS = 60_000;
const STALENESS_CHECK_INTERVAL_MS = 15_000;

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../services/api-types').components['schemas']['OfficeList']>} */
export function useOffices() {
  return useScreenQuery(OFFICES_QUERY);
}

/** The offices for a screen that shows queues: `query` polls, and `nowMs` is the time to compare the counts with. */
export function useOfficeQueues() {
  return {
    query: useScreenQuery({ ...OFFICES_QUERY, refetchInterval: QUEUE_POLL_INTERVAL_MS }),
    nowMs: useNow(STALENESS_CHECK_INTERVAL_MS),
  };
}
