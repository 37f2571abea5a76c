import { formatMoney } from '../../../utils/formatters';
import { getUnpaidRefund } from '../../../utils/payments';

/**
 * @param {import('../../../utils/payments').Refund} refund
 * @param {import('../../../locales/useLocale').Localizer} localizer
 * @returns {{ tone: import('../../../theme/tones').Tone, label: string } | null} Props for a Pill.
 */
export function getRefundStatus(refund, { t, formatDate }) {
  const unpaidRefund = getUnpaidRefund(refund);
  if (unpaidRefund > 0) {
    return { tone: 'info', label: t('bills.status.refundDue', { amount: formatMoney(unpaidRefund) }) };
  }
  if (refund.refundedAmount > 0) {
    const values = { amount: formatMoney(refund.refundedAmount), date: formatDate(refund.refundedAt) };
    return { tone: 'success', label: t('payment.refund.paid.status', values) };
  }
  return null;
}
