import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { ResultScreen } from '../../components/ResultScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useScreenReaderMessage } from '../../components/useScreenReaderMessage';
import { useDevice } from '../../device/DeviceContext';
import { usePayment } from '../../hooks/usePayments';
import { useLocale } from '../../locales/useLocale';
import { showToast } from '../../stores/toastStore';
import { OutdatedPayment } from './OutdatedPayment';
import { PaymentCard } from './PaymentCard';
import { ProcessingPayment } from './ProcessingPayment';
import { ReceiptList } from './ReceiptList';
import { ShareReceiptButton } from './ShareReceiptButton';
import { UnmatchedPayment } from './UnmatchedPayment';

function getDisplayStatus({ status, isOutdated }) {
  return isOutdated && (status === 'processing' || status === 'cancelled') ? 'outdated' : status;
}

/** Follows one payment to its outcome, which comes only from the server. */
export function PaymentScreen({ navigation, route }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const query = usePayment(route.params.paymentId);
  const payment = query.data;
  const status = payment && getDisplayStatus(payment);

  useEffect(() => {
    if (status === 'succeeded') {
      haptics.notifySuccess();
    } else if (status === 'failed') {
      haptics.notifyFailure();
    } else if (status === 'cancelled') {
      showToast(t('payment.cancelled'));
      navigation.goBack();
    }
  }, [status, haptics, navigation, t]);

  switch (status) {
    case 'processing':
      return <ProcessingPayment query={query} />;
    case 'outdated':
      return <OutdatedPayment query={query} onDone={() => navigation.goBack()} />;
    case 'succeeded':
      return <SucceededPayment query={query} onDone={() => navigation.popToTop()} />;
    case 'failed':
      return <FailedPayment payment={payment} onBack={() => navigation.goBack()} />;
    default:
      return (
        <Screen>
          <QueryScrollView query={query} errorTitle={t('payment.loadError')}>
            {() => null}
          </QueryScrollView>
        </Screen>
      );
  }
}

function SucceededPayment({ query, onDone }) {
  const { t } = useLocale();
  const title = t('payment.succeeded.title');
  useScreenReaderMessage(title);
  return (
    <Screen>
      <ReceiptList
        query={query}
        icon="checkmark"
        title={title}
        ListFooterComponent={
          <Text variant="small" color="muted" className="text-center">
            {t('payment.succeeded.note')}
          </Text>
        }
      />
      <Footer>
        <ShareReceiptButton payment={query.data} variant="secondary" />
        <Button label={t('common.done')} onPress={onDone} />
      </Footer>
    </Screen>
  );
}

function FailedPayment({ payment, onBack }) {
  const { t } = useLocale();
  const retryButton = <Button label={t('payment.failed.action')} onPress={onBack} />;
  if (payment.unmatchedAmount > 0) {
    return <UnmatchedPayment payment={payment} actions={retryButton} />;
  }
  return (
    <ResultScreen
      icon="close"
      tone="danger"
      title={t('payment.failed.title')}
      message={t('payment.failed.message')}
      actions={retryButton}
    >
      <PaymentCard payment={payment} />
    </ResultScreen>
  );
}
