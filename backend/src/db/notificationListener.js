import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { runWithTimeout } from './pools.js';

const RECONNECT_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 1000;

/**
 * Listens on PostgreSQL channels, and reconnects after a lost connection. Notifications that are sent in between are lost.
 *
 * @param {object} parameters
 * @param {string[]} parameters.channels
 * @param {(notification: { channel: string, payload: string }) => void} parameters.onNotification
 * @param {() => void} parameters.onListening Called after each connection.
 */
export function startNotificationListener({ database, logger, channels, onNotification, onListening }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const pool = database.$client;
  const statement = channels.map((channel) => `listen ${pg.escapeIdentifier(channel)}`).join(';');

  async function listenUntilDisconnected() {
    const client = await pool.connect();
    const sendListen = () => runWithTimeout(client, pool.timeoutMs, () => client.query(statement));
    try {
      client.on('notification', onNotification);
      await sendListen();
      onListening();
      // Only a query reveals a connection that has gone silent. A repeated LISTEN has no other effect.
      for (;;) {
        await setTimeout(HEARTBEAT_INTERVAL_MS, undefined, { signal });
        await sendListen();
      }
    } finally {
      // `true` closes the connection, which would otherwise return to the pool still listening.
      client.release(true);
    }
  }

  async function listenUntilStopped() {
    while (!signal.aborted) {
      try {
        await listenUntilDisconnected();
      } catch (error) {
        if (!signal.aborted) {
          logger.warn({ error }, 'notification listener disconnected');
          await setTimeout(RECONNECT_DELAY_MS);
        }
      }
    }
  }

  const completion = listenUntilStopped();
  return {
    stop() {
      abortController.abort();
      return completion;
    },
  };
}
