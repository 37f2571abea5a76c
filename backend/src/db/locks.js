import { sql } from 'drizzle-orm';

/** Waits for the advisory lock `lockName` and holds it until `transaction` ends. */
export async function acquireTransactionLock(transaction, lockName) {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}

/** Like `acquireTransactionLock`, but does not wait. Returns whether it acquired the lock. */
export async function tryAcquireTransactionLock(transaction, lockName) {
  const { rows } = await transaction.execute(
    sql`select pg_try_advisory_xact_lock(hashtextextended(${lockName}, 0)) as is_acquired`,
  );
  return rows[0].is_acquired;
}

/** Like `acquireTransactionLock`, but excludes only that function's holders, not other shared ones. */
export async function acquireSharedTransactionLock(transaction, lockName) {
  await transaction.execute(sql`select pg_advisory_xact_lock_shared(hashtextextended(${lockName}, 0))`);
}

/** An import holds this lock from its checks to its commit. */
export const getImportLockName = (recordTypeName) => `import:${recordTypeName}`;
