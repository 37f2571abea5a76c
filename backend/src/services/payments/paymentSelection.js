import { createApiError, createInvalidRequestError } from '../../utils/apiError.js';

function convertToItem({ name, keyField }, bill) {
  const label = `${keyField} ${bill[keyField]}`;
  if (bill.status === 'processing') {
    throw createApiError(409, 'payment_in_progress', `${label} is in the open payment ${bill.paymentId}`);
  }
  if (bill.status === 'paid') {
    throw createApiError(409, 'not_payable', `${label} has status "paid"; expected "unpaid" or "overdue"`);
  }
  if (!bill.isPayableOnline) {
    throw createApiError(409, 'not_payable', `${label} has isPayableOnline false`);
  }
  return { billType: name, billKey: bill[keyField], amount: bill.balance };
}

/** Returns the items and the total of a payment request, or throws if any part of it cannot be paid as requested. */
export async function priceSelection({ transaction, billServices, payerRef, paymentRequest }) {
  const items = [];
  for (const { billType, getBills } of billServices) {
    const bills = await getBills(transaction, payerRef, paymentRequest[billType.selectionField] ?? []);
    items.push(...bills.map((bill) => convertToItem(billType, bill)));
  }
  if (items.length === 0) {
    throw createInvalidRequestError('ticketNos and fuelFeeIds are both empty; expected at least one key');
  }

  const { expectedAmount } = paymentRequest;
  const amount = items.reduce((total, item) => total + item.amount, 0);
  if (amount !== expectedAmount) {
    throw createApiError(409, 'amount_changed', `expectedAmount is ${expectedAmount}; the current total is ${amount}`);
  }
  return { items, amount };
}
