import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { paymentItems, payments } from '../../db/schema/index.js';
import { BILL_TYPES } from '../../services/bills/billTypes.js';
import { selectPaymentItems } from '../../services/payments/paymentItemQuery.js';

const FIELD_NAMES = ['id', 'paymentId', 'payerRef', 'type', 'key', 'amount', 'refundDue', 'receiptNo', 'paidAt'];
const PAYMENT_COLUMNS = {
  paymentId: payments.id,
  payerRef: payments.payerRef,
  receiptNo: payments.receiptNo,
  paidAt: payments.paidAt,
};

const isSucceeded = eq(paymentItems.status, 'succeeded');
const isUnmatched = isNotNull(payments.unmatchedAmount);
const unmatchedKey = sql`${payments.id}::text`;

// An item's refund depends on its bill and on the bill's other payments. The key of a change is therefore the bill's,
// and a change to either exports all of the bill's items.
const PAYMENT_CHANGES = {
  from: sql`${payments} join ${paymentItems} on ${eq(paymentItems.paymentId, payments.id)}`,
  key: paymentItems.billKey,
  updatedAt: payments.updatedAt,
  condition: isSucceeded,
};
const BILL_CHANGES = BILL_TYPES.map(({ name, table, keyField }) => ({
  from: sql`${table} join ${paymentItems} on ${eq(paymentItems.billKey, table[keyField])}`,
  key: paymentItems.billKey,
  joinedKey: table[keyField],
  updatedAt: table.updatedAt,
  condition: and(eq(paymentItems.billType, name), isSucceeded),
}));
const UNMATCHED_CHANGES = { from: payments, key: unmatchedKey, updatedAt: payments.updatedAt, condition: isUnmatched };

function selectItems(database, billType, keys) {
  const condition = and(isSucceeded, inArray(paymentItems.billKey, keys));
  return selectPaymentItems(database, billType, condition, { id: paymentItems.id, ...PAYMENT_COLUMNS });
}

function selectUnmatchedPayments(database, keys) {
  const { id, unmatchedAmount } = payments;
  return database
    .select({ id, type: sql`'unmatched'`, amount: unmatchedAmount, refundDue: unmatchedAmount, ...PAYMENT_COLUMNS })
    .from(payments)
    .where(and(isUnmatched, inArray(unmatchedKey, keys)));
}

const pickFields = (row) => Object.fromEntries(FIELD_NAMES.map((name) => [name, row[name] ?? null]));

/** @type {import('./index.js').ExportType} */
export const paymentExportType = {
  name: 'payments',
  fieldNames: FIELD_NAMES,
  changeSources: [PAYMENT_CHANGES, ...BILL_CHANGES, UNMATCHED_CHANGES],
  async selectRows(database, keys) {
    const rowGroups = await Promise.all([
      ...BILL_TYPES.map((billType) => selectItems(database, billType, keys)),
      selectUnmatchedPayments(database, keys),
    ]);
    return rowGroups.flat().map(pickFields);
  },
};
