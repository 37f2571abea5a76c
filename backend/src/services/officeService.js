import { eq, getTableColumns, sql } from 'drizzle-orm';
import { counters, offices } from '../db/schema/index.js';
import { aggregateAsJson } from '../utils/sqlJson.js';

export function createOfficeService({ database }) {
  const { name, nameEn, waiting } = counters;
  const updatedAt = sql`to_char(${counters.updatedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  const officeCounters = database
    .select({ items: aggregateAsJson({ name, nameEn, waiting, updatedAt }, name) })
    .from(counters)
    .where(eq(counters.officeId, offices.id));
  const items = aggregateAsJson({ ...getTableColumns(offices), counters: officeCounters }, offices.id);
  const selectOfficeList = database
    .select({ json: sql`json_build_object('items', ${items})::text` })
    .from(offices)
    .prepare('select_office_list');

  return {
    /** Returns `{ items }` as JSON text. Mapping its rows in Node takes several times the CPU. */
    async getOfficeListJson() {
      const [{ json }] = await selectOfficeList.execute();
      return json;
    },
  };
}
