import { sql } from 'drizzle-orm';
import { inArrayPlaceholder } from '../../db/placeholders.js';
import { paymentItems, unmatchedCharges } from '../../db/schema/index.js';
import { buildTaipeiDate, getValuesWhenPaid } from '../bills/billAccounts.js';
import { BILL_TYPES } from '../bills/billTypes.js';
import { selectPaymentItems, selectUnmatchedCharges } from './paymentItemQuery.js';

/** Leaves out the usual item, without computing its ledger: a bill's only payment, with nothing changed since. */
function selectCandidateItems({ name, table, keyField }) {
  const whenPaid = getValuesWhenPaid(table);
  return sql`
    select item.id, item.payer_ref
    from payment_items item
    join payments payment on payment.id = item.payment_id
    join ${table} on ${table[keyField]} = item.bill_key
    where item.bill_type = ${name} and item.status = 'succeeded' and (
      ${table.voidedAt} is not null or ${table.paidAmount} > 0
      or (item.payer_ref, item.amount) <> (${table.ownerRef}, ${table.amount})
      or (item.payer_ref, item.amount) <> (${whenPaid.ownerRef}, ${whenPaid.amount})
      or ${table.receiptNo} <> payment.receipt_no
      or ${buildTaipeiDate(table.paidAt)} < ${buildTaipeiDate(sql`payment.paid_at`)}
      or exists (select from payment_items other where other.bill_key = item.bill_key and other.id <> item.id)
    )`;
}

const CANDIDATES = sql`(
  ${sql.join(BILL_TYPES.map(selectCandidateItems), sql` union all `)}
  union all select id, payer_ref from unmatched_charges
) candidate`;

const selectCandidates = (executor) => executor.select({ id: sql`candidate.id` }).from(CANDIDATES);

function prepareChargeQueries(executor) {
  return [
    ...BILL_TYPES.map((billType) =>
      selectPaymentItems(executor, billType, inArrayPlaceholder(paymentItems.id, 'ids')).prepare(
        `select_${billType.name}_refunds`,
      ),
    ),
    selectUnmatchedCharges(executor, inArrayPlaceholder(unmatchedCharges.id, 'ids')).prepare(
      'select_unmatched_refunds',
    ),
  ];
}

async function computeUnpaidRefunds(chargeQueries, candidates) {
  if (candidates.length === 0) {
    return [];
  }
  const ids = candidates.map((candidate) => candidate.id);
  const chargeGroups = await Array.fromAsync(chargeQueries, (query) => query.execute({ ids }));
  return chargeGroups
    .flat()
    .map(({ paymentId, refundDue, refundedAmount }) => ({ paymentId, amount: refundDue - refundedAmount }))
    .filter((refund) => refund.amount > 0);
}

/** Like `listUnpaidRefunds`, for all people. It reads every payment. */
export async function listAllUnpaidRefunds(transaction) {
  return computeUnpaidRefunds(prepareChargeQueries(transaction), await selectCandidates(transaction));
}

export function createRefundService({ database }) {
  const selectPayerCandidates = selectCandidates(database)
    .where(sql`candidate.payer_ref = ${sql.placeholder('payerRef')}`)
    .prepare('select_refund_candidates');
  const chargeQueries = prepareChargeQueries(database);

  return {
    /** Returns `{ paymentId, amount }` for each of the person's export rows with a refund that is due and not yet paid. */
    async listUnpaidRefunds(payerRef) {
      return computeUnpaidRefunds(chargeQueries, await selectPayerCandidates.execute({ payerRef }));
    },
  };
}
