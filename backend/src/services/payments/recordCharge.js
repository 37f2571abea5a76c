import { eq, sql } from 'drizzle-orm';
import { payments, unmatchedCharges } from '../../db/schema/index.js';
import { getTaipeiDate } from '../../utils/time.js';
import { logPaymentChange } from './ledgerChanges.js';
import { getSourceStatuses } from './paymentTransitions.js';

function generateReceiptNo({ id }, paidAt) {
  return `LB${getTaipeiDate(paidAt).replaceAll('-', '')}${id.slice(0, 8).toUpperCase()}`;
}

/** Two reports are of the same charge unless both have a receipt number and the numbers differ. */
const isSameCharge = (receiptNo, otherReceiptNo) => !receiptNo || !otherReceiptNo || receiptNo === otherReceiptNo;

/**
 * Stores a success that the gateway reported. The first charge of the right amount settles the payment's bills. Any
 * other cannot be divided among them, and is stored as unmatched. A repeated report changes nothing.
 *
 * @param {import('../../gateways/paymentGateway.js').Order} order
 * @returns {Promise<'matched' | 'wrong_amount' | 'duplicate'>}
 */
export async function recordCharge(transaction, order, now) {
  const { orderId: paymentId, amount } = order;
  const receiptNo = order.receiptNo?.trim() || undefined;
  // The lock serializes the reports of one order.
  const [payment] = await transaction.select().from(payments).where(eq(payments.id, paymentId)).for('update');
  const charges = await transaction.select().from(unmatchedCharges).where(eq(unmatchedCharges.paymentId, paymentId));

  async function updatePayment(columns) {
    await transaction
      .update(payments)
      .set({ ...columns, updatedAt: sql`now()` })
      .where(eq(payments.id, paymentId));
    await logPaymentChange(transaction, paymentId);
  }

  async function saveUnmatchedCharge(storedCharge, chargedAmount) {
    const columns = { amount: chargedAmount, receiptNo };
    await transaction
      .insert(unmatchedCharges)
      .values({ id: storedCharge?.id, paymentId, payerRef: payment.payerRef, paidAt: now, ...columns })
      .onConflictDoUpdate({ target: unmatchedCharges.id, set: columns });
    await logPaymentChange(transaction, paymentId);
  }

  async function recordFirstCharge() {
    const storedCharge = charges.find((charge) => isSameCharge(charge.receiptNo, receiptNo));
    if (amount !== payment.amount) {
      await saveUnmatchedCharge(storedCharge, amount);
      return 'wrong_amount';
    }
    if (storedCharge) {
      // The gateway corrected its report. The row stays, so that the export withdraws the refund.
      await saveUnmatchedCharge(storedCharge, 0);
    }
    await updatePayment({
      status: 'succeeded',
      receiptNo: receiptNo ?? generateReceiptNo(payment, now),
      gatewayReceiptNo: receiptNo,
      paidAt: now,
      reconcileAt: null,
    });
    return 'matched';
  }

  async function recordLaterCharge() {
    const storedCharge = charges.find((charge) => charge.amount > 0 && charge.receiptNo === receiptNo);
    if (!receiptNo || receiptNo === payment.gatewayReceiptNo) {
      return 'matched';
    }
    if (!payment.gatewayReceiptNo && !storedCharge && amount === payment.amount) {
      await updatePayment({ gatewayReceiptNo: receiptNo });
      return 'matched';
    }
    await saveUnmatchedCharge(storedCharge, amount);
    return 'duplicate';
  }

  const canSucceed = getSourceStatuses('succeeded').includes(payment.status);
  return canSucceed ? recordFirstCharge() : recordLaterCharge();
}
