import { and, desc, eq, inArray, isNotNull, not, or, sql } from 'drizzle-orm';
import { createBatchLoader, isInBatch } from '../../db/batchLoader.js';
import { paymentItems } from '../../db/schema/index.js';
import { createNotFoundError } from '../../utils/apiError.js';
import { createPage, decodeCursor, PAGE_SIZE } from '../../utils/pagination.js';
import { getTaipeiDate } from '../../utils/time.js';
import { normalizeNumber } from './billAccounts.js';
import { createActivityLoader } from './billActivity.js';
import { deriveBillState } from './billState.js';

const USER_REF = sql.placeholder('userRef');

/** This is the most frequent read, and most of its cost is the same for one person as for many. */
function createUnpaidBillLoader(billType, { database, clock }) {
  const { name, table, keyField, detailColumns, getViewerColumns } = billType;
  const { ledger, fields, isSettled } = deriveBillState(billType, table.ownerRef);
  const selectUnpaidBills = database
    .select({ ...detailColumns, ...fields, ...getViewerColumns?.(table.ownerRef), ownerRef: table.ownerRef })
    .from(table)
    .crossJoinLateral(ledger)
    .where(and(isInBatch(table.ownerRef), not(isSettled)))
    .orderBy(table.dueDate, table[keyField])
    .prepare(`select_unpaid_${name}s`);
  return createBatchLoader(selectUnpaidBills, 'ownerRef', () => ({ today: getTaipeiDate(clock.now()) }));
}

/** @param {import('./billTypes.js').BillType} billType */
export function createBillService(billType, { database, clock }) {
  const { name, table, keyField, detailColumns, getViewerColumns } = billType;
  const keyColumn = table[keyField];
  const { ledger, fields, isOwner, isVisible, isSettled } = deriveBillState(billType, USER_REF);
  const historyAt = sql`coalesce(${fields.paidAt}, ${table.voidedAt}, ${table.paidAt}, ${table.updatedAt})`;

  const getParameters = (userRef) => ({ userRef, today: getTaipeiDate(clock.now()) });
  const selectBills = (executor, condition, extraColumns) =>
    executor
      .select({ ...detailColumns, ...fields, ...getViewerColumns?.(USER_REF), ...extraColumns })
      .from(table)
      .crossJoinLateral(ledger)
      .where(and(isVisible, condition));

  const unpaidBillLoader = createUnpaidBillLoader(billType, { database, clock });
  const selectBill = selectBills(database, eq(keyColumn, sql.placeholder('key'))).prepare(`select_${name}`);
  const addActivity = createActivityLoader(database, billType);

  // A bill that was reassigned after its payment stays in the payer's history.
  const ownedKeys = database.select({ key: keyColumn }).from(table).where(isOwner);
  const chargedKeys = database
    .select({ key: paymentItems.billKey })
    .from(paymentItems)
    .where(eq(paymentItems.payerRef, USER_REF));
  const isOwnedOrCharged = inArray(keyColumn, ownedKeys.unionAll(chargedKeys));

  const hasTypedKey = eq(normalizeNumber(keyColumn), normalizeNumber(sql.placeholder('typedKey')));
  const selectTypedBill = selectBills(database, and(isOwnedOrCharged, hasTypedKey))
    .orderBy(desc(eq(keyColumn, sql.placeholder('typedKey'))), keyColumn)
    .prepare(`select_typed_${name}`);

  function prepareHistoryQuery(status, condition) {
    const isAfterCursor = sql`(${historyAt}, ${keyColumn})
      < (${sql.placeholder('cursorTimestamp')}, ${sql.placeholder('cursorKey')})`;
    const isListed = and(isOwnedOrCharged, condition, isAfterCursor);
    return selectBills(database, isListed, { historyAt: sql`${historyAt}`.mapWith(table.paidAt) })
      .orderBy(desc(historyAt), desc(keyColumn))
      .limit(PAGE_SIZE + 1)
      .prepare(`select_${status}_${name}s`);
  }

  const historyQueries = {
    paid: prepareHistoryQuery('paid', isSettled),
    history: prepareHistoryQuery('history', or(isSettled, isNotNull(fields.paidAt))),
  };

  async function listUnpaidBills(userRef) {
    const rows = await unpaidBillLoader.loadRows(userRef);
    const bills = rows.map((row) => ({ ...row, ownerRef: undefined }));
    return addActivity(userRef, bills);
  }

  return {
    billType,
    listUnpaidBills,

    async listBills(userRef, { status, cursor }) {
      if (!(status in historyQueries)) {
        return { items: await listUnpaidBills(userRef), nextCursor: null };
      }
      const rows = await historyQueries[status].execute({ ...getParameters(userRef), ...decodeCursor(cursor) });
      const { items, nextCursor } = createPage(rows, (row) => [row.historyAt, row[keyField]]);
      const bills = items.map((row) => ({ ...row, historyAt: undefined }));
      return { items: await addActivity(userRef, bills), nextCursor };
    },

    /** Returns the key of the person's bill that `typedKey` means, preferring an exact match, or throws a 404. */
    async resolveKey(userRef, typedKey) {
      const [bill] = await selectTypedBill.execute({ ...getParameters(userRef), typedKey });
      if (!bill) {
        throw createNotFoundError(keyField, typedKey);
      }
      return bill[keyField];
    },

    async getBill(userRef, key) {
      const rows = await selectBill.execute({ ...getParameters(userRef), key });
      const [bill] = await addActivity(userRef, rows, { hasReceipts: true });
      if (!bill) {
        throw createNotFoundError(keyField, key);
      }
      return bill;
    },

    /** Returns the rows in key order, or throws a 404 for the first of `keys` that the person cannot see. */
    async getBillRows(transaction, userRef, keys) {
      if (keys.length === 0) {
        return [];
      }
      const rows = await selectBills(transaction, inArray(keyColumn, keys))
        .orderBy(keyColumn)
        .execute(getParameters(userRef));
      const [missingKey] = new Set(keys).difference(new Set(rows.map((row) => row[keyField])));
      if (missingKey) {
        throw createNotFoundError(keyField, missingKey);
      }
      return rows;
    },
  };
}
