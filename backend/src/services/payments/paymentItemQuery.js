import { and, eq, sql } from 'drizzle-orm';
import { paymentItems, payments } from '../../db/schema/index.js';
import { deriveBillState } from '../bills/billState.js';

/**
 * Selects the API's payment items of one bill type. `condition` and `extraColumns` may refer to payments,
 * payment_items and the bill type's table.
 *
 * @param {import('../bills/billTypes.js').BillType} billType
 */
export function selectPaymentItems(database, billType, condition, extraColumns = {}) {
  const { name, table, keyField, receiptColumns } = billType;
  const { ledger, fields } = deriveBillState(billType, paymentItems.payerRef);

  // A bill's refund is assigned to its latest payments first, so that the items' refunds add up to the bill's.
  const laterPaidAmount = sql`(
    select coalesce(sum(later_item.amount), 0)
    from payment_items later_item
    join payments later_payment on later_payment.id = later_item.payment_id
    where later_item.bill_key = ${paymentItems.billKey} and later_item.bill_type = ${paymentItems.billType}
      and later_item.payer_ref = ${paymentItems.payerRef} and later_item.status = 'succeeded'
      and (later_payment.paid_at, later_payment.id) > (${payments.paidAt}, ${payments.id})
  )`;
  const refundDue = sql`case
    when ${paymentItems.status} = 'succeeded'
    then least(greatest(${fields.refundDue} - ${laterPaidAmount}, 0), ${paymentItems.amount})
    else 0
  end`.mapWith(Number);

  return database
    .select({
      type: paymentItems.billType,
      key: paymentItems.billKey,
      amount: paymentItems.amount,
      balance: fields.balance,
      refundDue,
      ...receiptColumns,
      ...extraColumns,
    })
    .from(paymentItems)
    .innerJoin(payments, eq(payments.id, paymentItems.paymentId))
    .innerJoin(table, eq(table[keyField], paymentItems.billKey))
    .crossJoinLateral(ledger)
    .where(and(eq(paymentItems.billType, name), condition));
}
