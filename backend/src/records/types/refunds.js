import { sql } from 'drizzle-orm';
import { refunds } from '../../db/schema/index.js';
import { logLedgerChanges } from '../../services/payments/ledgerChanges.js';
import { areColumnsDistinct } from '../columnSql.js';
import { parsePastTimestamp } from '../dateFields.js';
import { describeValue } from '../errors.js';
import { defineRequired, parseAmount, parseKey } from '../fields.js';
import { ID_ALIASES, parseUuid, VOIDED_AT_FIELD } from './sharedFields.js';

/** A lateral subquery, `charge`, with the `key` and the `amount` of the payments export's row. */
function selectCharge(id) {
  return sql`lateral (
    select bill_key as key, amount from payment_items where id = ${id} and status = 'succeeded'
    union all
    select id::text, amount from unmatched_charges where id = ${id}
  ) charge`;
}

const INCOMING_CHARGE = selectCharge(sql`incoming.payment_item_id`);

const CHARGE_CHECK = {
  columnNames: ['paymentItemId'],
  query: sql`
    select source_position, payment_item_id from incoming left join ${INCOMING_CHARGE} on true where charge.key is null`,
  describe: (row) => `matches no id in the payments export${describeValue(row.payment_item_id)}`,
};

const TOTAL_CHECK = {
  columnNames: ['amount'],
  query: sql`
    select source_position, charge.amount as charged_amount, total.amount as refunded_amount
    from incoming cross join ${INCOMING_CHARGE}
    join (
      select payment_item_id, sum(amount) as amount from (
        select payment_item_id, amount, voided_at from incoming
        union all
        select payment_item_id, amount, voided_at from refunds stored
        where payment_item_id in (select payment_item_id from incoming)
          and not exists (select from incoming where incoming.id = stored.id)
      ) refund
      where voided_at is null group by payment_item_id
    ) total using (payment_item_id)
    where incoming.voided_at is null and total.amount > charge.amount`,
  describe: (row) =>
    `the refunds of this paymentItemId add up to ${row.refunded_amount}; expected at most ${row.charged_amount}, the amount charged`,
};

/** A refund that moves to another payment item changes two rows of the export. */
const CHANGED_KEY_QUERY = sql`
  select distinct charge.key
  from incoming left join refunds stored using (id)
  cross join unnest(array[incoming.payment_item_id, stored.payment_item_id]) item_id
  cross join ${selectCharge(sql`item_id`)}
  where ${areColumnsDistinct(['paymentItemId', 'amount', 'voidedAt'], 'stored', 'incoming')}`;

/** @type {import('./index.js').RecordType} */
export const refundRecordType = {
  name: 'refunds',
  table: refunds,
  key: ['id'],
  fields: {
    id: defineRequired(parseKey, [...ID_ALIASES, '退款編號', '退費編號']),
    paymentItemId: defineRequired(parseUuid, ['繳費項目編號', '繳費明細編號']),
    amount: defineRequired(parseAmount, ['金額', '退款金額', '退費金額']),
    refundedAt: defineRequired(parsePastTimestamp, ['退款日期', '退費日期']),
    voidedAt: VOIDED_AT_FIELD,
  },
  checks: [CHARGE_CHECK, TOTAL_CHECK],
  beforeWrite: (transaction) => logLedgerChanges(transaction, CHANGED_KEY_QUERY),
};
