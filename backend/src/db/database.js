import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

/** @typedef {ReturnType<typeof createDatabase>} Database */

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a connection that ended without a packet, as in a failover. A listening client would otherwise never notice.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // Without these listeners a dropped connection ends the process. A client in use also rejects its query.
  pool.on('error', (error) => logger?.warn({ error }, 'idle database connection lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return drizzle({ client: pool, casing: 'snake_case' });
}

export function closeDatabase(database) {
  return database.$client.end();
}

export function migrateDatabase(database) {
  return migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
}

/** Calls `callback(database)` with a pool that is closed afterwards. */
export async function runWithDatabase(databaseUrl, callback) {
  const database = createDatabase(databaseUrl);
  try {
    return await callback(database);
  } finally {
    await closeDatabase(database);
  }
}

/**
 * Calls `callback(transaction, client)` in a transaction. Use it instead of `database.transaction`, which never returns
 * its connection to the pool if BEGIN fails.
 */
export async function runTransaction(database, callback) {
  const client = await database.$client.connect();
  try {
    return await drizzle({ client, casing: 'snake_case' }).transaction((transaction) => callback(transaction, client));
  } finally {
    client.release();
  }
}
