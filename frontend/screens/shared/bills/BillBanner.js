import { Banner } from '../../../components/Banner';
import { useLocale } from '../../../locales/useLocale';
import { isPartlyPaid, isTicket } from '../../../utils/bills';
import { formatMoney } from '../../../utils/formatters';
import { RefundBanner } from './RefundBanner';

function getExplanation(bill) {
  if (bill.isReassigned) {
    return { tone: 'neutral', textKey: 'reassigned' };
  }
  if (bill.isVoided) {
    return { tone: 'neutral', textKey: 'withdrawn' };
  }
  return isPartlyPaid(bill) ? { tone: 'warning', textKey: 'partlyPaid' } : null;
}

/**
 * Explains a bill that is withdrawn, reassigned or partly paid, and its refund. It renders nothing for any other bill.
 *
 * @param {{ bill: import('../../../utils/bills').Bill }} props
 */
export function BillBanner({ bill }) {
  const { t } = useLocale();
  const explanation = getExplanation(bill);
  const values = {
    context: isTicket(bill) ? undefined : 'fuelFee',
    amount: formatMoney(bill.amount),
    paidAmount: formatMoney(bill.amount - bill.balance),
    balance: formatMoney(bill.balance),
  };
  return (
    <>
      {explanation && (
        <Banner
          tone={explanation.tone}
          title={t(`payment.bill.${explanation.textKey}.title`, values)}
          message={t(`payment.bill.${explanation.textKey}.message`, values)}
        />
      )}
      <RefundBanner refund={bill} />
    </>
  );
}
