import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { POLL_OPTIONS } from './servers.js';
import { database } from './testApp.js';

async function countConnections(condition) {
  const query = sql`select from pg_stat_activity where datname = current_database() and ${condition}`;
  return (await database.execute(query)).rowCount;
}

/** Waits until `listenerCount` server processes are listening for notifications. */
export async function waitForListeners(listenerCount) {
  const isListening = sql`query like 'listen %' and state = 'idle'`;
  await expect.poll(() => countConnections(isListening), POLL_OPTIONS).toBe(listenerCount);
}

/** A server's query waits for a lock only briefly before each retry, hence the short interval. */
export async function waitForBlockedQuery() {
  const countBlockedQueries = () => countConnections(sql`wait_event_type = 'Lock'`);
  await expect.poll(countBlockedQueries, { ...POLL_OPTIONS, interval: 5 }).toBeGreaterThan(0);
}
