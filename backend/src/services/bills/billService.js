import { and, desc, eq, inArray, isNotNull, not, or, sql } from 'drizzle-orm';
import { paymentItems, payments } from '../../db/schema/index.js';
import { createNotFoundError } from '../../utils/apiError.js';
import { createPage, decodeCursor, PAGE_SIZE } from '../../utils/pagination.js';
import { getTaipeiDate } from '../../utils/time.js';
import { selectRefundTotal } from './billAccounts.js';
import { deriveBillState } from './billState.js';
import { serializeBill } from './serializeBill.js';

const USER_REF = sql.placeholder('userRef');

function preparePaymentItemQuery(database, { name }) {
  return database
    .select({
      key: paymentItems.billKey,
      bill: paymentItems.bill,
      amount: paymentItems.amount,
      status: paymentItems.status,
      paymentId: payments.id,
      paymentUrl: payments.paymentUrl,
      receiptNo: payments.receiptNo,
      paidAt: payments.paidAt,
      refundedAt: sql`refund.refunded_at`.mapWith(payments.paidAt),
    })
    .from(paymentItems)
    .innerJoin(payments, eq(payments.id, paymentItems.paymentId))
    .crossJoinLateral(selectRefundTotal(paymentItems.id))
    .where(
      and(
        sql`${paymentItems.billKey} = any(${sql.placeholder('keys')})`,
        eq(paymentItems.billType, name),
        eq(paymentItems.payerRef, USER_REF),
      ),
    )
    .orderBy(desc(payments.paidAt), desc(payments.id))
    .prepare(`select_${name}_receipts`);
}

/** @param {import('./billTypes.js').BillType} billType */
export function createBillService(billType, { database, clock }) {
  const { name, table, keyField, detailColumns, hasReceiptsInLists } = billType;
  const keyColumn = table[keyField];
  const { ledger, fields, isOwner, hasExternalPayment, isVisible, isSettled } = deriveBillState(billType, USER_REF);
  const historyAt = sql`coalesce(${fields.paidAt}, ${table.voidedAt}, ${table.paidAt}, ${table.updatedAt})`;
  const columns = {
    ...detailColumns,
    ...fields,
    voidedAt: table.voidedAt,
    isOwner,
    externalPaidAt: sql`case when ${hasExternalPayment} then ${table.paidAt} end`.mapWith(table.paidAt),
    externalReceiptNo: table.receiptNo,
    externalAmount: table.paidAmount,
  };

  const getParameters = (userRef) => ({ userRef, today: getTaipeiDate(clock.now()) });
  const selectBills = (executor, condition, extraColumns) =>
    executor
      .select({ ...columns, ...extraColumns })
      .from(table)
      .crossJoinLateral(ledger)
      .where(and(isVisible, condition));

  const selectUnpaidBills = selectBills(database, and(isOwner, not(isSettled)))
    .orderBy(table.dueDate, keyColumn)
    .prepare(`select_unpaid_${name}s`);
  const selectBill = selectBills(database, eq(keyColumn, sql.placeholder('key'))).prepare(`select_${name}`);
  const selectPaymentItems = preparePaymentItemQuery(database, billType);

  function prepareHistoryQuery(status, condition) {
    // A bill that was reassigned after its payment stays in the payer's history.
    const ownedKeys = database.select({ key: keyColumn }).from(table).where(isOwner);
    const chargedKeys = database
      .select({ key: paymentItems.billKey })
      .from(paymentItems)
      .where(eq(paymentItems.payerRef, USER_REF));
    const isAfterCursor = sql`(${historyAt}, ${keyColumn})
      < (${sql.placeholder('cursorTimestamp')}, ${sql.placeholder('cursorKey')})`;
    const isListed = and(inArray(keyColumn, ownedKeys.unionAll(chargedKeys)), condition, isAfterCursor);
    return selectBills(database, isListed, { historyAt: sql`${historyAt}`.mapWith(table.paidAt) })
      .orderBy(desc(historyAt), desc(keyColumn))
      .limit(PAGE_SIZE + 1)
      .prepare(`select_${status}_${name}s`);
  }

  const historyQueries = {
    paid: prepareHistoryQuery('paid', isSettled),
    history: prepareHistoryQuery('history', or(isSettled, isNotNull(fields.paidAt))),
  };

  async function serializeBills(userRef, rows, { hasReceipts = hasReceiptsInLists } = {}) {
    // Most unpaid bills have no payment, so their list takes one query.
    const keys = rows.filter((row) => row.paymentId || row.paidAt).map((row) => row[keyField]);
    const items = keys.length > 0 ? await selectPaymentItems.execute({ userRef, keys }) : [];
    const itemsByKey = Map.groupBy(items, (item) => item.key);
    return rows.map((row) => serializeBill(row, itemsByKey.get(row[keyField]) ?? [], { hasReceipts }));
  }

  async function listUnpaidBills(userRef) {
    return serializeBills(userRef, await selectUnpaidBills.execute(getParameters(userRef)));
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
      return { items: await serializeBills(userRef, items), nextCursor };
    },

    async getBill(userRef, key) {
      const rows = await selectBill.execute({ ...getParameters(userRef), key });
      const [bill] = await serializeBills(userRef, rows, { hasReceipts: true });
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
