import { bigint, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';

/** The latest import of each record type, by the command or the feed. */
export const recordImports = pgTable('record_imports', {
  recordType: text().primaryKey(),
  importedAt: timestamptz().notNull(),
  // The total of all the type's imports, so it grows only when one of them inserts or updates a row.
  changedRowCount: bigint({ mode: 'number' }).notNull(),
});
