import { sumAmounts } from '../../utils/money.js';

function serializeItem({ type, key, bill, amount, balance, change, refundDue, refundedAmount, refundedAt }) {
  const { plate, issuedAt, place, placeEn, offence, offenceEn, year, quarter } = bill;
  const description = { plate, issuedAt, place, placeEn, offence, offenceEn, year, quarter };
  return { type, key, ...description, amount, balance, change, refundDue, refundedAmount, refundedAt };
}

function serializeCharge({ receiptNo, paidAt, amount, refundDue, refundedAmount, refundedAt }) {
  return { receiptNo, paidAt, amount, refundDue, refundedAmount, refundedAt };
}

/** Converts a row of `payments`, with its rows of paymentItemQuery.js, to the API's payment. */
export function serializePayment(payment, items, charges) {
  const { id, status, amount, paymentUrl, receiptNo, paidAt, createdAt } = payment;
  const isOutdated = items.some((item) => item.change);
  return {
    id,
    status,
    amount,
    isOutdated,
    paymentUrl: status === 'processing' && !isOutdated ? paymentUrl : null,
    receiptNo: receiptNo ?? charges[0]?.receiptNo ?? null,
    paidAt: paidAt ?? charges[0]?.paidAt ?? null,
    createdAt,
    items: items.map(serializeItem),
    unmatchedAmount: sumAmounts(charges) || undefined,
    unmatchedCharges: charges.map(serializeCharge),
  };
}
