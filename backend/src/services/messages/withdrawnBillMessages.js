import { sql } from 'drizzle-orm';
import { buildIncomingCondition } from '../bills/recordBillChanges.js';
import { insertMessages } from './insertMessages.js';

const SCREENS = { ticket: 'Tickets', fuel_fee: 'FuelFees' };

/**
 * Part of the `beforeWrite` hook of a bill import. A member gets a message for each of their bills that it withdraws.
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
    source: sql`${table} join incoming on ${buildIncomingCondition(billType)}`,
    condition: sql`incoming.voided_at is not null and ${table.voidedAt} is null`,
    ownerRef: table.ownerRef,
    key: [table[keyField], sql`extract(epoch from incoming.voided_at)`],
    isNationalOnly: name === 'fuel_fee',
    params: { [keyField]: table[keyField], plate: table.plate, amount: table.amount },
    screen: SCREENS[name],
  };
  await insertMessages(transaction, rule, clock.now());
}
