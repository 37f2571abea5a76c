import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import express from 'express';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { createApp } from '../../app.js';
import { createDevConfig, GATEWAY_PATH } from '../../dev/devConfig.js';
import {
  copyDatabase,
  dropDatabase,
  executeOnServer,
  gatewayOrders,
  generateTestDatabaseUrl,
  prepareDatabase,
} from '../../dev/devDatabase.js';
import { createFakePaymentGateway } from '../../dev/fakePaymentGateway.js';
import { createLogger } from '../../src/config/logger.js';
import { closeDatabase, createDatabase, runWithDatabase } from '../../src/db/database.js';
import { createPaymentGateway } from '../../src/gateways/paymentGateway.js';
import { createListeningServer } from '../../src/startServer.js';
import { clock } from '../support/clock.js';

const SESSION_TOKEN = 'first-release-token';

/** The payments of firstRelease.sql. */
export const PAYMENT_IDS = {
  open: '00000000-0000-4000-8000-000000000001',
  succeeded: '00000000-0000-4000-8000-000000000002',
  original: '00000000-0000-4000-8000-000000000003',
  duplicate: '00000000-0000-4000-8000-000000000004',
  noReceipt: '00000000-0000-4000-8000-000000000005',
  wrongAmount: '00000000-0000-4000-8000-000000000006',
  voidedBill: '00000000-0000-4000-8000-000000000007',
};

/** Drizzle applies every entry of a journal, so this gives it a copy that lists only the first. */
async function applyFirstMigration(database) {
  const directory = await mkdtemp(path.join(tmpdir(), 'luban-test-'));
  try {
    await cp(new URL('../../migrations', import.meta.url), directory, { recursive: true });
    const journalPath = path.join(directory, 'meta', '_journal.json');
    const journal = JSON.parse(await readFile(journalPath, 'utf8'));
    await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
    await migrate(database, { migrationsFolder: directory });
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Creates a database with the first release's schema and rows, then runs every later migration. */
export async function createUpgradedDatabase(databaseUrl, fixtureNames = ['firstRelease.sql']) {
  const databaseName = sql.identifier(new URL(databaseUrl).pathname.slice(1));
  await executeOnServer(databaseUrl, sql`create database ${databaseName} template template0 encoding 'UTF8'`);
  await runWithDatabase(databaseUrl, async (database) => {
    await applyFirstMigration(database);
    for (const fixtureName of fixtureNames) {
      await database.execute(sql.raw(await readFile(new URL(fixtureName, import.meta.url), 'utf8')));
    }
  });
  await prepareDatabase(databaseUrl);
  await runWithDatabase(databaseUrl, (database) =>
    database.insert(gatewayOrders).values({ orderId: PAYMENT_IDS.open, status: 'processing', amount: 7080 }),
  );
}

/** Serves a copy of `templateUrl` until the test ends. `member` uses the session that the first release created. */
export async function startUpgradedServer(templateUrl) {
  const databaseUrl = generateTestDatabaseUrl();
  await copyDatabase(templateUrl, databaseUrl);
  const httpServer = await createListeningServer({ host: '127.0.0.1', port: 0 });
  const logger = createLogger({ level: 'error' });
  const database = createDatabase(databaseUrl, logger);
  onTestFinished(async () => {
    httpServer.close();
    httpServer.closeAllConnections();
    await closeDatabase(database);
    await dropDatabase(databaseUrl);
  });

  const config = {
    ...createDevConfig({ databaseUrl, port: httpServer.address().port }),
    shouldValidateResponses: true,
  };
  const paymentGateway = createPaymentGateway(config.paymentGateway);
  const app = createApp({ database, paymentGateway, mailer: { sendMail: vi.fn() }, clock, logger, config });
  httpServer.on(
    'request',
    express().use(GATEWAY_PATH, createFakePaymentGateway({ database, config, logger })).use(app),
  );

  const createClient = (token) => supertest.agent(config.publicUrl).auth(token, { type: 'bearer' });
  return {
    database,
    services: app.locals.services,
    api: supertest(config.publicUrl),
    member: createClient(SESSION_TOKEN),
    authority: createClient(config.authorityApiKey),
  };
}
