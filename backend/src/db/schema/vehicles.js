import { sql } from 'drizzle-orm';
import { date, foreignKey, index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { createPersonReference } from './people.js';

export const vehicleKind = pgEnum('vehicle_kind', ['car', 'motorcycle']);
export const eslipStatus = pgEnum('eslip_status', ['sent', 'failed']);

export const vehicles = pgTable(
  'vehicles',
  {
    kind: vehicleKind().notNull(),
    plate: text().notNull(),
    ownerRef: createPersonReference(),
    // YYYY-MM.
    manufactureMonth: text(),
    nextInspection: date(),
    // Null means one month after nextInspection.
    inspectionDeadline: date(),
    voidedAt: timestamptz(),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.plate] }),
    index('vehicles_owner_ref_index').on(table.ownerRef),
    index('vehicles_next_inspection_index').on(table.nextInspection),
    index('vehicles_plate_search_index').on(sql`(replace(plate, '-', '') collate "C")`),
  ],
);

export const mileageReadings = pgTable(
  'mileage_readings',
  {
    id: text().primaryKey(),
    kind: vehicleKind().notNull(),
    plate: text().notNull(),
    readAt: date().notNull(),
    km: integer().notNull(),
    source: text().notNull(),
    sourceEn: text(),
  },
  (table) => [
    foreignKey({
      name: 'mileage_readings_vehicle_fk',
      columns: [table.kind, table.plate],
      foreignColumns: [vehicles.kind, vehicles.plate],
    }),
    index('mileage_readings_vehicle_index').on(table.plate, table.kind, table.readAt),
  ],
);

export const eslips = pgTable(
  'eslips',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerRef: createPersonReference(),
    kind: vehicleKind().notNull(),
    plate: text().notNull(),
    email: text().notNull(),
    status: eslipStatus().notNull(),
    requestedAt: timestamptz().notNull(),
    updatedAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [index('eslips_updated_at_index').on(table.updatedAt)],
);
