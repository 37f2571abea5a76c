import cors from 'cors';
import express from 'express';
import pretty from 'pino-pretty';
import { createLogger } from '../src/config/logger.js';
import { closeDatabase, createDatabase } from '../src/db/database.js';
import { createEvidenceGateway } from '../src/gateways/evidenceGateway.js';
import { createPaymentGateway } from '../src/gateways/paymentGateway.js';
import { createListeningServer, startServer } from '../src/startServer.js';
import { createDevConfig, EVIDENCE_PATH, GATEWAY_PATH } from './devConfig.js';
import { createFakeEvidenceServer } from './fakeEvidenceServer.js';
import { createFakeMailer } from './fakeMailer.js';
import { createFakePaymentGateway } from './fakePaymentGateway.js';
import { createFaultInjector } from './faultInjector.js';
import { requireLocalClient } from './localAccess.js';
import { createSampleMessageRouter } from './sampleMessages.js';

// The browser preview has another origin, so it can read only the response headers that are exposed.
const PREVIEW_CORS_OPTIONS = { exposedHeaders: ['Session-Expires-In', 'Retry-After', 'Json-Length'] };

/** Starts the production server behind the fault injector, with the fake gateways on the same port. */
export async function startDevServer({ databaseUrl, host, port }) {
  const httpServer = await createListeningServer({ host, port });
  const config = createDevConfig({ databaseUrl, port: httpServer.address().port });
  const logger = createLogger({ level: 'warn', destination: pretty({ sync: true, ignore: 'pid,hostname' }) });
  const devToolDatabase = createDatabase(databaseUrl, logger);

  const server = startServer({
    httpServer,
    config,
    logger,
    paymentGateway: createPaymentGateway(config.paymentGateway),
    mailer: createFakeMailer(config.mailer),
    evidenceGateway: createEvidenceGateway(config.evidence),
    wrapApp: (app) =>
      express()
        .use(['/authority', '/dev/faults'], requireLocalClient)
        .use(cors(PREVIEW_CORS_OPTIONS))
        .use(GATEWAY_PATH, createFakePaymentGateway({ database: devToolDatabase, config, logger }))
        .use(createSampleMessageRouter({ database: devToolDatabase, services: app.locals.services, config }))
        .use(EVIDENCE_PATH, createFakeEvidenceServer({ database: devToolDatabase, config }))
        .use(createFaultInjector())
        .use(app),
  });

  async function shutDown() {
    await server.stop();
    await closeDatabase(devToolDatabase);
  }

  let shutdownPromise;
  return { config, stop: () => (shutdownPromise ??= shutDown()) };
}
