import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { CommandPool, createQueryBuilder, ServerPool } from './pools.js';

/** @typedef {ReturnType<typeof createDatabase>} Database */

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
// A write may wait for a lock, wait for a connection and run for this long each, and still end within the app's 15 seconds.
export const DEFAULT_DATABASE_TIMEOUT_MS = 4000;

/** For a server process: see ServerPool for its limits. */
export function createDatabase(databaseUrl, logger, timeoutMs = DEFAULT_DATABASE_TIMEOUT_MS) {
  return createQueryBuilder(new ServerPool({ connectionString: databaseUrl, logger, timeoutMs }));
}

export function closeDatabase(database) {
  return database.$client.end();
}

export function migrateDatabase(database) {
  return migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
}

/** Calls `callback(database)` with a pool that has no query timeout, and is closed afterwards. */
export async function runWithDatabase(databaseUrl, callback) {
  const pool = new CommandPool({ connectionString: databaseUrl, timeoutMs: DEFAULT_DATABASE_TIMEOUT_MS });
  const database = createQueryBuilder(pool);
  try {
    return await callback(database);
  } finally {
    await closeDatabase(database);
  }
}

/**
 * Calls `callback(transaction, client)` in a transaction. A server calls it again after a lock conflict, so it must have
 * no effect outside the database. It must not wait for another service, or query through `database`.
 *
 * @param {{ workload?: import('./pools.js').Workload }} [options] For a transaction that may run long.
 */
export function runTransaction(database, callback, { workload } = {}) {
  return database.$client.runTransaction(callback, workload);
}

/** Has the timeout of a job, since the rows can be many. */
export async function deleteRowsInJob(database, table, condition) {
  await runTransaction(database, (transaction) => transaction.delete(table).where(condition), { workload: 'job' });
}
