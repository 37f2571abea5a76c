import { sql } from 'drizzle-orm';
import { addresses, appointments, eslips, ledgerChanges } from '../../src/db/schema/index.js';
import { api, config, database } from './testApp.js';

export function requestExport(recordType, query) {
  return api.get(`/authority/${recordType}`).auth(config.authorityApiKey, { type: 'bearer' }).query(query);
}

export const getExportPage = async (recordType, query) => (await requestExport(recordType, query).expect(200)).body;

export const listExportedItems = async (recordType, since) => (await getExportPage(recordType, { since })).items;

/** Returns a `nextSince` whose overlap holds none of the changes so far, by moving those an hour back. */
export async function completeExport(recordType) {
  for (const table of [addresses, appointments, eslips, ledgerChanges]) {
    await database.update(table).set({ updatedAt: sql`${table.updatedAt} - interval '1 hour'` });
  }
  return (await getExportPage(recordType, { since: new Date() })).nextSince;
}
