import { counters, offices } from '../db/schema/index.js';

export function createOfficeService({ database }) {
  const selectOffices = database.select().from(offices).orderBy(offices.id).prepare('select_offices');
  const { officeId, name, nameEn, waiting, updatedAt } = counters;
  const selectCounters = database
    .select({ officeId, counter: { name, nameEn, waiting, updatedAt } })
    .from(counters)
    .orderBy(officeId, name)
    .prepare('select_counters');

  return {
    async listOffices() {
      const [officeRows, counterRows] = await Promise.all([selectOffices.execute(), selectCounters.execute()]);
      const rowsByOfficeId = Map.groupBy(counterRows, (row) => row.officeId);
      const getCounters = (office) => rowsByOfficeId.get(office.id)?.map((row) => row.counter) ?? [];
      return { items: officeRows.map((office) => ({ ...office, counters: getCounters(office) })) };
    },
  };
}
