import { createApiError, createInvalidRequestError } from '../../utils/apiError.js';
import { sumAmounts } from '../../utils/money.js';

function freezeBill(bill, detailColumns) {
  const fieldNames = [...Object.keys(detailColumns), 'amount', 'dueDate'];
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, bill[fieldName]]));
}

function convertToItem({ name, keyField, detailColumns }, bill) {
  const label = `${keyField} ${bill[keyField]}`;
  if (bill.status === 'processing') {
    throw createApiError(409, 'payment_in_progress', `${label} is in the open payment ${bill.paymentId}`);
  }
  if (bill.isVoided) {
    throw createApiError(409, 'not_payable', `${label} was withdrawn`);
  }
  if (bill.status === 'paid') {
    throw createApiError(409, 'not_payable', `${label} has status "paid"; expected "unpaid" or "overdue"`);
  }
  if (!bill.isPayableOnline) {
    throw createApiError(409, 'not_payable', `${label} has isPayableOnline false`);
  }
  return { billType: name, billKey: bill[keyField], amount: bill.balance, bill: freezeBill(bill, detailColumns) };
}

/** Returns the items and the total of a payment request, or throws if any part of it cannot be paid as requested. */
export async function priceSelection({ transaction, billServices, payerRef, paymentRequest }) {
  const items = [];
  for (const { billType, getBillRows } of billServices) {
    const bills = await getBillRows(transaction, payerRef, paymentRequest[billType.selectionField] ?? []);
    items.push(...bills.map((bill) => convertToItem(billType, bill)));
  }
  if (items.length === 0) {
    throw createInvalidRequestError('ticketNos and fuelFeeIds are both empty; expected at least one key');
  }

  const { expectedAmount } = paymentRequest;
  const amount = sumAmounts(items);
  if (amount !== expectedAmount) {
    throw createApiError(409, 'amount_changed', `expectedAmount is ${expectedAmount}; the current total is ${amount}`);
  }
  return { items, amount };
}
