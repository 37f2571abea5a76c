import { eq, getTableColumns, sql } from 'drizzle-orm';
import { counters, offices } from '../db/schema/index.js';
import { aggregateAsJson } from '../utils/sqlJson.js';

export function createOfficeService({ database }) {
  const { officeId, name, nameEn, waiting } = counters;
  const updatedAt = sql`to_char(${counters.updatedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  const officeCounters = database
    .select({ officeId, items: aggregateAsJson({ name, nameEn, waiting, updatedAt }, name).as('items') })
    .from(counters)
    .groupBy(officeId)
    .as('office_counters');
  const officeFields = { ...getTableColumns(offices), counters: sql`coalesce(${officeCounters.items}, '[]')` };
  const items = aggregateAsJson(officeFields, offices.id);
  const selectOfficeList = database
    .select({ json: sql`json_build_object('items', ${items})::text` })
    .from(offices)
    .leftJoin(officeCounters, eq(officeCounters.officeId, offices.id))
    .prepare('select_office_list');

  return {
    /** Returns `{ items }` as JSON text. Mapping its rows in Node takes several times the CPU. */
    async getOfficeListJson() {
      const [{ json }] = await selectOfficeList.execute();
      return json;
    },
  };
}
