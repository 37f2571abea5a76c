import { sql } from 'drizzle-orm';

/**
 * Derives a bill's state, as one person sees it, from the authority's columns and the payments made here.
 * A query selects from the bill type's table, adds `.crossJoinLateral(ledger)` and uses the returned expressions.
 * `status` needs the placeholder `today`. docs/payments.md states the rules.
 *
 * @param {import('./billTypes.js').BillType} billType
 * @param {import('drizzle-orm').SQLWrapper} userRef A placeholder or a column.
 */
export function deriveBillState({ name, table, keyField }, userRef) {
  const ledger = sql`(
    select
      coalesce(sum(amount) filter (where is_own and is_paid), 0) as paid_amount,
      max(paid_at) filter (where is_own and is_paid) as paid_at,
      (array_agg(id order by paid_at desc, id desc) filter (where is_own and is_paid))[1] as payment_id,
      (array_agg(receipt_no order by paid_at desc, id desc) filter (where is_own and is_paid))[1] as receipt_no,
      (array_agg(id) filter (where is_own and not is_paid))[1] as open_payment_id,
      -- Null if the receipt number on the authority's record was not issued here.
      bool_or(is_own) filter (where receipt_no = ${table.receiptNo}) as is_own_receipt
    from (
      select payment.id, payment.paid_at, payment.receipt_no, item.amount,
        item.payer_ref = ${userRef} as is_own, item.status = 'succeeded' as is_paid
      from payment_items item
      join payments payment on payment.id = item.payment_id
      where item.bill_key = ${table[keyField]} and item.bill_type = ${name}
        and item.status in ('processing', 'succeeded')
    ) entry
  ) ledger`;

  const isOwner = sql`(${table.ownerRef} = ${userRef})`;
  const isVoided = sql`(${table.voidedAt} is not null)`;
  const isProcessing = sql`(ledger.open_payment_id is not null)`;

  // What the person's payments here have to cover.
  const liability = sql`case
    when ${isVoided} then 0
    when ledger.is_own_receipt then ${table.amount}
    when ${isOwner} and ${table.paidAt} is null and ledger.is_own_receipt is null then ${table.amount}
    else 0
  end`;
  const balance = sql`case when ${isOwner} then greatest(${liability} - ledger.paid_amount, 0) else 0 end`;

  return {
    ledger,
    isVisible: sql`(${isOwner} and not ${isVoided} or ledger.paid_amount > 0 or ${isProcessing})`,
    isSettled: sql`(${balance} = 0 and not ${isProcessing})`,
    fields: {
      amount: table.amount,
      dueDate: table.dueDate,
      balance: sql`${balance}`.mapWith(Number),
      refundDue: sql`greatest(ledger.paid_amount - ${liability}, 0)`.mapWith(Number),
      status: sql`case
        when ${isProcessing} then 'processing'
        when ${balance} = 0 then 'paid'
        when ${table.dueDate} < ${sql.placeholder('today')} then 'overdue'
        else 'unpaid'
      end`,
      isVoided,
      paymentId: sql`coalesce(ledger.open_payment_id, ledger.payment_id)`,
      paidAt: sql`coalesce(ledger.paid_at, ${table.paidAt})`.mapWith(table.paidAt),
      receiptNo: sql`coalesce(
        ledger.receipt_no,
        case when ${isOwner} and ledger.is_own_receipt is null then ${table.receiptNo} end
      )`,
    },
  };
}
