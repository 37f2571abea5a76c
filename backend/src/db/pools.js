import { setTimeout as delay } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { createBoundedQueue } from '../utils/boundedQueue.js';
import { isDatabaseUnavailable, isLockConflict } from './errors.js';

/** @typedef {'request' | 'import' | 'job'} Workload */

const POOL_SIZE = 10;
const KEEP_ALIVE_DELAY_MS = 10_000;
// Far below PostgreSQL's deadlock_timeout of 1 second, so that the server gives way before an import command is aborted.
const LOCK_TIMEOUT_MS = 50;
const MAX_RETRY_DELAY_MS = 800;

// With the notification listener, transactions hold at most 7 connections, so 3 are always left for single statements.
const WORKLOAD_LIMITS = {
  request: { concurrency: 3, timeoutFactor: 1 },
  import: { concurrency: 2, timeoutFactor: 2 },
  job: { concurrency: 1, timeoutFactor: 60 },
};

export const createQueryBuilder = (client) => drizzle({ client, casing: 'snake_case' });

function executeTransaction(client, callback) {
  return createQueryBuilder(client).transaction((transaction) => callback(transaction, client));
}

/** The pool of a command, whose queries may wait and run for any time. */
export class CommandPool extends pg.Pool {
  constructor({ logger, timeoutMs, ...options }) {
    super({
      max: POOL_SIZE,
      connectionTimeoutMillis: timeoutMs,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      // From a few thousand bills on, compiling the ledger's expressions takes longer than evaluating them.
      options: '-c jit=off',
      ...options,
    });
    // Without these listeners a dropped connection ends the process. A client in use also rejects its query.
    this.on('error', (error) => logger?.warn({ error }, 'idle database connection lost'));
    this.on('connect', (client) => client.on('error', () => {}));
  }

  async runWithClient(callback) {
    const client = await this.connect();
    let shouldClose = false;
    try {
      return await callback(client);
    } catch (error) {
      shouldClose = isDatabaseUnavailable(error);
      throw error;
    } finally {
      client.release(shouldClose);
    }
  }

  runTransaction(callback) {
    return this.runWithClient((client) => executeTransaction(client, callback));
  }
}

/** Closes the connection if `callback` outlasts `timeoutMs`. That rejects its query and rolls its transaction back. */
export async function runWithTimeout(client, timeoutMs, callback) {
  const timer = setTimeout(() => client.end(), timeoutMs);
  try {
    return await callback(client);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * The pool of a server process. An operation never holds a connection while it waits for a lock: it is rolled back, and
 * repeated for up to `timeoutMs`. Each attempt has the same timeout, multiplied by its workload's `timeoutFactor`.
 */
export class ServerPool extends CommandPool {
  #queues;

  constructor({ timeoutMs, ...options }) {
    super({
      timeoutMs,
      lock_timeout: LOCK_TIMEOUT_MS,
      // These two end the work, and release the locks, of a connection that this process has abandoned.
      statement_timeout: timeoutMs,
      idle_in_transaction_session_timeout: timeoutMs,
      ...options,
    });
    this.timeoutMs = timeoutMs;
    this.#queues = new Map(
      Object.entries(WORKLOAD_LIMITS).map(([name, { concurrency, timeoutFactor }]) => [
        name,
        createBoundedQueue({ name, concurrency, maxWaitMs: timeoutMs * timeoutFactor }),
      ]),
    );
  }

  async #retryLockConflicts(runAttempt) {
    const deadline = performance.now() + this.timeoutMs;
    for (let delayMs = LOCK_TIMEOUT_MS; ; delayMs = Math.min(2 * delayMs, MAX_RETRY_DELAY_MS)) {
      try {
        return await runAttempt();
      } catch (error) {
        if (!isLockConflict(error) || performance.now() + delayMs > deadline) {
          throw error;
        }
      }
      await delay(delayMs);
    }
  }

  #runAttempt(timeoutMs, callback) {
    return this.runWithClient((client) => runWithTimeout(client, timeoutMs, callback));
  }

  query(query, values) {
    return this.#retryLockConflicts(() => this.#runAttempt(this.timeoutMs, (client) => client.query(query, values)));
  }

  runTransaction(callback, workload) {
    const timeoutMs = this.timeoutMs * WORKLOAD_LIMITS[workload].timeoutFactor;
    const runCallback = async (transaction, client) => {
      if (timeoutMs !== this.timeoutMs) {
        await client.query(`set local statement_timeout = ${timeoutMs}`);
      }
      return callback(transaction, client);
    };
    const runAttempt = () => this.#runAttempt(timeoutMs, (client) => executeTransaction(client, runCallback));
    return this.#retryLockConflicts(() => this.#queues.get(workload).runTask(runAttempt));
  }

  /** Counts the statements and transactions that are waiting for a connection. */
  countWaiters() {
    return this.#queues.values().reduce((waiterCount, queue) => waiterCount + queue.getLength(), this.waitingCount);
  }
}
