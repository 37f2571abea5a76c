// Importing this module gives the test file a server and a database of its own, which is emptied before each test.
import { sql } from 'drizzle-orm';
import express from 'express';
import supertest from 'supertest';
import { afterAll, beforeEach, inject, vi } from 'vitest';
import { createApp } from '../../app.js';
import { createDevConfig, EVIDENCE_PATH, GATEWAY_PATH } from '../../dev/devConfig.js';
import { copyDatabase, dropDatabase, generateTestDatabaseUrl } from '../../dev/devDatabase.js';
import { createFakeEvidenceServer } from '../../dev/fakeEvidenceServer.js';
import { createFakePaymentGateway } from '../../dev/fakePaymentGateway.js';
import { createLogger } from '../../src/config/logger.js';
import { closeDatabase, createDatabase } from '../../src/db/database.js';
import { createEvidenceGateway } from '../../src/gateways/evidenceGateway.js';
import { createPaymentGateway } from '../../src/gateways/paymentGateway.js';
import { createListeningServer } from '../../src/startServer.js';
import { clock } from './clock.js';

const ERROR_LOG_LEVEL = 50;
// As long as a test's own timeout, so that no result depends on the machine's speed.
const DATABASE_TIMEOUT_MS = 30_000;

const databaseUrl = generateTestDatabaseUrl();
await copyDatabase(inject('templateDatabaseUrl'), databaseUrl);
const httpServer = await createListeningServer({ host: '127.0.0.1', port: 0 });

/** What the server logged during the current test. */
export const logEntries = [];
export const logger = createLogger({
  level: 'info',
  destination: { write: (line) => logEntries.push(JSON.parse(line)) },
});
export const config = {
  ...createDevConfig({ databaseUrl, port: httpServer.address().port }),
  databaseTimeoutMs: DATABASE_TIMEOUT_MS,
  shouldValidateResponses: true,
};
export const database = createDatabase(databaseUrl, logger, config.databaseTimeoutMs);

/** Express middleware in front of the fake payment gateway. Replace its implementation to simulate a fault. */
export const gatewayInterceptor = vi.fn((request, response, next) => next());

/** Accepts every message, unless a test makes `sendMail` reject. */
export const mailer = { sendMail: vi.fn() };

/** Creates another app on the same database, as a second server process would. */
export function createTestApp(overrides) {
  const paymentGateway = createPaymentGateway(config.paymentGateway);
  const evidenceGateway = createEvidenceGateway(config.evidence);
  return createApp({ database, paymentGateway, mailer, evidenceGateway, clock, logger, config, ...overrides });
}

const app = createTestApp();
const fakeGateway = createFakePaymentGateway({ database, config, logger });
const fakeEvidenceServer = createFakeEvidenceServer({ database, config });
httpServer.on(
  'request',
  express().use(GATEWAY_PATH, gatewayInterceptor, fakeGateway).use(EVIDENCE_PATH, fakeEvidenceServer).use(app),
);

export const { services } = app.locals;

/** A client without a session. */
export const api = supertest(config.publicUrl);

/** One statement, so that foreign keys are checked only at its end. TRUNCATE is much slower on small tables. */
async function deleteAllRows() {
  const { rows } = await database.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const tables = rows.map((row) => sql.identifier(row.tablename));
  const deletions = tables.map((table) => sql`${table} as (delete from public.${table})`);
  await database.execute(sql`with ${sql.join(deletions, sql`, `)} select`);
}

beforeEach(async ({ onTestFailed }) => {
  await deleteAllRows();
  logEntries.length = 0;
  gatewayInterceptor.mockReset();
  mailer.sendMail.mockReset();
  onTestFailed(() => console.error(...logEntries.filter((entry) => entry.level >= ERROR_LOG_LEVEL)));
});

afterAll(async () => {
  httpServer.close();
  httpServer.closeAllConnections();
  await closeDatabase(database);
  await dropDatabase(databaseUrl);
});
