import { useEffect } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { ResultScreen } from '../../components/ResultScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { usePayment } from '../../hooks/usePayments';
import { useLocale } from '../../locales/useLocale';
import { showToast } from '../../stores/toastStore';
import { HOTLINE_NUMBER } from '../../utils/contacts';
import { formatMoney } from '../../utils/formatters';
import { PaymentCard } from './PaymentCard';
import { ProcessingPayment } from './ProcessingPayment';
import { ShareReceiptButton } from './ShareReceiptButton';

/** Follows one payment to its outcome, which comes only from the server. */
export function PaymentScreen({ navigation, route }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const query = usePayment(route.params.paymentId);
  const payment = query.data;
  const status = payment?.status;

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
    case 'succeeded':
      return <SucceededPayment payment={payment} onDone={() => navigation.popToTop()} />;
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

function SucceededPayment({ payment, onDone }) {
  const { t } = useLocale();
  return (
    <ResultScreen
      icon="checkmark"
      tone="success"
      title={t('payment.succeeded.title')}
      figure={formatMoney(payment.amount)}
      actions={
        <>
          <ShareReceiptButton payment={payment} variant="secondary" />
          <Button label={t('common.done')} onPress={onDone} />
        </>
      }
    >
      <PaymentCard payment={payment} />
      <Text variant="small" color="muted" className="text-center">
        {t('payment.succeeded.note')}
      </Text>
    </ResultScreen>
  );
}

function FailedPayment({ payment, onBack }) {
  const { t } = useLocale();
  return (
    <ResultScreen
      icon="close"
      tone="danger"
      title={t('payment.failed.title')}
      message={t('payment.failed.message')}
      actions={<Button label={t('payment.failed.action')} onPress={onBack} />}
    >
      {payment.unmatchedAmount > 0 && (
        <Banner
          tone="warning"
          message={t('payment.failed.unmatchedAmount', {
            amount: formatMoney(payment.unmatchedAmount),
            hotline: HOTLINE_NUMBER,
          })}
        />
      )}
      <PaymentCard payment={payment} />
    </ResultScreen>
  );
}
