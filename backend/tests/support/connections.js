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

export async function waitForBlockedQuery() {
  await expect.poll(() => countConnections(sql`wait_event_type = 'Lock'`), POLL_OPTIONS).toBe(1);
}
