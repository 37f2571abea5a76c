import { sql } from 'drizzle-orm';

// The arguments and results of these functions are SQL.

export const buildTaipeiDate = (timestamp) => sql`(${timestamp} at time zone 'Asia/Taipei')::date`;

/** For a receipt or ticket number. People and systems vary its case and separators, and a spreadsheet drops its zeros. */
export const normalizeNumber = (number) => sql`ltrim(upper(translate(${number}, '- ', '')), '0')`;

/** A lateral subquery, `refund`, with the `amount` and the latest `refunded_at` of one export row's refunds. */
export function selectRefundTotal(paymentItemId) {
  return sql`(
    select coalesce(sum(refunds.amount), 0)::integer as amount, max(refunds.refunded_at) as refunded_at
    from refunds where refunds.payment_item_id = ${paymentItemId} and refunds.voided_at is null
  ) refund`;
}

/** The bill's owner and amount when the authority's current payment record was imported. */
export function getValuesWhenPaid(table) {
  return {
    ownerRef: sql`coalesce(${table.ownerRefWhenPaid}, ${table.ownerRef})`,
    amount: sql`coalesce(${table.amountWhenPaid}, ${table.amount})`,
  };
}

/** An aggregate over one payer's payments: the authority's `paidAt` and `receiptNo` describe them, not another one. */
function buildConfirmation(table) {
  const whenPaid = getValuesWhenPaid(table);
  const recordDate = buildTaipeiDate(table.paidAt);
  const paymentDate = buildTaipeiDate(sql`payment.paid_at`);

  const hasOurReceiptNo = sql`bool_or(${normalizeNumber(table.receiptNo)}
    in (${normalizeNumber(sql`payment.receipt_no`)}, ${normalizeNumber(sql`payment.gateway_receipt_no`)}))`;
  const hadPaidInFull = sql`(item.payer_ref = ${whenPaid.ownerRef}
    and sum(item.amount) filter (where ${paymentDate} <= ${recordDate}) >= ${whenPaid.amount})`;
  const hasNoOtherReceiptNo = sql`(${table.receiptNo} is null or ${table.paidAmount} = 0
    or bool_or(payment.gateway_receipt_no is null and ${paymentDate} = ${recordDate}))`;
  return sql`(${hasOurReceiptNo} or ${hadPaidInFull} and ${hasNoOtherReceiptNo}) is true`;
}

/**
 * A lateral subquery, `account`, with a row for each person who has paid the bill here or is paying it:
 * - payer_ref, open_payment_id, paid_at (the latest), refunded_amount
 * - net_amount: paid and not refunded
 * - is_confirmed: the authority's payment record is this person's payment here
 * - is_retained: the authority keeps the money on the bill even if it is reassigned
 *
 * @param {import('./billTypes.js').BillType} billType
 */
export function selectBillAccounts({ name, table, keyField }) {
  const isConfirmed = buildConfirmation(table);
  return sql`(
    select *, (is_confirmed or payer_ref = any(${table.earlierPayerRefs})) is true as is_retained
    from (
      select item.payer_ref,
        max(item.payment_id::text) filter (where item.status = 'processing') as open_payment_id,
        max(payment.paid_at) as paid_at,
        sum(refund.amount)::integer as refunded_amount,
        (sum(item.amount - refund.amount) filter (where item.status = 'succeeded'))::integer as net_amount,
        ${isConfirmed} as is_confirmed
      from payment_items item
      join payments payment on payment.id = item.payment_id
      cross join lateral ${selectRefundTotal(sql`item.id`)}
      where item.bill_key = ${table[keyField]} and item.bill_type = ${name}
        and item.status in ('processing', 'succeeded')
      group by item.payer_ref
    ) payer
  ) account`;
}
