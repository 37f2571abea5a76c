import { eq, getTableColumns, sql } from 'drizzle-orm';
import { counters, offices } from '../db/schema/index.js';
import { aggregateAsJson, aggregateAsListJson, formatIsoTimestamp } from '../utils/sqlJson.js';

export function createOfficeService({ database }) {
  const { officeId, name, nameEn, waiting } = counters;
  const updatedAt = formatIsoTimestamp(counters.updatedAt);
  const officeCounters = database
    .select({ officeId, items: aggregateAsJson({ name, nameEn, waiting, updatedAt }, name).as('items') })
    .from(counters)
    .groupBy(officeId)
    .as('office_counters');
  const officeFields = { ...getTableColumns(offices), counters: sql`coalesce(${officeCounters.items}, '[]')` };
  const selectOfficeList = database
    .select({ json: aggregateAsListJson(officeFields, offices.id) })
    .from(offices)
    .leftJoin(officeCounters, eq(officeCounters.officeId, offices.id))
    .prepare('select_office_list');

  return {
    async getOfficeListJson() {
      const [{ json }] = await selectOfficeList.execute();
      return json;
    },
  };
}
