import { date, foreignKey, index, pgEnum, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { createPersonReference } from './people.js';
import { vehicleKind } from './vehicles.js';

export const licenceStatus = pgEnum('licence_status', ['valid', 'suspended', 'revoked', 'expired']);

export const licences = pgTable(
  'licences',
  {
    ownerRef: createPersonReference(),
    kind: vehicleKind().notNull(),
    // Masked on import, because a licence number can be its holder's national ID.
    licenceNo: text().notNull(),
    class: text().notNull(),
    classEn: text(),
    expiresAt: date().notNull(),
    status: licenceStatus().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerRef, table.kind] })],
);

export const pointEntries = pgTable(
  'point_entries',
  {
    id: text().primaryKey(),
    ownerRef: text().notNull(),
    kind: vehicleKind().notNull(),
    date: date().notNull(),
    // Negative for the points that a course removes.
    points: smallint().notNull(),
    reason: text().notNull(),
    reasonEn: text(),
    expiresAt: date().notNull(),
    voidedAt: timestamptz(),
  },
  (table) => [
    foreignKey({
      name: 'point_entries_licence_fk',
      columns: [table.ownerRef, table.kind],
      foreignColumns: [licences.ownerRef, licences.kind],
    }),
    index('point_entries_licence_index').on(table.ownerRef, table.kind),
  ],
);

export const learnerPermits = pgTable(
  'learner_permits',
  {
    permitNo: text().primaryKey(),
    ownerRef: createPersonReference(),
    class: text().notNull(),
    classEn: text(),
    issuedAt: date().notNull(),
    expiresAt: date().notNull(),
  },
  (table) => [index('learner_permits_owner_ref_index').on(table.ownerRef)],
);
