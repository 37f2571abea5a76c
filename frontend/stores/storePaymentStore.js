import { getBillKey, isOutstanding } from '../utils/bills';
import { createPersistedStore } from './createPersistedStore';

const MARK_DURATION_MS = 5 * 24 * 60 * 60 * 1000;

/** The bills that the user says they have paid at a convenience store, which the authority learns days later. */
export const useStorePaymentStore = createPersistedStore({
  name: 'storePayments',
  initialState: {
    /** @type {Record<string, number | undefined>} When each bill was marked, in milliseconds, by `getBillKey`. */
    markTimes: {},
  },
});

/** @param {import('../utils/bills').Bill} bill */
export function setPaidAtStore(bill, isPaid) {
  useStorePaymentStore.setState(({ markTimes }) => ({
    markTimes: { ...markTimes, [getBillKey(bill)]: isPaid ? Date.now() : undefined },
  }));
}

/** A mark also ends when a payment appears on the bill, since any balance after that is a new debt. */
export function isMarkedAsPaid(bill, markTimes) {
  const isRecent = Date.now() - markTimes[getBillKey(bill)] < MARK_DURATION_MS;
  return isRecent && isOutstanding(bill) && bill.balance === bill.amount;
}

/** @param {import('../utils/bills').Bill} bill */
export function useIsMarkedAsPaid(bill) {
  return useStorePaymentStore(({ markTimes }) => isMarkedAsPaid(bill, markTimes));
}
