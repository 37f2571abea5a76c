import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ResultScreen } from '../../components/ResultScreen';
import { useLocale } from '../../locales/useLocale';
import { formatMoney, spellOut } from '../../utils/formatters';
import { listCharges, sumRefunds } from '../../utils/payments';
import { RefundBanner } from '../shared/bills/RefundBanner';
import { PaymentCard } from './PaymentCard';

/** A payment that settled no bill, because the gateway charged the wrong amount. */
export function UnmatchedPayment({ payment, actions }) {
  const { t } = useLocale();
  const charges = listCharges(payment);
  return (
    <ResultScreen
      icon="alert"
      tone="warning"
      title={t('payment.unmatched.title')}
      message={t('payment.unmatched.message', {
        chargedAmount: formatMoney(payment.unmatchedAmount),
        amount: formatMoney(payment.amount),
      })}
      actions={actions}
    >
      <RefundBanner refund={sumRefunds(charges)} />
      {charges.map((charge) => (
        <ChargeCard key={charge.receiptNo ?? charge.paidAt} {...charge} />
      ))}
      <PaymentCard payment={payment} />
    </ResultScreen>
  );
}

function ChargeCard({ receiptNo, paidAt, amount }) {
  const { t, formatDateTime } = useLocale();
  return (
    <Card className="gap-3.5">
      {Boolean(receiptNo) && (
        <DetailRow label={t('payment.receipt.receiptNo')} value={receiptNo} spokenValue={spellOut(receiptNo)} />
      )}
      <DetailRow label={t('payment.receipt.paidAt')} value={formatDateTime(paidAt)} />
      <DetailRow label={t('payment.unmatched.amount')} value={formatMoney(amount)} />
    </Card>
  );
}
