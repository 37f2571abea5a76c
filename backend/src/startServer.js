import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from '../app.js';
import { closeDatabase, createDatabase } from './db/database.js';
import { scheduleJobs } from './jobs/index.js';
import { startSocketServer } from './socket/startSocketServer.js';
import { systemClock } from './utils/time.js';

// Longer than a proxy's usual 60 seconds, so that the server never closes a connection that the proxy is about to reuse.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const REQUEST_DRAIN_TIMEOUT_MS = 8000;
// Supervisors commonly send SIGKILL 10 seconds after SIGTERM.
const EXIT_TIMEOUT_MS = 9000;
const IDLE_CONNECTION_POLL_MS = 50;

/** Binds the port before the app exists, so that a caller that passes port 0 can put the real port in its config. */
export async function createListeningServer({ host, port }) {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }).listen(port, host);
  await once(httpServer, 'listening');
  return httpServer;
}

async function closeHttpServer(httpServer) {
  // close() leaves a keep-alive connection open if it was serving a request at that moment.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/**
 * Serves the API and the sockets on `httpServer` and runs the jobs. `wrapApp` returns the request listener for the Express app.
 * The returned `stop` lets running requests and jobs finish, then closes the database pool; it is idempotent.
 */
export function startServer({ httpServer, wrapApp = (app) => app, ...dependencies }) {
  const { config, logger } = dependencies;
  const database = createDatabase(config.databaseUrl, logger, config.databaseTimeoutMs);
  const app = createApp({ database, clock: systemClock, ...dependencies });
  const { services } = app.locals;

  httpServer.on('request', wrapApp(app));
  const socketServer = startSocketServer({ httpServer, database, services, logger });
  const scheduler = scheduleJobs({ services, logger });
  logger.info({ port: httpServer.address().port }, 'server started');

  async function shutDown() {
    await Promise.all([closeHttpServer(httpServer), socketServer.stop(), scheduler.stop()]);
    await closeDatabase(database);
    logger.info('server stopped');
  }

  let shutdownPromise;
  return { services, stop: () => (shutdownPromise ??= shutDown()) };
}

/** Ends the process with code 1 if it outlasts the timeout, as it does while a job waits for a silent database. */
export function stopOnSignals(stop) {
  function handleSignal() {
    setTimeout(() => process.exit(1), EXIT_TIMEOUT_MS).unref();
    stop();
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
