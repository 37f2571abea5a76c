import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useDevice } from '../device/DeviceContext';
import { useLocale } from '../locales/useLocale';
import { cancelPayment, createPayment, getPayment } from '../services/paymentService';
import { invalidatePersonalQueries, PERSONAL_SCOPE, queryClient } from '../services/queryClient';
import { setPendingPaymentId } from '../stores/pendingPaymentStore';
import { showToast } from '../stores/toastStore';
import { buildPaymentRequest } from '../utils/bills';
import { useScreenQuery } from './useScreenQuery';
import { useWriteMutation } from './useWriteMutation';

const PAYMENT_POLL_INTERVAL_MS = 3000;
const PAYMENT_PAGE_KEY = ['paymentPage'];

const getPaymentKey = (paymentId) => [PERSONAL_SCOPE, 'payment', paymentId];

function invalidateBills() {
  invalidatePersonalQueries('bills');
  invalidatePersonalQueries('summary');
}

function cachePayment(payment) {
  queryClient.setQueryData(getPaymentKey(payment.id), payment);
}

async function fetchPayment(paymentId) {
  const payment = await getPayment(paymentId);
  if (payment.status !== queryClient.getQueryData(getPaymentKey(paymentId))?.status) {
    invalidateBills();
  }
  return payment;
}

/** Polls while the payment is processing. */
export function usePayment(paymentId) {
  return useScreenQuery({
    queryKey: getPaymentKey(paymentId),
    queryFn: () => fetchPayment(paymentId),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.status === 'processing' && PAYMENT_POLL_INTERVAL_MS,
  });
}

/** Takes the selected bills. They are refetched after a failure too, which may mean that the list is outdated. */
export function useCreatePayment() {
  const { paymentBrowser } = useDevice();
  return useWriteMutation({
    mutationFn: (bills) => createPayment(buildPaymentRequest(bills, paymentBrowser.returnUrl)),
    onSuccess: cachePayment,
    onSettled: invalidateBills,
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
    onSettled: invalidateBills,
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

export function useIsPaymentPageOpen() {
  return useIsMutating({ mutationKey: PAYMENT_PAGE_KEY }) > 0;
}
