import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { CachedDataBanner } from '../../components/query/CachedDataBanner';
import { ResultScreen } from '../../components/ResultScreen';
import { useCancelPayment, useIsPaymentPageOpen, useOpenPaymentPage } from '../../hooks/usePayments';
import { useLocale } from '../../locales/useLocale';
import { useIsOnline } from '../../stores/connectivity';
import { PaymentCard } from './PaymentCard';

/** A payment without an outcome: its page is open, or was closed before the gateway decided. */
export function ProcessingPayment({ query }) {
  const { t } = useLocale();
  const isPageOpen = useIsPaymentPageOpen();
  const textKey = isPageOpen ? 'payment.pageOpen' : 'payment.confirming';
  return (
    <ResultScreen
      icon={isPageOpen ? 'card-outline' : 'hourglass-outline'}
      tone="info"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      actions={!isPageOpen && <ProcessingActions payment={query.data} />}
    >
      <CachedDataBanner query={query} />
      <PaymentCard payment={query.data} />
    </ResultScreen>
  );
}

function ProcessingActions({ payment }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const openPaymentPage = useOpenPaymentPage();
  const cancelPayment = useCancelPayment();

  if (!isOnline) {
    return <Button label={t('payment.confirming.offline')} isDisabled />;
  }
  return (
    <>
      <ErrorBanner error={cancelPayment.error} />
      <Button
        label={t('payment.confirming.cancel')}
        variant="secondary"
        isLoading={cancelPayment.isPending}
        onPress={() => cancelPayment.mutate(payment.id)}
      />
      <Button
        label={t(payment.paymentUrl ? 'payment.confirming.continue' : 'payment.confirming.pageUnavailable')}
        isDisabled={!payment.paymentUrl}
        onPress={() => openPaymentPage.mutate(payment)}
      />
    </>
  );
}
