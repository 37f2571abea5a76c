import { setTimeout as delay } from 'node:timers/promises';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, count, eq, gt, isNotNull, min } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { tryAcquireTransactionLock } from '../../db/locks.js';
import { payments, refundTotals } from '../../db/schema/index.js';
import { sumAmounts } from '../../utils/money.js';
import { listAllUnpaidRefunds } from './refundService.js';

// Counting the refunds reads every payment. A result is kept this many times as long as it took to compute.
const MAX_AGE_FACTOR = 50;

export function createLedgerMetricsService({ database, clock, config, logger }) {
  const hasFreshTotals = async (executor) =>
    (await executor.$count(refundTotals, gt(refundTotals.expiresAt, clock.now()))) > 0;

  async function refreshRefundTotals(transaction) {
    if (!(await tryAcquireTransactionLock(transaction, 'refund-totals')) || (await hasFreshTotals(transaction))) {
      return;
    }
    const startTime = performance.now();
    const refunds = await listAllUnpaidRefunds(transaction);
    const expiresAt = addMilliseconds(clock.now(), MAX_AGE_FACTOR * (performance.now() - startTime));
    await transaction.delete(refundTotals);
    await transaction
      .insert(refundTotals)
      .values({ refundCount: refunds.length, amount: sumAmounts(refunds), expiresAt });
  }

  /** Returns the previous totals, if any, while a refresh outlasts the database timeout. */
  async function findRefundTotals() {
    if (!(await hasFreshTotals(database))) {
      const refresh = runTransaction(database, refreshRefundTotals, { workload: 'job' }).catch((error) =>
        logger.warn({ error }, 'refund totals not refreshed'),
      );
      await Promise.race([refresh, delay(config.databaseTimeoutMs, undefined, { ref: false })]);
    }
    const [totals] = await database.select().from(refundTotals);
    return totals;
  }

  return {
    async getLedgerMetrics() {
      const [openPayments] = await database
        .select({ openPaymentCount: count(), oldestOpenPaymentAt: min(payments.createdAt) })
        .from(payments)
        // Every open payment has a reconcileAt, which has a partial index.
        .where(and(isNotNull(payments.reconcileAt), eq(payments.status, 'processing')));
      const totals = await findRefundTotals();
      return { ...openPayments, unpaidRefundCount: totals?.refundCount, unpaidRefundAmount: totals?.amount };
    },
  };
}
