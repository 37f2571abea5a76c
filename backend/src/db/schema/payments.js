import { sql } from 'drizzle-orm';
import { foreignKey, index, integer, pgEnum, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { createPersonReference } from './people.js';

export const paymentStatus = pgEnum('payment_status', ['processing', 'succeeded', 'cancelled', 'failed']);
export const billType = pgEnum('bill_type', ['ticket', 'fuel_fee']);

export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().defaultRandom(),
    payerRef: createPersonReference(),
    amount: integer().notNull(),
    // What the gateway charged instead of `amount`, all due for refund. 0 once the gateway has corrected its report.
    unmatchedAmount: integer(),
    status: paymentStatus().notNull(),
    returnUrl: text().notNull(),
    paymentUrl: text(),
    receiptNo: text(),
    paidAt: timestamptz(),
    createdAt: timestamptz().notNull(),
    updatedAt: timestamptz().notNull().defaultNow(),
    // When the reconciliation job next queries the gateway; null once the outcome is final.
    reconcileAt: timestamptz(),
  },
  (table) => [
    unique('payments_id_status_unique').on(table.id, table.status),
    index('payments_updated_at_index').on(table.updatedAt),
    index('payments_unmatched_index')
      .on(table.updatedAt)
      .where(sql`unmatched_amount is not null`),
    index('payments_reconcile_at_index')
      .on(table.reconcileAt)
      .where(sql`reconcile_at is not null`),
  ],
);

export const paymentItems = pgTable(
  'payment_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    paymentId: uuid().notNull(),
    // The cascading foreign key keeps this equal to payments.status, so that the partial unique index can read it.
    status: paymentStatus().notNull(),
    billType: billType().notNull(),
    billKey: text().notNull(),
    payerRef: text().notNull(),
    amount: integer().notNull(),
  },
  (table) => [
    foreignKey({
      name: 'payment_items_payment_fk',
      columns: [table.paymentId, table.status],
      foreignColumns: [payments.id, payments.status],
    }).onUpdate('cascade'),
    uniqueIndex('payment_items_one_open_payment')
      .on(table.billKey, table.billType)
      .where(sql`status = 'processing'`),
    index('payment_items_bill_index').on(table.billKey, table.billType),
    index('payment_items_payment_id_index').on(table.paymentId),
    index('payment_items_payer_ref_index').on(table.payerRef),
  ],
);
