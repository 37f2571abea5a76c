import { setTimeout as delay } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { createBoundedQueue } from '../utils/boundedQueue.js';
import { isDatabaseUnavailable, isLockConflict } from './errors.js';

const POOL_SIZE = 10;
const KEEP_ALIVE_DELAY_MS = 10_000;
// About as long as a write takes, so that a blocked request costs the pool no more than any other.
const LOCK_TIMEOUT_MS = 10;
const MIN_RETRY_DELAY_MS = 25;
const MAX_RETRY_DELAY_MS = 800;

// Transactions that may run long. With the retry queue and the notification listener, they hold at most half the pool.
// Each lockTimeoutMs is below PostgreSQL's deadlock_timeout, so the server gives way before a command is aborted.
const WORKLOAD_LIMITS = {
  import: { concurrency: 2, timeoutFactor: 2, lockTimeoutMs: 50 },
  job: { concurrency: 1, timeoutFactor: 60, lockTimeoutMs: 500 },
};

/** @typedef {keyof typeof WORKLOAD_LIMITS} Workload */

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
 * repeated for up to `timeoutMs`. Each attempt has that timeout too, multiplied by its workload's `timeoutFactor`.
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
    this.#queues = { retry: createBoundedQueue({ name: 'retry', concurrency: 1, maxWaitMs: timeoutMs }) };
    for (const [name, { concurrency, timeoutFactor }] of Object.entries(WORKLOAD_LIMITS)) {
      this.#queues[name] = createBoundedQueue({ name, concurrency, maxWaitMs: timeoutMs * timeoutFactor });
    }
  }

  async #retryLockConflicts(runAttempt) {
    const deadline = performance.now() + this.timeoutMs;
    for (let retryCount = 0; ; retryCount += 1) {
      try {
        return await runAttempt(retryCount);
      } catch (error) {
        const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
        if (!isLockConflict(error) || performance.now() + delayMs > deadline) {
          throw error;
        }
        await delay(delayMs);
      }
    }
  }

  #runAttempt(timeoutMs, callback) {
    return this.runWithClient((client) => runWithTimeout(client, timeoutMs, callback));
  }

  /** All retries share one connection, so that no number of blocked requests delays the others. */
  #runRequestOperation(callback) {
    const runAttempt = () => this.#runAttempt(this.timeoutMs, callback);
    return this.#retryLockConflicts((retryCount) =>
      retryCount === 0 ? runAttempt() : this.#queues.retry.runTask(runAttempt),
    );
  }

  #runLongTransaction(callback, workload) {
    const { timeoutFactor, lockTimeoutMs } = WORKLOAD_LIMITS[workload];
    const timeoutMs = this.timeoutMs * timeoutFactor;

    async function runCallback(transaction, client) {
      await client.query(`set local statement_timeout = ${timeoutMs}; set local lock_timeout = ${lockTimeoutMs}`);
      return callback(transaction, client);
    }

    const runAttempt = () => this.#runAttempt(timeoutMs, (client) => executeTransaction(client, runCallback));
    return this.#retryLockConflicts(() => this.#queues[workload].runTask(runAttempt));
  }

  query(query, values) {
    return this.#runRequestOperation((client) => client.query(query, values));
  }

  runTransaction(callback, workload) {
    return workload
      ? this.#runLongTransaction(callback, workload)
      : this.#runRequestOperation((client) => executeTransaction(client, callback));
  }

  /** Counts the statements and transactions that are waiting for a connection. */
  countWaiters() {
    return Object.values(this.#queues).reduce(
      (waiterCount, queue) => waiterCount + queue.getLength(),
      this.waitingCount,
    );
  }
}
