import { and, eq, sql } from 'drizzle-orm';
import { paymentItems, payments, unmatchedCharges } from '../../db/schema/index.js';
import { selectRefundTotal } from '../bills/billAccounts.js';
import { deriveBillState } from '../bills/billState.js';

// What the payer's later payments for the same bill have paid, less their refunds.
const LATER_NET_AMOUNT = sql`(
  select coalesce(sum(later_item.amount - refund.amount), 0)
  from payment_items later_item
  join payments later_payment on later_payment.id = later_item.payment_id
  cross join lateral ${selectRefundTotal(sql`later_item.id`)}
  where later_item.bill_key = ${paymentItems.billKey} and later_item.bill_type = ${paymentItems.billType}
    and later_item.payer_ref = ${paymentItems.payerRef} and later_item.status = 'succeeded'
    and (later_payment.paid_at, later_payment.id) > (${payments.paidAt}, ${payments.id})
)`;

/**
 * The expressions that a query of `selectPaymentItems` can use.
 *
 * @param {import('../bills/billTypes.js').BillType} billType
 */
export function deriveItemState(billType) {
  const { ledger, fields, isOwner, unpaidRefund } = deriveBillState(billType, paymentItems.payerRef);
  return {
    ledger,
    balance: fields.balance,
    // A bill's refund is assigned to its latest payments first, so that the items' refunds add up to the bill's.
    unpaidRefund: sql`case
      when ${paymentItems.status} <> 'succeeded' or ${unpaidRefund} = 0 then 0
      else least(greatest(${unpaidRefund} - ${LATER_NET_AMOUNT}, 0), ${paymentItems.amount} - refund.amount)
    end`,
    // Why the item's amount can no longer be charged.
    change: sql`case
      when ${paymentItems.status} = 'succeeded' then null
      when not ${isOwner} then 'reassigned'
      when ${fields.isVoided} then 'withdrawn'
      when ${fields.balance} = 0 then 'paid'
      when not ${billType.detailColumns.isPayableOnline} then 'counter_only'
      when ${fields.balance} <> ${paymentItems.amount} then 'repriced'
    end`,
  };
}

/**
 * Selects the payment items of one bill type, each with its `bill` as it was when the payment was created.
 * `condition` and `extraColumns` may refer to payments, payment_items and the bill type's table.
 *
 * @param {import('../bills/billTypes.js').BillType} billType
 */
export function selectPaymentItems(database, billType, condition, extraColumns = {}) {
  const { name, table, keyField } = billType;
  const { ledger, balance, unpaidRefund, change } = deriveItemState(billType);
  return database
    .select({
      paymentId: paymentItems.paymentId,
      type: paymentItems.billType,
      key: paymentItems.billKey,
      bill: paymentItems.bill,
      amount: paymentItems.amount,
      balance,
      change,
      refundDue: sql`refund.amount + ${unpaidRefund}`.mapWith(Number),
      refundedAmount: sql`refund.amount`,
      refundedAt: sql`refund.refunded_at`.mapWith(payments.paidAt),
      ...extraColumns,
    })
    .from(paymentItems)
    .innerJoin(payments, eq(payments.id, paymentItems.paymentId))
    .innerJoin(table, eq(table[keyField], paymentItems.billKey))
    .crossJoinLateral(ledger)
    .crossJoinLateral(selectRefundTotal(paymentItems.id))
    .where(and(eq(paymentItems.billType, name), condition));
}

/** Like `selectPaymentItems`, for the charges that settled no bill. All of such a charge is due for refund. */
export function selectUnmatchedCharges(database, condition, extraColumns = {}) {
  return database
    .select({
      paymentId: unmatchedCharges.paymentId,
      receiptNo: unmatchedCharges.receiptNo,
      paidAt: unmatchedCharges.paidAt,
      amount: unmatchedCharges.amount,
      refundDue: unmatchedCharges.amount,
      refundedAmount: sql`refund.amount`,
      refundedAt: sql`refund.refunded_at`.mapWith(payments.paidAt),
      ...extraColumns,
    })
    .from(unmatchedCharges)
    .crossJoinLateral(selectRefundTotal(unmatchedCharges.id))
    .where(condition);
}
