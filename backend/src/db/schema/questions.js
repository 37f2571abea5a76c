import { jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { locale } from './members.js';
import { vehicleKind } from './vehicles.js';

/** An imported bank, which replaces the one in data/questions. A bank is only ever written and read whole. */
export const questionBanks = pgTable(
  'question_banks',
  {
    class: vehicleKind().notNull(),
    locale: locale().notNull(),
    version: text().notNull(),
    items: jsonb().notNull(),
    // Data URIs by image ID.
    images: jsonb().notNull(),
  },
  (table) => [primaryKey({ columns: [table.class, table.locale] })],
);
