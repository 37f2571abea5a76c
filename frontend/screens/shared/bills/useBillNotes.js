import { useLocale } from '../../../locales/useLocale';
import { useIsMarkedAsPaid } from '../../../stores/storePaymentStore';
import { getRequestStatus } from '../ticketRequests/describeRequest';

/** Returns the props of a Pill for each thing that the person has done about `bill` other than paying it here. */
export function useBillNotes(bill) {
  const { t } = useLocale();
  const isMarkedAsPaid = useIsMarkedAsPaid(bill);
  return [
    bill.request && getRequestStatus(bill.request, t),
    isMarkedAsPaid && { tone: 'success', label: t('storePayment.marked.status') },
  ].filter(Boolean);
}
