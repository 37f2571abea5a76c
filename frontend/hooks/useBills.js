import { getTicket, listBills } from '../services/billService';
import { PERSONAL_SCOPE, queryClient } from '../services/queryClient';
import { usePagedScreenQuery, useScreenQuery } from './useScreenQuery';

export const PROCESSING_POLL_INTERVAL_MS = 15_000;

const getPollInterval = (bills) => bills.some((bill) => bill?.status === 'processing') && PROCESSING_POLL_INTERVAL_MS;

/** @param {import('../utils/bills').BillType} billType */
export function useUnpaidBills(billType) {
  return useScreenQuery({
    queryKey: [PERSONAL_SCOPE, 'bills', billType, 'unpaid'],
    queryFn: () => listBills(billType, { status: 'unpaid' }),
    refetchInterval: ({ state }) => getPollInterval(state.data?.items ?? []),
  });
}

/** @param {import('../utils/bills').BillType} billType */
export function usePaidBills(billType) {
  return usePagedScreenQuery({
    queryKey: [PERSONAL_SCOPE, 'bills', billType, 'paid'],
    fetchPage: (cursor) => listBills(billType, { status: 'paid', cursor }),
  });
}

/** Finds the most recently fetched copy of a ticket in the unpaid list and the history. */
function findListedTicket(ticketNo) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [PERSONAL_SCOPE, 'bills', 'ticket'], predicate: ({ state }) => Boolean(state.data) })
    .map(({ state: { data, dataUpdatedAt } }) => ({
      ticket: (data.pages ?? [data]).flatMap((page) => page.items).find((item) => item.ticketNo === ticketNo),
      dataUpdatedAt,
    }))
    .sort((left, right) => right.dataUpdatedAt - left.dataUpdatedAt)
    .find(({ ticket }) => ticket);
}

/** Starts from the list's copy, so that the detail screen does not wait. */
export function useTicket(ticketNo) {
  return useScreenQuery({
    queryKey: [PERSONAL_SCOPE, 'bills', 'detail', ticketNo],
    queryFn: () => getTicket(ticketNo),
    initialData: () => findListedTicket(ticketNo)?.ticket,
    initialDataUpdatedAt: () => findListedTicket(ticketNo)?.dataUpdatedAt,
    refetchInterval: ({ state }) => getPollInterval([state.data]),
    // The next visit starts from the list again, which may be newer than this copy.
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}
