import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, gt, inArray, isNotNull, lte } from 'drizzle-orm';
import { paymentItems, payments } from '../../db/schema/index.js';
import { MINUTE_MS } from '../../utils/time.js';
import { BILL_TYPES } from '../bills/billTypes.js';
import { deriveItemState, selectPaymentItems } from './paymentItemQuery.js';

const PAYMENT_TIMEOUT_MS = 30 * MINUTE_MS;
const BATCH_SIZE = 20;
// Longer than one payment's gateway calls, and shorter than the job's interval.
const LEASE_SECONDS = 30;

/** Resolves the payments whose callback never arrived, and cancels those whose bills have changed. */
export function createReconciliationService({ database, clock, logger, orderService }) {
  async function listOutdatedPaymentIds() {
    const isOpen = eq(paymentItems.status, 'processing');
    const itemsByType = await Promise.all(
      BILL_TYPES.map((billType) =>
        selectPaymentItems(database, billType, and(isOpen, isNotNull(deriveItemState(billType).change))),
      ),
    );
    return new Set(itemsByType.flat().map((item) => item.paymentId));
  }

  /** A payment that another process has leased keeps its lease. */
  async function scheduleReconciliation(paymentIds, dueAt) {
    const isScheduledLater = gt(payments.reconcileAt, addSeconds(clock.now(), LEASE_SECONDS));
    await database
      .update(payments)
      .set({ reconcileAt: dueAt })
      .where(and(inArray(payments.id, [...paymentIds]), eq(payments.status, 'processing'), isScheduledLater));
  }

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

  async function reconcilePayment(payment, { isOutdated }) {
    const hasTimedOut = clock.now() - payment.createdAt >= PAYMENT_TIMEOUT_MS;
    const order = await orderService.refreshOrder(payment);
    if (!order) {
      await orderService.failUnknownOrder(payment);
    } else if (order.status === 'processing' && (hasTimedOut || isOutdated)) {
      await orderService.cancelOrder(payment);
    }

    const isFinalQuery = payment.status !== 'processing';
    if (isFinalQuery) {
      await database.update(payments).set({ reconcileAt: null }).where(eq(payments.id, payment.id));
    }
  }

  async function tryReconcilePayment(payment, outdatedIds) {
    try {
      await reconcilePayment(payment, { isOutdated: outdatedIds.has(payment.id) });
    } catch (error) {
      logger.warn({ error, paymentId: payment.id }, 'payment not reconciled; the next run retries it');
    }
  }

  return {
    /** @param {AbortSignal} [signal] Ends the run after the current batch. */
    async reconcileDuePayments(signal) {
      const startedAt = clock.now();
      const outdatedIds = await listOutdatedPaymentIds();
      await scheduleReconciliation(outdatedIds, startedAt);
      let batch;
      do {
        batch = await leaseDuePayments(startedAt);
        await Promise.all(batch.map((payment) => tryReconcilePayment(payment, outdatedIds)));
      } while (batch.length > 0 && !signal?.aborted);
    },
  };
}
