import { formatMoney, joinDetails } from '../../utils/formatters';
import { getBillTitle } from '../shared/bills/describeBill';

/** @typedef {import('../../services/api-types').components['schemas']} Schemas */

/**
 * The text of one receipt line, for the screen and the PDF.
 *
 * @param {Schemas['PaymentItem']} item
 * @param {import('../../locales/useLocale').Localizer} localizer
 */
export function describePaymentItem(item, localizer) {
  return {
    key: `${item.type}:${item.key}`,
    label: joinDetails(getBillTitle(item, localizer), item.key),
    amount: formatMoney(item.amount),
  };
}

/** @returns {string | null} The refund or balance that remains on an item of a succeeded payment. */
export function describeAdjustment(item, { t }) {
  if (item.refundDue > 0) {
    return t('bills.status.refundDue', { amount: formatMoney(item.refundDue) });
  }
  return item.balance > 0 ? t('payment.receipt.balance', { amount: formatMoney(item.balance) }) : null;
}

/** @param {Schemas['Payment']} payment */
export function listPlates(payment) {
  return [...new Set(payment.items.map((item) => item.plate).filter(Boolean))];
}

/** The gateway's `receiptNo` is optional; the payment's ID identifies the order as well. */
export const getReceiptNo = (payment) => payment.receiptNo ?? payment.id;
