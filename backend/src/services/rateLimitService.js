import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq, lte, not, sql } from 'drizzle-orm';
import { deleteRowsInJob } from '../db/database.js';
import { rateLimits } from '../db/schema/index.js';
import { computeHmac } from '../utils/crypto.js';

/** Fixed-window counters that all server processes share. */
export function createRateLimitService({ database, clock, config }) {
  // Keys hold ID numbers and IP addresses, which are few enough to recover from an unkeyed hash.
  const hashKey = (key) => computeHmac(config.nationalIdHmacKey, `rate-limit:${key}`);
  const hasKey = (key) => eq(rateLimits.keyHash, hashKey(key));

  const isExpired = lte(rateLimits.resetAt, sql.placeholder('now'));
  const upsertCounter = database
    .insert(rateLimits)
    .values({ keyHash: sql.placeholder('keyHash'), hitCount: 1, resetAt: sql.placeholder('resetAt') })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        hitCount: sql`case when ${isExpired} then 1 else ${rateLimits.hitCount} + 1 end`,
        resetAt: sql`case when ${isExpired} then excluded.reset_at else ${rateLimits.resetAt} end`,
      },
    })
    .returning({ hitCount: rateLimits.hitCount, resetAt: rateLimits.resetAt })
    .prepare('upsert_rate_limit_counter');
  const selectCounter = database
    .select({ hitCount: rateLimits.hitCount, resetAt: rateLimits.resetAt })
    .from(rateLimits)
    .where(and(eq(rateLimits.keyHash, sql.placeholder('keyHash')), not(isExpired)))
    .prepare('select_rate_limit_counter');

  return {
    async findCounter(key) {
      const [counter] = await selectCounter.execute({ keyHash: hashKey(key), now: clock.now() });
      return counter;
    },

    async incrementCounter(key, windowMs) {
      const now = clock.now();
      const [counter] = await upsertCounter.execute({
        keyHash: hashKey(key),
        now,
        resetAt: addMilliseconds(now, windowMs),
      });
      return counter;
    },

    async decrementCounter(key) {
      await database
        .update(rateLimits)
        .set({ hitCount: sql`greatest(${rateLimits.hitCount} - 1, 0)` })
        .where(hasKey(key));
    },

    /** Keeps the count for `windowMs` from now, and returns the new `resetAt`. */
    async restartWindow(key, windowMs) {
      const resetAt = addMilliseconds(clock.now(), windowMs);
      await database.update(rateLimits).set({ resetAt }).where(hasKey(key));
      return resetAt;
    },

    async deleteCounter(key) {
      await database.delete(rateLimits).where(hasKey(key));
    },

    async deleteExpiredCounters() {
      await deleteRowsInJob(database, rateLimits, lte(rateLimits.resetAt, clock.now()));
    },
  };
}
