import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';

export const coaches = pgTable(
  'coaches',
  {
    plate: text().primaryKey(),
    operator: text().notNull(),
    operatorEn: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    speedKmh: smallint().notNull(),
    reportedAt: timestamptz().notNull(),
    inspectionValid: boolean().notNull(),
    insuranceValid: boolean().notNull(),
  },
  () => [index('coaches_plate_search_index').on(sql`(replace(plate, '-', '') collate "C")`)],
);
