import { sql } from 'drizzle-orm';
import { getValuesWhenPaid, selectBillAccounts } from './billAccounts.js';

const DUE_SOON_DAY_COUNT = 14;

/** Adds up what the person has paid and been refunded here, and what others' payments already cover. */
function selectTotals(billType, userRef) {
  const { ownerRef } = billType.table;
  const isOwn = sql`account.payer_ref = ${userRef}`;
  // Former owners' money covers the bill before the owner's does. Among former owners, any fixed order will do.
  const isAppliedEarlier = sql`case
    when account.payer_ref = ${ownerRef} then false
    when ${userRef} = ${ownerRef} then true
    else account.payer_ref < ${userRef}
  end`;
  return sql`(
    select
      max(account.open_payment_id) filter (where ${isOwn}) as open_payment_id,
      max(account.paid_at) filter (where ${isOwn}) as paid_at,
      coalesce(sum(account.net_amount) filter (where ${isOwn}), 0) as net_amount,
      coalesce(sum(account.refunded_amount) filter (where ${isOwn}), 0) as refunded_amount,
      coalesce(sum(account.net_amount) filter (where account.is_retained and ${isAppliedEarlier}), 0) as others_amount,
      bool_or(account.is_retained) filter (where ${isOwn}) as is_retained,
      max(account.payer_ref) filter (where account.is_confirmed) as confirmed_payer_ref
    from ${selectBillAccounts(billType)}
  ) ledger`;
}

/**
 * Derives a bill's state, as one person sees it, from three facts: paid here, paid elsewhere and refunded.
 * A query selects from the bill type's table, adds `.crossJoinLateral(ledger)` and uses the returned expressions.
 * `status` needs the placeholder `today`. docs/payments.md states the rules.
 *
 * @param {import('./billTypes.js').BillType} billType
 * @param {import('drizzle-orm').SQLWrapper} userRef A placeholder or a column.
 */
export function deriveBillState(billType, userRef) {
  const { table } = billType;
  const whenPaid = getValuesWhenPaid(table);
  const isOwner = sql`(${table.ownerRef} = ${userRef})`;
  const isVoided = sql`(${table.voidedAt} is not null)`;
  const isProcessing = sql`(ledger.open_payment_id is not null)`;
  const hasPaidAmount = sql`(coalesce(${table.paidAmount}, 0) > 0)`;
  const isPaidElsewhere = sql`(${table.paidAt} is not null and ledger.confirmed_payer_ref is null)`;

  const paidElsewhere = sql`case
    when ${hasPaidAmount} then ${table.paidAmount}
    when not ${isPaidElsewhere} then 0
    when ${table.balanceWhenPaid} > 0 then ${table.balanceWhenPaid}
    else ${whenPaid.amount}
  end`;
  // What the person's payments here have to cover.
  const liability = sql`case
    when ${isVoided} then 0
    when ${isOwner} or ledger.is_retained then greatest(${table.amount} - ${paidElsewhere} - ledger.others_amount, 0)
    else 0
  end`;
  const balance = sql`case
    when not ${isOwner} then 0
    when ${isPaidElsewhere} and not ${hasPaidAmount} then 0
    else greatest(${liability} - ledger.net_amount, 0)
  end`;
  const unpaidRefund = sql`greatest(ledger.net_amount - ${liability}, 0)`;
  const hasExternalPayment = sql`(${isPaidElsewhere} and ${whenPaid.ownerRef} = ${userRef})`;

  return {
    ledger: selectTotals(billType, userRef),
    isOwner,
    hasExternalPayment,
    unpaidRefund,
    isVisible: sql`(${isOwner} or ledger.paid_at is not null or ${isProcessing})`,
    isSettled: sql`(${balance} = 0 and not ${isProcessing})`,
    fields: {
      amount: table.amount,
      dueDate: table.dueDate,
      dueSoonDate: sql`${table.dueDate} - ${DUE_SOON_DAY_COUNT}::integer`,
      balance: sql`${balance}`.mapWith(Number),
      refundDue: sql`ledger.refunded_amount + ${unpaidRefund}`.mapWith(Number),
      refundedAmount: sql`ledger.refunded_amount`.mapWith(Number),
      status: sql`case
        when ${isProcessing} then 'processing'
        when ${balance} = 0 then 'paid'
        when ${table.dueDate} < ${sql.placeholder('today')} then 'overdue'
        else 'unpaid'
      end`,
      isVoided,
      paymentId: sql`ledger.open_payment_id`,
      paidAt: sql`coalesce(ledger.paid_at, case when ${hasExternalPayment} then ${table.paidAt} end)`.mapWith(
        table.paidAt,
      ),
    },
  };
}
