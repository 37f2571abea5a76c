import { addSeconds } from 'date-fns/addSeconds';
import { eq, inArray, lte } from 'drizzle-orm';
import { payments } from '../../db/schema/index.js';
import { MINUTE_MS } from '../../utils/time.js';

const PAYMENT_TIMEOUT_MS = 30 * MINUTE_MS;
const BATCH_SIZE = 20;
// Longer than one payment's gateway calls, and shorter than the job's interval.
const LEASE_SECONDS = 30;

/** Resolves the payments whose callback never arrived. */
export function createReconciliationService({ database, clock, logger, orderService }) {
  /** Postponing `reconcileAt` hides the batch from other processes, and is also the retry after a failure. */
  function leaseDuePayments(dueAt) {
    const dueIds = database
      .select({ id: payments.id })
      .from(payments)
      .where(lte(payments.reconcileAt, dueAt))
      .orderBy(payments.reconcileAt)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });
    return database
      .update(payments)
      .set({ reconcileAt: addSeconds(clock.now(), LEASE_SECONDS) })
      .where(inArray(payments.id, dueIds))
      .returning();
  }

  async function reconcilePayment(payment) {
    const order = await orderService.refreshOrder(payment);
    if (!order) {
      await orderService.failUnknownOrder(payment);
    } else if (order.status === 'processing' && clock.now() - payment.createdAt >= PAYMENT_TIMEOUT_MS) {
      await orderService.cancelOrder(payment);
    }

    const isFinalQuery = payment.status !== 'processing';
    if (isFinalQuery) {
      await database.update(payments).set({ reconcileAt: null }).where(eq(payments.id, payment.id));
    }
  }

  async function tryReconcilePayment(payment) {
    try {
      await reconcilePayment(payment);
    } catch (error) {
      logger.warn({ error, paymentId: payment.id }, 'payment not reconciled; the next run retries it');
    }
  }

  return {
    /** @param {AbortSignal} [signal] Ends the run after the current batch. */
    async reconcileDuePayments(signal) {
      const startedAt = clock.now();
      let batch;
      do {
        batch = await leaseDuePayments(startedAt);
        await Promise.all(batch.map(tryReconcilePayment));
      } while (batch.length > 0 && !signal?.aborted);
    },
  };
}
