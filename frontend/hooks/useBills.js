import { getTicket, listBills } from '../services/billService';
import { PERSONAL_SCOPE } from '../services/queryClient';
import { createLedgerQueryFunction } from './ledgerQueries';
import { findListedItem, useListedItemQuery } from './useListedItemQuery';
import { usePagedScreenQuery, useScreenQuery } from './useScreenQuery';

export const PROCESSING_POLL_INTERVAL_MS = 15_000;

const getPollInterval = (bills) => bills.some((bill) => bill?.status === 'processing') && PROCESSING_POLL_INTERVAL_MS;

/** @param {import('../utils/bills').BillType} billType */
export function useUnpaidBills(billType) {
  return useScreenQuery({
    queryKey: [PERSONAL_SCOPE, 'bills', billType, 'unpaid'],
    queryFn: createLedgerQueryFunction(() => listBills(billType, { status: 'unpaid' })),
    refetchInterval: ({ state }) => getPollInterval(state.data?.items ?? []),
  });
}

/** @param {import('../utils/bills').BillType} billType */
export function usePaidBills(billType) {
  return usePagedScreenQuery({
    queryKey: [PERSONAL_SCOPE, 'bills', billType, 'paid'],
    fetchPage: (cursor) => listBills(billType, { status: 'history', cursor }),
  });
}

const hasSameState = (left, right) =>
  ['status', 'balance', 'dueDate'].every((field) => left[field] === right[field]) &&
  left.request?.status === right.request?.status;

/**
 * Starts from the list's copy, which lacks the details. Those stay cached, so that the barcodes work offline, but are
 * not used once a newer list shows that the ticket has changed.
 */
export function useTicket(ticketNo) {
  const listKey = [PERSONAL_SCOPE, 'bills', 'ticket'];
  const isMatch = (ticket) => ticket.ticketNo === ticketNo;
  const query = useListedItemQuery({
    queryKey: [PERSONAL_SCOPE, 'bills', 'detail', ticketNo],
    queryFn: () => getTicket(ticketNo),
    listKey,
    isMatch,
    staleTime: 0,
    gcTime: Infinity,
    meta: { isMemoryOnly: false },
    refetchInterval: ({ state }) => getPollInterval([state.data]),
  });

  if (query.error?.code === 'not_found') {
    return { ...query, data: undefined };
  }
  const listed = query.data && findListedItem(listKey, isMatch);
  const isOutdated = listed?.dataUpdatedAt > query.dataUpdatedAt && !hasSameState(listed.item, query.data);
  return isOutdated ? { ...query, data: listed.item, dataUpdatedAt: listed.dataUpdatedAt } : query;
}
