import { sql } from 'drizzle-orm';
import {
  bigint,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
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
    status: paymentStatus().notNull(),
    returnUrl: text().notNull(),
    paymentUrl: text(),
    // The number on the receipt: the gateway's, or a generated one if its first report had none. It never changes.
    receiptNo: text(),
    gatewayReceiptNo: text(),
    paidAt: timestamptz(),
    createdAt: timestamptz().notNull(),
    updatedAt: timestamptz().notNull().defaultNow(),
    // When the reconciliation job next queries the gateway; null once the outcome is final.
    reconcileAt: timestamptz(),
  },
  (table) => [
    unique('payments_id_status_unique').on(table.id, table.status),
    index('payments_payer_ref_index').on(table.payerRef, table.paidAt),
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
    // The API fields that described the bill when the payment was created.
    bill: jsonb().notNull(),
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

// A charge that settled no bill: one of the wrong amount, or a second one for the same order.
export const unmatchedCharges = pgTable(
  'unmatched_charges',
  {
    id: uuid().primaryKey().defaultRandom(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    payerRef: text().notNull(),
    // 0 once the gateway has corrected its report.
    amount: integer().notNull(),
    receiptNo: text(),
    paidAt: timestamptz().notNull(),
  },
  (table) => [
    index('unmatched_charges_key_index').on(sql`(id::text)`),
    index('unmatched_charges_payment_id_index').on(table.paymentId),
    index('unmatched_charges_payer_ref_index').on(table.payerRef),
  ],
);

export const refunds = pgTable(
  'refunds',
  {
    id: text().primaryKey(),
    // The ID of a payment item or of an unmatched charge.
    paymentItemId: uuid().notNull(),
    amount: integer().notNull(),
    refundedAt: timestamptz().notNull(),
    voidedAt: timestamptz(),
  },
  (table) => [index('refunds_payment_item_id_index').on(table.paymentItemId)],
);

// The payments export pages through this log. `key` is a bill's key or an unmatched charge's ID.
export const ledgerChanges = pgTable(
  'ledger_changes',
  {
    key: text().notNull(),
    updatedAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    index('ledger_changes_key_index').on(table.key, table.updatedAt),
    index('ledger_changes_updated_at_index').on(table.updatedAt),
  ],
);

/** At most one row: the cached totals of the unpaid refunds, for the metrics. */
export const refundTotals = pgTable('refund_totals', {
  refundCount: integer().notNull(),
  amount: bigint({ mode: 'number' }).notNull(),
  expiresAt: timestamptz().primaryKey(),
});
