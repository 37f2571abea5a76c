import { boolean, date, index, integer, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { offices } from './offices.js';
import { createPersonReference } from './people.js';
import { vehicleKind } from './vehicles.js';

// A bill is a ticket or a fuel fee. Only the authority writes these tables; payments made here are in payment_items.
const createBillColumns = () => ({
  ownerRef: createPersonReference(),
  amount: integer().notNull(),
  dueDate: date().notNull(),
  paidAt: timestamptz(),
  receiptNo: text(),
  // What the authority received outside Luban.
  paidAmount: integer(),
  // The bill as it was when its paidAt was imported. Null stands for the current owner or amount.
  ownerRefWhenPaid: text(),
  amountWhenPaid: integer(),
  balanceWhenPaid: integer(),
  // The people whose payments here were confirmed by the paidAt and receiptNo that the current ones replaced.
  earlierPayerRefs: text().array(),
  barcode1: text(),
  barcode2: text(),
  barcode3: text(),
  // The amount and the due date that the barcodes encode. Null stands for the current value.
  barcodeAmount: integer(),
  barcodeDueDate: date(),
  voidedAt: timestamptz(),
  updatedAt: timestamptz().notNull().defaultNow(),
});

export const tickets = pgTable(
  'tickets',
  {
    ticketNo: text().primaryKey(),
    kind: vehicleKind(),
    plate: text(),
    issuedAt: timestamptz().notNull(),
    place: text().notNull(),
    placeEn: text(),
    offence: text().notNull(),
    offenceEn: text(),
    isPayableOnline: boolean().notNull().default(true),
    article: text(),
    issuer: text(),
    officeId: text().references(() => offices.id),
    points: smallint(),
    speedLimitKmh: smallint(),
    measuredSpeedKmh: smallint(),
    photoCount: smallint(),
    amountWithin30Days: integer(),
    amountWithin60Days: integer(),
    amountAfter60Days: integer(),
    ...createBillColumns(),
  },
  (table) => [
    index('tickets_owner_ref_index').on(table.ownerRef),
    index('tickets_due_date_index').on(table.dueDate),
    index('tickets_updated_at_index').on(table.updatedAt),
  ],
);

export const fuelFees = pgTable(
  'fuel_fees',
  {
    id: text().primaryKey(),
    kind: vehicleKind().notNull(),
    plate: text().notNull(),
    year: smallint().notNull(),
    quarter: smallint(),
    ...createBillColumns(),
  },
  (table) => [
    index('fuel_fees_owner_ref_index').on(table.ownerRef),
    index('fuel_fees_due_date_index').on(table.dueDate),
    index('fuel_fees_updated_at_index').on(table.updatedAt),
  ],
);
