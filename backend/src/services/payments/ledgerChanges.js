import { sql } from 'drizzle-orm';

/**
 * Marks rows of the payments export as changed. Whatever changes a row calls it in the same transaction. It only
 * inserts, so a callback never waits for an import.
 *
 * @param {import('drizzle-orm').SQL} keyQuery Selects bill keys, or the IDs of unmatched charges as text.
 */
export async function logLedgerChanges(transaction, keyQuery) {
  await transaction.execute(sql`insert into ledger_changes (key) ${keyQuery}`);
}

export function logPaymentChange(transaction, paymentId) {
  return logLedgerChanges(
    transaction,
    sql`select bill_key from payment_items where payment_id = ${paymentId} and status = 'succeeded'
      union select id::text from unmatched_charges where payment_id = ${paymentId}`,
  );
}
