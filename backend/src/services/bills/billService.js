import { and, desc, eq, inArray, not, sql } from 'drizzle-orm';
import { paymentItems } from '../../db/schema/index.js';
import { createNotFoundError } from '../../utils/apiError.js';
import { createPage, decodeCursor, PAGE_SIZE } from '../../utils/pagination.js';
import { getTaipeiDate } from '../../utils/time.js';
import { deriveBillState } from './billState.js';

/** @param {import('./billTypes.js').BillType} billType */
export function createBillService(billType, { database, clock }) {
  const { name, table, keyField, detailColumns } = billType;
  const keyColumn = table[keyField];
  const userRefPlaceholder = sql.placeholder('userRef');
  const { ledger, fields, isVisible, isSettled } = deriveBillState(billType, userRefPlaceholder);

  const getParameters = (userRef) => ({ userRef, today: getTaipeiDate(clock.now()) });
  const selectBills = (executor, ...conditions) =>
    executor
      .select({ ...detailColumns, ...fields })
      .from(table)
      .crossJoinLateral(ledger)
      .where(and(isVisible, ...conditions));

  const isOwned = eq(table.ownerRef, userRefPlaceholder);
  const isUnpaid = and(isOwned, not(isSettled));
  const selectUnpaidBills = selectBills(database, isUnpaid)
    .orderBy(table.dueDate, keyColumn)
    .prepare(`select_unpaid_${name}s`);

  // A bill that was reassigned after its payment stays in the payer's history.
  const ownedKeys = database.select({ key: keyColumn }).from(table).where(isOwned);
  const chargedKeys = database
    .select({ key: paymentItems.billKey })
    .from(paymentItems)
    .where(eq(paymentItems.payerRef, userRefPlaceholder));
  const isAfterCursor = sql`(${fields.paidAt}, ${keyColumn})
    < (${sql.placeholder('cursorTimestamp')}, ${sql.placeholder('cursorKey')})`;
  const selectPaidBills = selectBills(
    database,
    inArray(keyColumn, ownedKeys.unionAll(chargedKeys)),
    isSettled,
    isAfterCursor,
  )
    .orderBy(desc(fields.paidAt), desc(keyColumn))
    .limit(PAGE_SIZE + 1)
    .prepare(`select_paid_${name}s`);

  const selectBill = selectBills(database, eq(keyColumn, sql.placeholder('key'))).prepare(`select_${name}`);

  function listUnpaidBills(userRef) {
    return selectUnpaidBills.execute(getParameters(userRef));
  }

  return {
    billType,
    listUnpaidBills,

    async listBills(userRef, { status, cursor }) {
      if (status !== 'paid') {
        return { items: await listUnpaidBills(userRef), nextCursor: null };
      }
      const bills = await selectPaidBills.execute({ ...getParameters(userRef), ...decodeCursor(cursor) });
      return createPage(bills, (bill) => [bill.paidAt, bill[keyField]]);
    },

    async getBill(userRef, key) {
      const [bill] = await selectBill.execute({ ...getParameters(userRef), key });
      if (!bill) {
        throw createNotFoundError(keyField, key);
      }
      return bill;
    },

    /** Returns the bills in key order, or throws a 404 for the first of `keys` that the person cannot see. */
    async getBills(transaction, userRef, keys) {
      if (keys.length === 0) {
        return [];
      }
      const bills = await selectBills(transaction, inArray(keyColumn, keys))
        .orderBy(keyColumn)
        .execute(getParameters(userRef));
      const [missingKey] = new Set(keys).difference(new Set(bills.map((bill) => bill[keyField])));
      if (missingKey) {
        throw createNotFoundError(keyField, missingKey);
      }
      return bills;
    },
  };
}
