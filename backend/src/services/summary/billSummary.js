import { sumAmounts, sumBalances } from '../../utils/money.js';

const isProcessing = (bill) => bill.status === 'processing';

/** `bills` is ordered by due date. */
function createNotice(type, severity, screen, bills) {
  const date = bills[0]?.dueDate;
  const countOnDate = bills.filter((bill) => bill.dueDate === date).length;
  return { id: type, type, severity, screen, count: bills.length, amount: sumBalances(bills), date, countOnDate };
}

function createDeadlineNotices(billTypeName, screen, bills, today) {
  const overdueBills = bills.filter((bill) => bill.status === 'overdue');
  const dueBills = bills.filter((bill) => bill.status === 'unpaid' && bill.dueSoonDate <= today);
  return [
    createNotice(`${billTypeName}_overdue`, 'danger', screen, overdueBills),
    createNotice(`${billTypeName}_due`, 'warning', screen, dueBills),
  ].filter((notice) => notice.count > 0);
}

function createPaymentNotice({ id, amount }) {
  const type = 'payment_processing';
  return { id: `${type}:${id}`, type, severity: 'info', screen: 'Payment', amount, paymentId: id };
}

/** One refund opens its receipt, and several open the list of payments. */
function createRefundNotices(refunds) {
  if (refunds.length === 0) {
    return [];
  }
  const type = 'refund_due';
  const [paymentId, ...otherPaymentIds] = new Set(refunds.map((refund) => refund.paymentId));
  const target = otherPaymentIds.length > 0 ? { screen: 'Statement' } : { screen: 'Receipt', paymentId };
  return [{ id: type, type, severity: 'info', amount: sumAmounts(refunds), ...target }];
}

export async function summarizeBills({ session, today }, services) {
  const { ticketService, fuelFeeService, paymentService, refundService } = services;
  const { userRef, isForeignOrEntity } = session;
  const [tickets, fuelFees, refunds] = await Promise.all([
    ticketService.listUnpaidBills(userRef),
    isForeignOrEntity ? [] : fuelFeeService.listUnpaidBills(userRef),
    isForeignOrEntity ? [] : refundService.listUnpaidRefunds(userRef),
  ]);
  const bills = [...tickets, ...fuelFees];
  const payableBills = isForeignOrEntity ? [] : bills.filter((bill) => bill.isPayableOnline && !isProcessing(bill));
  const openPayments = bills.some(isProcessing) ? await paymentService.listOpenPayments(userRef) : [];

  return {
    amountDue: sumBalances(bills),
    payableAmount: sumBalances(payableBills),
    counterAmount: sumBalances(bills.filter((bill) => !bill.isPayableOnline)),
    ticketCount: tickets.length,
    fuelFeeCount: fuelFees.length,
    notices: [
      ...openPayments.map(createPaymentNotice),
      ...createDeadlineNotices('ticket', 'Tickets', tickets, today),
      ...createDeadlineNotices('fuel_fee', 'FuelFees', fuelFees, today),
      ...createRefundNotices(refunds),
    ],
    upcomingDates: [
      ...tickets.map(({ dueDate }) => ({ type: 'ticket_due', date: dueDate })),
      ...fuelFees.map(({ dueDate }) => ({ type: 'fuel_fee_due', date: dueDate })),
    ],
  };
}
