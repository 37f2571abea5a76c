import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useDevice } from '../device/DeviceContext';
import { useLocale } from '../locales/useLocale';
import { listBills } from '../services/billService';
import { cancelPayment, createPayment, getPayment, listPayments } from '../services/paymentService';
import { invalidatePersonalQueries, PERSONAL_SCOPE, queryClient } from '../services/queryClient';
import { setPendingPaymentId } from '../stores/pendingPaymentStore';
import { showToast } from '../stores/toastStore';
import { buildPaymentRequest, getBillKey, isTicket, sumBalances } from '../utils/bills';
import { createPaymentQueryFunction, invalidateLedgerQueries } from './ledgerQueries';
import { findListedItem } from './useListedItemQuery';
import { usePagedScreenQuery, useScreenQuery } from './useScreenQuery';
import { useWriteMutation } from './useWriteMutation';

const PAYMENT_POLL_INTERVAL_MS = 3000;
const PAYMENT_PAGE_KEY = ['paymentPage'];
const PAYMENT_LIST_KEY = [PERSONAL_SCOPE, 'payments'];

function getPaymentQuery(paymentId) {
  return {
    queryKey: [PERSONAL_SCOPE, 'payment', paymentId],
    queryFn: createPaymentQueryFunction(() => getPayment(paymentId)),
    staleTime: 0,
  };
}

function cachePayment(payment) {
  queryClient.setQueryData(getPaymentQuery(payment.id).queryKey, payment);
}

/** Polls while the payment is processing. One that the statement has loaded shows at once. */
export function usePayment(paymentId) {
  const findListedPayment = () => findListedItem(PAYMENT_LIST_KEY, (payment) => payment.id === paymentId);
  return useScreenQuery({
    ...getPaymentQuery(paymentId),
    initialData: () => findListedPayment()?.item,
    initialDataUpdatedAt: () => findListedPayment()?.dataUpdatedAt,
    refetchInterval: ({ state }) => state.data?.status === 'processing' && PAYMENT_POLL_INTERVAL_MS,
  });
}

const fetchStatementPage = (range, cursor) => listPayments({ ...range, status: 'charged', cursor });

/** @param {import('../utils/statementPeriods').DateRange} range */
export function usePayments(range) {
  return usePagedScreenQuery({
    queryKey: [...PAYMENT_LIST_KEY, range],
    fetchPage: (cursor) => fetchStatementPage(range, cursor),
    // Every range is a part of the full list, which alone is kept on the phone.
    meta: { isMemoryOnly: Boolean(range.from) },
  });
}

/** @param {import('../utils/statementPeriods').DateRange} range */
export async function fetchAllPayments(range) {
  const payments = [];
  let cursor = null;
  do {
    const page = await fetchStatementPage(range, cursor);
    payments.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return payments;
}

/** A selection is locked whole or not at all, so its first bill leads to the payment. */
async function findCreatedPayment(bills) {
  const { items } = await listBills(isTicket(bills[0]) ? 'ticket' : 'fuel_fee', { status: 'unpaid' });
  const lockedBill = items.find((bill) => bill.status === 'processing' && getBillKey(bill) === getBillKey(bills[0]));
  const payment = lockedBill && (await getPayment(lockedBill.paymentId));
  return payment?.paymentUrl && payment.amount === sumBalances(bills) ? payment : null;
}

/** Takes the selected bills. They are refetched after a failure too, which may mean that the list is outdated. */
export function useCreatePayment() {
  const { paymentBrowser } = useDevice();
  return useWriteMutation({
    mutationFn: (bills) => createPayment(buildPaymentRequest(bills, paymentBrowser.returnUrl)),
    findResult: findCreatedPayment,
    onSuccess: cachePayment,
    onSettled: () => invalidateLedgerQueries(),
  });
}

async function findEndedPayment(paymentId) {
  const payment = await getPayment(paymentId);
  return payment.status === 'processing' ? null : payment;
}

export function useCancelPayment() {
  return useWriteMutation({
    mutationFn: cancelPayment,
    findResult: findEndedPayment,
    onSuccess: cachePayment,
    onSettled: () => invalidateLedgerQueries(),
  });
}

/** Takes a payment, opens its page and asks the server for the outcome once the user is back. */
export function useOpenPaymentPage() {
  const { t } = useLocale();
  const { paymentBrowser } = useDevice();
  return useMutation({
    mutationKey: PAYMENT_PAGE_KEY,
    // It outlives the component that starts it. Until it settles, garbage collection is retried at this interval.
    gcTime: 60_000,
    mutationFn: (payment) => {
      setPendingPaymentId(payment.id);
      return paymentBrowser.openPage(payment.paymentUrl);
    },
    onError: () => showToast(t('common.cannotOpenLink')),
    onSettled: () => {
      setPendingPaymentId(null);
      return invalidatePersonalQueries('payment');
    },
  });
}

/** Takes a payment's ID. It asks the server first, because a bill may have been settled since the last response. */
export function useResumePayment() {
  const openPaymentPage = useOpenPaymentPage();
  return useMutation({
    mutationFn: (paymentId) => queryClient.fetchQuery(getPaymentQuery(paymentId)),
    onSuccess: (payment) => payment.paymentUrl && openPaymentPage.mutate(payment),
  });
}

export function useIsPaymentPageOpen() {
  return useIsMutating({ mutationKey: PAYMENT_PAGE_KEY }) > 0;
}
