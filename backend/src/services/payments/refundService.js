import { and, eq, gt, sql } from 'drizzle-orm';
import { paymentItems, payments, unmatchedCharges } from '../../db/schema/index.js';
import { buildTaipeiDate, getValuesWhenPaid } from '../bills/billAccounts.js';
import { BILL_TYPES } from '../bills/billTypes.js';
import { deriveItemState, selectPaymentItems, selectUnmatchedCharges } from './paymentItemQuery.js';

/** Excludes the usual item, a bill's only payment with nothing changed since, before its ledger is computed. */
function buildRefundPrefilter({ table, keyField }) {
  const whenPaid = getValuesWhenPaid(table);
  return sql`(
    ${table.voidedAt} is not null or ${table.paidAmount} > 0
    or (${whenPaid.ownerRef}, ${whenPaid.amount}) <> (${table.ownerRef}, ${table.amount})
    or (${table.ownerRef}, ${table.amount}) <> (${paymentItems.payerRef}, ${paymentItems.amount})
    or ${table.receiptNo} <> ${payments.receiptNo}
    or ${buildTaipeiDate(table.paidAt)} < ${buildTaipeiDate(payments.paidAt)}
    or exists (
      select from payment_items other_item
      where other_item.bill_key = ${table[keyField]} and other_item.payment_id <> ${payments.id}
    )
  )`;
}

/** `buildCondition` takes the column that holds the payer. */
function prepareQueries(database, name, buildCondition) {
  const itemQueries = BILL_TYPES.map((billType) => {
    const condition = and(
      buildCondition(paymentItems.payerRef),
      eq(paymentItems.status, 'succeeded'),
      buildRefundPrefilter(billType),
      gt(deriveItemState(billType).unpaidRefund, 0),
    );
    return selectPaymentItems(database, billType, condition).prepare(`${name}_of_${billType.name}s`);
  });
  const isUnpaidCharge = and(
    buildCondition(unmatchedCharges.payerRef),
    gt(unmatchedCharges.amount, sql`refund.amount`),
  );
  return [...itemQueries, selectUnmatchedCharges(database, isUnpaidCharge).prepare(`${name}_of_unmatched_charges`)];
}

const convertToRefund = (row) => ({ paymentId: row.paymentId, amount: row.refundDue - row.refundedAmount });

/** Like `listUnpaidRefunds`, for all people. It reads every payment. */
export async function listAllUnpaidRefunds(transaction) {
  const queries = prepareQueries(transaction, 'select_all_refunds', () => sql`true`);
  const rowGroups = await Array.fromAsync(queries, (query) => query.execute());
  return rowGroups.flat().map(convertToRefund);
}

export function createRefundService({ database }) {
  const payerQueries = prepareQueries(database, 'select_payer_refunds', (payerRef) =>
    eq(payerRef, sql.placeholder('payerRef')),
  );

  return {
    /** Returns `{ paymentId, amount }` for each of the person's export rows with a refund that is due and not yet paid. */
    async listUnpaidRefunds(payerRef) {
      const rowGroups = await Promise.all(payerQueries.map((query) => query.execute({ payerRef })));
      return rowGroups.flat().map(convertToRefund);
    },
  };
}
