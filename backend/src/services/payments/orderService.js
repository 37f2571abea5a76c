import { addHours } from 'date-fns/addHours';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { payments } from '../../db/schema/index.js';
import { createApiError, createNotFoundError } from '../../utils/apiError.js';
import { getSourceStatuses } from './paymentTransitions.js';

const FINAL_QUERY_DELAY_HOURS = 24;
const ORDER_DESCRIPTION = '交通罰鍰及規費 Traffic fines and fees';

/** Keeps a payment consistent with its order at the gateway. No other module changes a payment's status. */
export function createOrderService({ database, paymentGateway, clock, config, logger }) {
  /** Does nothing if the stored status cannot move to `status`, so repeated and late reports are harmless. */
  async function updateStatus(payment, status, receiptNo) {
    const now = clock.now();
    const outcomeColumns =
      status === 'succeeded'
        ? { receiptNo, paidAt: now, reconcileAt: null }
        : { reconcileAt: addHours(now, FINAL_QUERY_DELAY_HOURS) };
    await database
      .update(payments)
      .set({ status, ...outcomeColumns, updatedAt: sql`now()` })
      .where(and(eq(payments.id, payment.id), inArray(payments.status, getSourceStatuses(status))));
  }

  async function applyOrder(payment, order) {
    if (order.status === 'processing') {
      return;
    }
    if (order.status === 'succeeded' && order.amount !== payment.amount) {
      const message = `orderId ${payment.id} succeeded with amount ${order.amount}; expected ${payment.amount}`;
      logger.error({ paymentId: payment.id }, message);
      throw createApiError(409, 'amount_mismatch', message);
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
