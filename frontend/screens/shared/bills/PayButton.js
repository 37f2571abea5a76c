import { Button } from '../../../components/Button';
import { useCreatePayment, useOpenPaymentPage } from '../../../hooks/usePayments';
import { useLocale } from '../../../locales/useLocale';
import { openScreen } from '../../../navigation/navigationRef';
import { useIsLive, useIsOnline } from '../../../stores/connectivity';
import { hideToast, showToast } from '../../../stores/toastStore';
import { isTicket, sumBalances } from '../../../utils/bills';
import { MAX_PAYMENT_BILL_COUNT } from '../../../utils/billSelection';
import { formatMoney } from '../../../utils/formatters';

function getDisabledLabelKey({ isOnline, isLive, billCount }) {
  if (!isLive) {
    return isOnline ? 'bills.refreshToPay' : 'bills.connectToPay';
  }
  if (billCount === 0) {
    return 'bills.selectToPay';
  }
  return billCount > MAX_PAYMENT_BILL_COUNT ? 'bills.tooManyToPay' : null;
}

/** Starts a payment for `bills`, or says why it cannot. `query` is where the bills came from. */
export function PayButton({ bills, query, labelKey, variant, className }) {
  const { t, describeError } = useLocale();
  const isOnline = useIsOnline();
  const isLive = useIsLive(query);
  const createPayment = useCreatePayment();
  const openPaymentPage = useOpenPaymentPage();

  async function startPayment() {
    hideToast();
    try {
      const payment = await createPayment.mutateAsync(bills);
      openScreen('Payment', { paymentId: payment.id });
      openPaymentPage.mutate(payment);
    } catch (error) {
      showToast(describeError(error));
    }
  }

  const disabledLabelKey = getDisabledLabelKey({ isOnline, isLive, billCount: bills.length });
  if (disabledLabelKey) {
    return (
      <Button label={t(disabledLabelKey, { maxCount: MAX_PAYMENT_BILL_COUNT })} isDisabled className={className} />
    );
  }

  const defaultLabelKey = bills.every(isTicket) ? 'bills.payTickets' : 'bills.payBills';
  const label = t(labelKey ?? defaultLabelKey, {
    billCount: bills.length,
    amount: formatMoney(sumBalances(bills)),
  });
  return (
    <Button
      label={label}
      variant={variant}
      isLoading={createPayment.isPending}
      onPress={startPayment}
      className={className}
    />
  );
}
