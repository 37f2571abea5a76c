import { and, desc, eq, sql } from 'drizzle-orm';
import { inArrayPlaceholder } from '../../db/placeholders.js';
import { paymentItems, payments } from '../../db/schema/index.js';
import { selectRefundTotal } from './billAccounts.js';
import { deriveBillState } from './billState.js';

/** Returns undefined if all of `dates` are null. */
const findLatestDate = (dates) => dates.filter(Boolean).sort((left, right) => right - left)[0];

const hasActivity = (bill) => Boolean(bill.paymentId || bill.paidAt || bill.isVoided);

/** Selects a row for each of the person's payment items of a bill, latest first, or one row if there is none. */
function prepareActivityQuery(database, billType) {
  const { name, table, keyField } = billType;
  const userRef = sql.placeholder('userRef');
  const { ledger, isOwner, hasExternalPayment } = deriveBillState(billType, userRef);
  return database
    .select({
      key: table[keyField],
      isOwner,
      voidedAt: table.voidedAt,
      hasExternalPayment,
      externalReceipt: {
        receiptNo: table.receiptNo,
        paidAt: table.paidAt,
        amount: sql`nullif(${table.paidAmount}, 0)`,
      },
      receipt: {
        paymentId: payments.id,
        receiptNo: payments.receiptNo,
        paidAt: payments.paidAt,
        amount: paymentItems.amount,
      },
      frozenBill: paymentItems.bill,
      status: payments.status,
      paymentUrl: payments.paymentUrl,
      refundedAt: sql`refund.refunded_at`.mapWith(payments.paidAt),
    })
    .from(table)
    .crossJoinLateral(ledger)
    .leftJoin(
      paymentItems,
      and(
        eq(paymentItems.billKey, table[keyField]),
        eq(paymentItems.billType, name),
        eq(paymentItems.payerRef, userRef),
      ),
    )
    .leftJoin(payments, eq(payments.id, paymentItems.paymentId))
    .crossJoinLateral(selectRefundTotal(paymentItems.id))
    .where(inArrayPlaceholder(table[keyField], 'keys'))
    .orderBy(sql`${payments.paidAt} desc nulls last`, desc(payments.id))
    .prepare(`select_${name}_activity`);
}

/** A field that does not apply is undefined, so that it takes no space in a list. */
function mergeActivity(bill, rows, { hasReceipts }) {
  const [{ isOwner, voidedAt, hasExternalPayment, externalReceipt, frozenBill }] = rows;
  const receipts = rows.filter((row) => row.status === 'succeeded').map((row) => row.receipt);
  if (hasExternalPayment) {
    receipts.push({ paymentId: null, ...externalReceipt });
  }
  return {
    ...bill,
    // The bill's current fields describe another person.
    ...(!isOwner && { ...frozenBill, isReassigned: true }),
    paymentId: bill.paymentId ?? receipts[0]?.paymentId ?? null,
    receiptNo: receipts[0]?.receiptNo ?? null,
    voidedAt: voidedAt ?? undefined,
    refundedAt: findLatestDate(rows.map((row) => row.refundedAt)),
    isPaymentUnstarted: rows.some((row) => row.status === 'processing' && !row.paymentUrl) || undefined,
    receipts: hasReceipts ? receipts : undefined,
  };
}

/**
 * Returns a function that completes bills with their receipts, refunds and withdrawal. Most unpaid bills have none of
 * those, and then it makes no query.
 *
 * @param {import('./billTypes.js').BillType} billType
 */
export function createActivityLoader(database, billType) {
  const { keyField, hasReceiptsInLists } = billType;
  const selectActivity = prepareActivityQuery(database, billType);

  return async function addActivity(userRef, bills, { hasReceipts = hasReceiptsInLists } = {}) {
    const keys = bills.filter(hasActivity).map((bill) => bill[keyField]);
    const rows = keys.length > 0 ? await selectActivity.execute({ userRef, keys }) : [];
    const rowsByKey = Map.groupBy(rows, (row) => row.key);
    const noActivity = hasReceipts ? { receiptNo: null, receipts: [] } : { receiptNo: null };
    return bills.map((bill) => {
      const billRows = rowsByKey.get(bill[keyField]);
      return billRows ? mergeActivity(bill, billRows, { hasReceipts }) : Object.assign(bill, noActivity);
    });
  };
}
