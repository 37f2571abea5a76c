import { formatMoney, joinDetails, spellOut } from '../../utils/formatters';
import { getBillTitle } from '../shared/bills/describeBill';
import { getRefundStatus } from '../shared/bills/describeRefund';

/** @typedef {import('../../services/api-types').components['schemas']} Schemas */
/** @typedef {import('../../locales/useLocale').Localizer} Localizer */

/** A payment that an earlier release cached can lack its number, which is then its ID. */
export const getReceiptNo = (payment) => payment.receiptNo ?? payment.id;

/** @param {Schemas['Session']} session */
export const describePayer = ({ name, maskedNationalId }) => joinDetails(name, maskedNationalId);

/**
 * What a receipt leads with, on the screen and in the PDF.
 *
 * @param {Schemas['Payment']} payment
 * @param {Localizer} localizer
 */
export function listReceiptFields(payment, session, { t, formatDateTime }) {
  const receiptNo = getReceiptNo(payment);
  return [
    { label: t('payment.receipt.receiptNo'), value: receiptNo, spokenValue: spellOut(receiptNo) },
    { label: t('payment.receipt.paidAt'), value: formatDateTime(payment.paidAt) },
    { label: t('payment.receipt.payer'), value: describePayer(session) },
    { label: t('payment.receipt.total'), value: formatMoney(payment.amount) },
  ];
}

/**
 * @param {Schemas['PaymentItem']} item
 * @param {Localizer} localizer
 */
export function describePaymentItem(item, localizer) {
  const date = item.issuedAt && localizer.formatDate(item.issuedAt);
  return {
    title: getBillTitle(item, localizer),
    details: joinDetails(date, item.key),
    spokenDetails: joinDetails(date, spellOut(item.key)),
    amount: formatMoney(item.amount),
  };
}

/** @returns {object | null} Props for a Pill: what has happened to an item since its payment succeeded. */
export function getPaidItemStatus(item, localizer) {
  if (item.balance > 0) {
    return { tone: 'warning', label: localizer.t('payment.receipt.balance', { amount: formatMoney(item.balance) }) };
  }
  return getRefundStatus(item, localizer);
}

/** @returns {object | null} Props for a Pill: why an item can no longer be paid as it was. */
export function getChangeStatus({ change, balance }, { t }) {
  return change ? { tone: 'warning', label: t(`payment.changes.${change}`, { amount: formatMoney(balance) }) } : null;
}
