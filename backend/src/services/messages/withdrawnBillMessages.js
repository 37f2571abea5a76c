import { sql } from 'drizzle-orm';
import { buildIncomingCondition } from '../bills/recordBillChanges.js';
import { insertMessages } from './insertMessages.js';

const SCREENS = { ticket: 'Tickets', fuel_fee: 'FuelFees' };

/**
 * Part of the `beforeWrite` hook of a bill import. Each member gets one message for all their bills that it withdraws.
 *
 * @param {import('../bills/billTypes.js').BillType} billType
 */
export async function createWithdrawnBillMessages(transaction, billType, { clock, options: { notify = true } }) {
  if (!notify) {
    return;
  }
  const { name, table, keyField } = billType;
  const rule = {
    type: `${name}_withdrawn`,
    source: sql`(
      select ${table.ownerRef}, count(*) as item_count, sum(${table.amount}) as amount, min(${table[keyField]}) as key,
        min(${table.plate}) as plate
      from ${table} join incoming on ${buildIncomingCondition(billType)}
      where incoming.voided_at is not null and ${table.voidedAt} is null
      group by ${table.ownerRef}
    ) batch`,
    ownerRef: sql`batch.owner_ref`,
    // A restored bill can be withdrawn again.
    key: [sql`batch.key`, sql`now()`],
    isNationalOnly: name === 'fuel_fee',
    params: {
      [keyField]: sql`batch.key`,
      plate: sql`batch.plate`,
      amount: sql`batch.amount`,
      itemCount: sql`batch.item_count`,
    },
    screen: SCREENS[name],
  };
  await insertMessages(transaction, rule, clock.now());
}
