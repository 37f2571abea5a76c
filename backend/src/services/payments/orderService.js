import { addHours } from 'date-fns/addHours';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { payments } from '../../db/schema/index.js';
import { createNotFoundError } from '../../utils/apiError.js';
import { getSourceStatuses } from './paymentTransitions.js';

const FINAL_QUERY_DELAY_HOURS = 24;
const ORDER_DESCRIPTION = '交通罰鍰及規費 Traffic fines and fees';
// Not null, so that the export withdraws the refund that it has reported.
const CORRECTED_UNMATCHED_AMOUNT = sql`case when ${payments.unmatchedAmount} is not null then 0 end`;

/** Keeps a payment consistent with its order at the gateway. No other module changes a payment's status. */
export function createOrderService({ database, paymentGateway, clock, config, logger }) {
  /** Does nothing if the stored status cannot move to `status`, so repeated and late reports are harmless. */
  async function updateStatus(payment, status, receiptNo) {
    const now = clock.now();
    const outcomeColumns =
      status === 'succeeded'
        ? { receiptNo, paidAt: now, reconcileAt: null, unmatchedAmount: CORRECTED_UNMATCHED_AMOUNT }
        : { reconcileAt: addHours(now, FINAL_QUERY_DELAY_HOURS) };
    await database
      .update(payments)
      .set({ status, ...outcomeColumns, updatedAt: sql`now()` })
      .where(and(eq(payments.id, payment.id), inArray(payments.status, getSourceStatuses(status))));
  }

  /**
   * Money that does not match the payment cannot be divided among its bills. It is recorded as due for refund, and then
   * the payment fails, so that the bills can be paid before their due dates.
   */
  async function rejectUnmatchedOrder(payment, { amount, receiptNo }) {
    const isNewReport = sql`${payments.unmatchedAmount} is distinct from ${amount}`;
    await database
      .update(payments)
      .set({ unmatchedAmount: amount, receiptNo, paidAt: clock.now(), updatedAt: sql`now()` })
      .where(and(eq(payments.id, payment.id), ne(payments.status, 'succeeded'), isNewReport));
    logger.error({ paymentId: payment.id, amount, expectedAmount: payment.amount }, 'payment amount mismatch');
    await updateStatus(payment, 'failed');
  }

  async function applyOrder(payment, order) {
    if (order.status === 'processing') {
      return;
    }
    if (order.status === 'succeeded' && order.amount !== payment.amount) {
      await rejectUnmatchedOrder(payment, order);
      return;
    }
    await updateStatus(payment, order.status, order.receiptNo);
  }

  return {
    /** Idempotent. Stores the URL of the payment page. */
    async createOrder(payment) {
      const { paymentUrl } = await paymentGateway.createOrder({
        orderId: payment.id,
        amount: payment.amount,
        description: ORDER_DESCRIPTION,
        callbackUrl: `${config.publicUrl}/payments/callback`,
        returnUrl: payment.returnUrl,
      });
      await database.update(payments).set({ paymentUrl }).where(eq(payments.id, payment.id));
    },

    /** Stores the order's outcome, if it has one. Returns the order, or null if the gateway does not know it. */
    async refreshOrder(payment) {
      const order = await paymentGateway.findOrder(payment.id);
      if (order) {
        await applyOrder(payment, order);
      }
      return order;
    },

    async cancelOrder(payment) {
      const order = await paymentGateway.cancelOrder(payment.id);
      await (order ? applyOrder(payment, order) : updateStatus(payment, 'cancelled'));
    },

    failUnknownOrder(payment) {
      return updateStatus(payment, 'failed');
    },

    async applyCallback(order) {
      const [payment] = await database.select().from(payments).where(eq(payments.id, order.orderId));
      if (!payment) {
        throw createNotFoundError('orderId', order.orderId);
      }
      await applyOrder(payment, order);
    },
  };
}
