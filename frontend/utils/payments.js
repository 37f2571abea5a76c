/** @typedef {import('../services/api-types').components['schemas']} Schemas */

/**
 * A bill, a payment item or an unmatched charge. A response that an earlier release cached has only `refundDue`.
 *
 * @typedef {{ refundDue: number, refundedAmount?: number, refundedAt?: string | null }} Refund
 */

const sumField = (records, fieldName) => records.reduce((total, record) => total + (record[fieldName] ?? 0), 0);

/** @param {{ amount: number }[]} records */
export const sumAmounts = (records) => sumField(records, 'amount');

/** @param {Refund} refund */
export const getUnpaidRefund = ({ refundDue, refundedAmount = 0 }) => refundDue - refundedAmount;

/**
 * @param {Refund[]} refunds
 * @returns {Refund}
 */
export function sumRefunds(refunds) {
  const refundTimes = refunds.map((refund) => refund.refundedAt).filter(Boolean);
  return {
    refundDue: sumField(refunds, 'refundDue'),
    refundedAmount: sumField(refunds, 'refundedAmount'),
    refundedAt: refundTimes.sort().at(-1),
  };
}

/**
 * Everything that the gateway took for a payment.
 *
 * @param {Schemas['Payment']} payment
 * @returns {(Schemas['PaymentItem'] | Schemas['UnmatchedCharge'])[]} Each with its `receiptNo` and `paidAt`.
 */
export function listCharges({ status, receiptNo, paidAt, items, unmatchedCharges = [] }) {
  const paidItems = status === 'succeeded' ? items.map((item) => ({ ...item, receiptNo, paidAt })) : [];
  return [...paidItems, ...unmatchedCharges];
}

/**
 * @param {Schemas['PaymentItem'][]} items
 * @returns {{ plate: string, items: Schemas['PaymentItem'][] }[]} In plate order. Items without a plate come first.
 */
export function groupItemsByPlate(items) {
  const itemsByPlate = Map.groupBy(items, (item) => item.plate ?? '');
  return [...itemsByPlate.keys()].sort().map((plate) => ({ plate, items: itemsByPlate.get(plate) }));
}

/**
 * What can still be paid of an outdated payment, in the form that PayButton takes.
 *
 * @param {Schemas['Payment']} payment
 */
export function listRemainingBills({ items }) {
  return items
    .filter((item) => item.balance > 0 && item.change !== 'counter_only')
    .map(({ type, key, balance }) => (type === 'ticket' ? { ticketNo: key, balance } : { id: key, balance }));
}
