import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { integer, pgSchema, text } from 'drizzle-orm/pg-core';
import { migrateDatabase, runWithDatabase } from '../src/db/database.js';
import { unwrapQueryError } from '../src/db/errors.js';
import { devEnvironment } from './devConfig.js';

// The dev tools keep their state in a schema of their own, outside the migrations.
const devSchema = pgSchema('dev');

export const appliedSeeds = devSchema.table('applied_seeds', { name: text().primaryKey() });

export const gatewayOrders = devSchema.table('gateway_orders', {
  orderId: text().primaryKey(),
  status: text(),
  amount: integer(),
  description: text(),
  callbackUrl: text(),
  returnUrl: text(),
  receiptNo: text(),
});

const CREATE_DEV_SCHEMA = sql`
  create schema if not exists dev;
  create table if not exists dev.applied_seeds (name text primary key);
  create table if not exists dev.gateway_orders (
    order_id text primary key, status text, amount integer, description text, callback_url text, return_url text,
    receipt_no text
  )`;

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
const quoteDatabaseName = (databaseUrl) => sql.identifier(getDatabaseName(databaseUrl));

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs `statement` in the maintenance database of the server that `databaseUrl` names. */
export function executeOnServer(databaseUrl, statement) {
  return runWithDatabase(replaceDatabaseName(databaseUrl, 'postgres'), (database) => database.execute(statement));
}

async function hasDatabase(databaseUrl) {
  try {
    const statement = sql`select from pg_database where datname = ${getDatabaseName(databaseUrl)}`;
    return (await executeOnServer(databaseUrl, statement)).rowCount > 0;
  } catch (error) {
    const { message, code } = unwrapQueryError(error);
    const advice = 'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/luban_dev';
    throw new Error(`Cannot connect to PostgreSQL (${message || code}). ${advice}`, { cause: error });
  }
}

/** Creates the database if it does not exist, and migrates it. */
export async function prepareDatabase(databaseUrl) {
  if (!(await hasDatabase(databaseUrl))) {
    await executeOnServer(
      databaseUrl,
      sql`create database ${quoteDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  }
  await runWithDatabase(databaseUrl, async (database) => {
    await migrateDatabase(database);
    await database.execute(CREATE_DEV_SCHEMA);
  });
}

export async function copyDatabase(templateUrl, databaseUrl) {
  await executeOnServer(
    databaseUrl,
    sql`create database ${quoteDatabaseName(databaseUrl)} template ${quoteDatabaseName(templateUrl)}`,
  );
}

export async function dropDatabase(databaseUrl) {
  await executeOnServer(databaseUrl, sql`drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`);
}

/** Returns the URL of a database with a random name, on the server of DATABASE_URL. */
export function generateTestDatabaseUrl() {
  return replaceDatabaseName(devEnvironment.DATABASE_URL, `luban_test_${randomBytes(8).toString('hex')}`);
}
