import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';

/** Counters that all server processes share: the sign-in lock and every rate limit. */
export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  hitCount: integer().notNull(),
  resetAt: timestamptz().notNull(),
});
