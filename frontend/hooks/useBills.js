import { getTicket, listBills } from '../services/billService';
import { PERSONAL_SCOPE } from '../services/queryClient';
import { createLedgerQueryFunction } from './ledgerQueries';
import { useListedItemQuery } from './useListedItemQuery';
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

export function useTicket(ticketNo) {
  return useListedItemQuery({
    queryKey: [PERSONAL_SCOPE, 'bills', 'detail', ticketNo],
    queryFn: () => getTicket(ticketNo),
    listKey: [PERSONAL_SCOPE, 'bills', 'ticket'],
    isMatch: (ticket) => ticket.ticketNo === ticketNo,
    // The list's copy lacks the details.
    staleTime: 0,
    refetchInterval: ({ state }) => getPollInterval([state.data]),
  });
}
