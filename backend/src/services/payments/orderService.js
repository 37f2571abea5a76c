import { addHours } from 'date-fns/addHours';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { payments } from '../../db/schema/index.js';
import { createNotFoundError } from '../../utils/apiError.js';
import { getSourceStatuses } from './paymentTransitions.js';
import { recordCharge } from './recordCharge.js';

const FINAL_QUERY_DELAY_HOURS = 24;
const ORDER_DESCRIPTION = '交通罰鍰及規費 Traffic fines and fees';

/** Keeps a payment consistent with its order at the gateway. No other service changes a payment's status. */
export function createOrderService({ database, paymentGateway, clock, config, logger }) {
  /** Returns false if the payment cannot move to `status` or fails `condition`, so repeated and late reports are harmless. */
  async function closePayment(payment, status, condition) {
    const { rowCount } = await database
      .update(payments)
      .set({ status, reconcileAt: addHours(clock.now(), FINAL_QUERY_DELAY_HOURS), updatedAt: sql`now()` })
      .where(and(eq(payments.id, payment.id), inArray(payments.status, getSourceStatuses(status)), condition));
    return rowCount > 0;
  }

  async function applySuccess(payment, order) {
    const outcome = await runTransaction(database, (transaction) => recordCharge(transaction, order, clock.now()));
    const logFields = { paymentId: payment.id, amount: order.amount, expectedAmount: payment.amount };
    if (outcome === 'duplicate') {
      logger.error(logFields, 'payment charged again with another receipt');
    } else if (outcome === 'wrong_amount') {
      logger.error(logFields, 'payment amount mismatch');
      // Releases the bills, so that they can be paid before their due dates.
      await closePayment(payment, 'failed');
    }
  }

  async function applyOrder(payment, order) {
    if (order.status === 'succeeded') {
      await applySuccess(payment, order);
    } else if (order.status !== 'processing') {
      await closePayment(payment, order.status);
    }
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
      // Without a stored URL nobody can have opened the payment page, so this works while the gateway is down.
      if (await closePayment(payment, 'cancelled', isNull(payments.paymentUrl))) {
        return;
      }
      const order = await paymentGateway.cancelOrder(payment.id);
      await (order ? applyOrder(payment, order) : closePayment(payment, 'cancelled'));
    },

    async failUnknownOrder(payment) {
      await closePayment(payment, 'failed');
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
