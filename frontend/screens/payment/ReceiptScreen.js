import { Footer } from '../../components/Footer';
import { Screen } from '../../components/Screen';
import { usePayment } from '../../hooks/usePayments';
import { useLocale } from '../../locales/useLocale';
import { ReceiptList } from './ReceiptList';
import { ShareReceiptButton } from './ShareReceiptButton';
import { UnmatchedPayment } from './UnmatchedPayment';

/** A past payment, reopened from a bill, the statement or a refund notice. */
export function ReceiptScreen({ route }) {
  const { t } = useLocale();
  const query = usePayment(route.params.paymentId);
  const payment = query.data;
  const hasSucceeded = payment?.status === 'succeeded';

  if (!hasSucceeded && payment?.unmatchedAmount > 0) {
    return <UnmatchedPayment payment={payment} />;
  }
  return (
    <Screen>
      {/* The cache can still hold the payment as it was before its success, which is no receipt. */}
      <ReceiptList
        query={hasSucceeded ? query : { ...query, data: undefined }}
        icon="receipt-outline"
        title={t('bills.status.paid')}
      />
      {hasSucceeded && (
        <Footer>
          <ShareReceiptButton payment={payment} />
        </Footer>
      )}
    </Screen>
  );
}
