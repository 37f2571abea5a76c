/** @typedef {import('../services/api-types').components['schemas']} Schemas */
/** @typedef {Schemas['Ticket'] | Schemas['FuelFee']} Bill */
/** @typedef {Schemas['PaymentItem']['type']} BillType */

/** @param {Bill} bill */
export const isTicket = (bill) => 'ticketNo' in bill;

/** @param {Bill} bill A key that is unique across both types. */
export const getBillKey = (bill) => (isTicket(bill) ? `ticket:${bill.ticketNo}` : `fuel_fee:${bill.id}`);

/** @param {Bill} bill */
export const isOutstanding = (bill) => bill.status === 'unpaid' || bill.status === 'overdue';

/** @param {Bill} bill */
export const isPayable = (bill) => bill.isPayableOnline && isOutstanding(bill);

/** @param {Bill} bill */
export const isPartlyPaid = (bill) => bill.balance > 0 && bill.balance < bill.amount;

/** @param {Bill} bill A ticket from a list has no `receipts`, only the fields of its latest one. */
export function listReceipts({ receipts, status, paymentId, receiptNo, paidAt }) {
  return receipts ?? (paidAt && status !== 'processing' ? [{ paymentId, receiptNo, paidAt, amount: null }] : []);
}

/** @param {{ balance: number }[]} bills */
export const sumBalances = (bills) => bills.reduce((total, bill) => total + bill.balance, 0);

/** @param {Bill} bill The headline figure: what is left to pay, or the full amount once nothing is. */
export const getDisplayAmount = (bill) => (bill.balance > 0 ? bill.balance : bill.amount);

/**
 * @param {Bill[]} bills
 * @returns {Schemas['PaymentRequest']}
 */
export function buildPaymentRequest(bills, returnUrl) {
  return {
    ticketNos: bills.filter(isTicket).map((ticket) => ticket.ticketNo),
    fuelFeeIds: bills.filter((bill) => !isTicket(bill)).map((fuelFee) => fuelFee.id),
    expectedAmount: sumBalances(bills),
    returnUrl,
  };
}
