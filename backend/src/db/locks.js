import { sql } from 'drizzle-orm';

/** Waits for the advisory lock `lockName` and holds it until `transaction` ends. */
export async function acquireTransactionLock(transaction, lockName) {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}
