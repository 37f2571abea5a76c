import { and, eq, sql } from 'drizzle-orm';
import { inArrayPlaceholder } from '../../db/placeholders.js';
import { ledgerChanges, paymentItems, payments, unmatchedCharges } from '../../db/schema/index.js';
import { BILL_TYPES } from '../../services/bills/billTypes.js';
import { selectPaymentItems, selectUnmatchedCharges } from '../../services/payments/paymentItemQuery.js';

const FIELD_NAMES = [
  'id',
  'paymentId',
  'payerRef',
  'type',
  'key',
  'amount',
  'refundDue',
  'receiptNo',
  'paidAt',
  'refundedAmount',
];

function selectItems(database, billType) {
  const condition = and(eq(paymentItems.status, 'succeeded'), inArrayPlaceholder(paymentItems.billKey, 'keys'));
  const { payerRef, receiptNo, paidAt } = payments;
  return selectPaymentItems(database, billType, condition, { id: paymentItems.id, payerRef, receiptNo, paidAt });
}

function selectCharges(database) {
  const { id, payerRef } = unmatchedCharges;
  const condition = inArrayPlaceholder(sql`${id}::text`, 'keys', 'text');
  return selectUnmatchedCharges(database, condition, { id, payerRef, type: sql`'unmatched'` });
}

const pickFields = (row) => Object.fromEntries(FIELD_NAMES.map((name) => [name, row[name] ?? null]));

/** @type {import('./index.js').ExportType} */
export const paymentExportType = {
  name: 'payments',
  fieldNames: FIELD_NAMES,
  // An item's refund depends on its bill and on the bill's other payments, so a change exports all of a bill's items.
  changeSource: { table: ledgerChanges, key: ledgerChanges.key, updatedAt: ledgerChanges.updatedAt },
  async selectRows(database, keys) {
    const queries = [...BILL_TYPES.map((billType) => selectItems(database, billType)), selectCharges(database)];
    const rowGroups = await Promise.all(queries.map((query) => query.execute({ keys })));
    return rowGroups.flat().map(pickFields);
  },
};
