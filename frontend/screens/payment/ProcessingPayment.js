import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { CachedDataBanner } from '../../components/query/CachedDataBanner';
import { ResultScreen } from '../../components/ResultScreen';
import { useCancelPayment, useIsPaymentPageOpen, useResumePayment } from '../../hooks/usePayments';
import { useLocale } from '../../locales/useLocale';
import { useIsOnline } from '../../stores/connectivity';
import { showToast } from '../../stores/toastStore';
import { PaymentCard } from './PaymentCard';

function getAppearance(payment, isPageOpen) {
  if (isPageOpen) {
    return { icon: 'card-outline', tone: 'info', textKey: 'payment.pageOpen' };
  }
  if (!payment.paymentUrl) {
    return { icon: 'cloud-offline-outline', tone: 'warning', textKey: 'payment.unstarted' };
  }
  return { icon: 'hourglass-outline', tone: 'info', textKey: 'payment.confirming' };
}

/** A payment without an outcome: its page is not ready, is open, or was closed before the gateway decided. */
export function ProcessingPayment({ query }) {
  const { t } = useLocale();
  const isPageOpen = useIsPaymentPageOpen();
  const { icon, tone, textKey } = getAppearance(query.data, isPageOpen);
  return (
    <ResultScreen
      icon={icon}
      tone={tone}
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
  const { t, describeError } = useLocale();
  const isOnline = useIsOnline();
  const resumePayment = useResumePayment();
  const cancelPayment = useCancelPayment();
  // A toast, because a banner would stay after the gateway has recovered.
  const callbacks = { onError: (error) => showToast(describeError(error)) };

  if (!isOnline) {
    return <Button label={t('payment.confirming.offline')} isDisabled />;
  }
  return (
    <>
      {cancelPayment.isPending && <ErrorBanner error={cancelPayment.error} />}
      <Button
        label={t('payment.confirming.cancel')}
        variant="secondary"
        isLoading={cancelPayment.isPending}
        onPress={() => cancelPayment.mutate(payment.id, callbacks)}
      />
      <Button
        label={t(payment.paymentUrl ? 'payment.confirming.continue' : 'payment.confirming.pageUnavailable')}
        isDisabled={!payment.paymentUrl}
        isLoading={resumePayment.isPending}
        onPress={() => resumePayment.mutate(payment.id, callbacks)}
      />
    </>
  );
}
