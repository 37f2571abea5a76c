import { createPersistedStore } from './createPersistedStore';

/** The payment whose page is open. If it is set at startup, the app was killed during that payment. */
export const usePendingPaymentStore = createPersistedStore({
  name: 'pendingPayment',
  initialState: { paymentId: null },
});

/** @param {string | null} paymentId */
export function setPendingPaymentId(paymentId) {
  usePendingPaymentStore.setState({ paymentId });
}
