import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { logLedgerChanges } from '../payments/ledgerChanges.js';
import {
  buildTaipeiDate,
  getValuesWhenPaid,
  normalizeNumber,
  selectBillAccounts,
  selectRefundTotal,
} from './billAccounts.js';

// The authority's record of a bill holds only its latest payment, and not who made it or how much was due then.
// These statements keep those facts. They run while `table` has the old values and `incoming` the new ones.

/** Joins a bill type's table to `incoming`. */
export function buildIncomingCondition({ table, keyField }) {
  return sql`not incoming.is_new and incoming.${sql.identifier(toSnakeCase(keyField))} = ${table[keyField]}`;
}

function buildConditions(billType) {
  const { name, table, keyField } = billType;
  // A file that was saved by a spreadsheet has lost the receipt's leading zeros and the time's seconds.
  const hasSameReceiptNo = sql`${normalizeNumber(sql`incoming.receipt_no`)}
    is not distinct from ${normalizeNumber(table.receiptNo)}`;
  const hasSameDate = sql`${buildTaipeiDate(sql`incoming.paid_at`)} is not distinct from ${buildTaipeiDate(table.paidAt)}`;
  const isDateCorrection = sql`(incoming.receipt_no, incoming.paid_at, ${table.paidAt}) is not null`;
  const isPaidItem = sql`item.bill_key = ${table[keyField]} and item.bill_type = ${name} and item.status = 'succeeded'`;
  // After a payment here, a first receipt can be that of another payment on the same day.
  const isReceiptAddition = sql`(${table.receiptNo} is null and incoming.paid_at = ${table.paidAt}
    and (select true from payment_items item where ${isPaidItem} limit 1) is null) is true`;
  return {
    isIncoming: buildIncomingCondition(billType),
    isSamePayment: sql`(${hasSameReceiptNo} and (${hasSameDate} or ${isDateCorrection}) or ${isReceiptAddition})`,
    isPaidItem,
  };
}

/** For a paid bill that is repriced or reassigned. */
function buildKeptPaymentUpdate(billType) {
  const { table } = billType;
  const { isIncoming, isSamePayment } = buildConditions(billType);
  const whenPaid = getValuesWhenPaid(table);
  return sql`
    update ${table} set owner_ref_when_paid = ${whenPaid.ownerRef}, amount_when_paid = ${whenPaid.amount}
    from incoming
    where ${isIncoming} and incoming.paid_at is not null and ${isSamePayment}
      and (incoming.owner_ref, incoming.amount) <> (${table.ownerRef}, ${table.amount})`;
}

/** For a bill whose payment record is set, replaced or cleared. If it is also reassigned, its former owner paid. */
function buildNewPaymentUpdate(billType) {
  const { table } = billType;
  const { isIncoming, isSamePayment, isPaidItem } = buildConditions(billType);
  const retainedPayerRefs = sql`select account.payer_ref from ${selectBillAccounts(billType)} where account.is_retained`;
  const paidHereByThen = sql`(
    select sum(item.amount - refund.amount)
    from payment_items item
    join payments payment on payment.id = item.payment_id
    cross join lateral ${selectRefundTotal(sql`item.id`)}
    where ${isPaidItem} and (item.payer_ref = incoming.owner_ref or item.payer_ref in (${retainedPayerRefs}))
      and ${buildTaipeiDate(sql`payment.paid_at`)} <= ${buildTaipeiDate(sql`incoming.paid_at`)}
  )`;
  return sql`
    update ${table} set amount_when_paid = null,
      owner_ref_when_paid = case when incoming.paid_at is not null then ${table.ownerRef} end,
      balance_when_paid = incoming.amount - ${paidHereByThen},
      earlier_payer_refs = case when incoming.paid_at is not null then array(${retainedPayerRefs}) end
    from incoming
    where ${isIncoming} and not ${isSamePayment}
      and (${table.ownerRefWhenPaid} is not null or incoming.owner_ref <> ${table.ownerRef}
        or exists (select from payment_items item where ${isPaidItem}))`;
}

function selectChangedPaidKeys(billType) {
  const { table, keyField } = billType;
  const { isIncoming, isPaidItem } = buildConditions(billType);
  return sql`
    select ${table[keyField]} from ${table} join incoming on ${isIncoming}
    where (incoming.owner_ref, incoming.amount, incoming.paid_at, incoming.receipt_no, incoming.paid_amount, incoming.voided_at)
      is distinct from (${table.ownerRef}, ${table.amount}, ${table.paidAt}, ${table.receiptNo}, ${table.paidAmount}, ${table.voidedAt})
      and exists (select from payment_items item where ${isPaidItem})`;
}

/**
 * Part of the `beforeWrite` hook of a bill import.
 *
 * @param {import('./billTypes.js').BillType} billType
 */
export async function recordBillChanges(transaction, billType) {
  await logLedgerChanges(transaction, selectChangedPaidKeys(billType));
  await transaction.execute(buildKeptPaymentUpdate(billType));
  await transaction.execute(buildNewPaymentUpdate(billType));
}
