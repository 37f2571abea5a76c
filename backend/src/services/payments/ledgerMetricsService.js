import { and, count, eq, isNotNull, min } from 'drizzle-orm';
import { payments } from '../../db/schema/index.js';
import { sumAmounts } from '../../utils/money.js';

export function createLedgerMetricsService({ database, refundService }) {
  return {
    async getLedgerMetrics() {
      const [openPayments] = await database
        .select({ openPaymentCount: count(), oldestOpenPaymentAt: min(payments.createdAt) })
        .from(payments)
        // Every open payment has a reconcileAt, which has a partial index.
        .where(and(isNotNull(payments.reconcileAt), eq(payments.status, 'processing')));
      const refunds = await refundService.listAllUnpaidRefunds();
      return { ...openPayments, unpaidRefundCount: refunds.length, unpaidRefundAmount: sumAmounts(refunds) };
    },
  };
}
