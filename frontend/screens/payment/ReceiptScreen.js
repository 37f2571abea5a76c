import { Figure } from '../../components/Figure';
import { Footer } from '../../components/Footer';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { usePayment } from '../../hooks/usePayments';
import { useLocale } from '../../locales/useLocale';
import { formatMoney } from '../../utils/formatters';
import { PaymentCard } from './PaymentCard';
import { ShareReceiptButton } from './ShareReceiptButton';

/** The receipt of a succeeded payment, reopened from the history. */
export function ReceiptScreen({ route }) {
  const { t } = useLocale();
  const query = usePayment(route.params.paymentId);
  return (
    <Screen>
      <QueryScrollView query={query} errorTitle={t('payment.receipt.loadError')}>
        {(payment) => (
          <>
            <StatusMessage icon="receipt-outline" tone="success" title={t('bills.status.paid')} className="py-4">
              <Figure value={formatMoney(payment.amount)} />
            </StatusMessage>
            <PaymentCard payment={payment} />
          </>
        )}
      </QueryScrollView>
      {query.data?.status === 'succeeded' && (
        <Footer>
          <ShareReceiptButton payment={query.data} />
        </Footer>
      )}
    </Screen>
  );
}
