import { Banner } from '../../../components/Banner';
import { useLocale } from '../../../locales/useLocale';
import { HOTLINE_NUMBER } from '../../../utils/contacts';
import { formatMoney } from '../../../utils/formatters';
import { getUnpaidRefund } from '../../../utils/payments';

/**
 * Says what is still due back and how it will be paid, and what has been refunded. It renders nothing without a refund.
 *
 * @param {{ refund: import('../../../utils/payments').Refund }} props
 */
export function RefundBanner({ refund }) {
  const { t, formatDate } = useLocale();
  const unpaidRefund = getUnpaidRefund(refund);
  return (
    <>
      {unpaidRefund > 0 && (
        <Banner
          icon="arrow-undo-circle"
          title={t('payment.refund.due.title', { amount: formatMoney(unpaidRefund) })}
          message={t('payment.refund.due.message', { hotline: HOTLINE_NUMBER })}
        />
      )}
      {refund.refundedAmount > 0 && (
        <Banner
          tone="success"
          title={t('payment.refund.paid.title', { date: formatDate(refund.refundedAt) })}
          message={t('payment.refund.paid.message', { amount: formatMoney(refund.refundedAmount) })}
        />
      )}
    </>
  );
}
