import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useLocale } from '../../../locales/useLocale';
import { openScreen } from '../../../navigation/navigationRef';
import { listReceipts } from '../../../utils/bills';
import { formatMoney, joinDetails, joinLabels, spellOut } from '../../../utils/formatters';

/**
 * Every payment that the person has made for a bill. One made here opens its receipt. It renders nothing without any.
 *
 * @param {{ bill: import('../../../utils/bills').Bill }} props
 */
export function BillReceipts({ bill }) {
  const { t } = useLocale();
  const receipts = listReceipts(bill);
  if (receipts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('payment.bill.receipts')} />
      <ListCard>
        {receipts.map((receipt) => (
          <ReceiptRow key={receipt.paymentId ?? 'elsewhere'} {...receipt} />
        ))}
      </ListCard>
    </>
  );
}

function ReceiptRow({ paymentId, receiptNo, paidAt, amount }) {
  const { t, formatDate } = useLocale();
  const title = joinDetails(
    t(paymentId ? 'payment.bill.paidHere' : 'payment.bill.paidElsewhere'),
    amount && formatMoney(amount),
  );
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(formatDate(paidAt), receiptNo)}
      label={joinLabels(
        title,
        formatDate(paidAt),
        receiptNo && t('payment.receipt.receiptNo'),
        receiptNo && spellOut(receiptNo),
      )}
      onPress={paymentId && (() => openScreen('Receipt', { paymentId }))}
    />
  );
}
