import { counters, offices } from '../db/schema/index.js';

const OFFICE_COLUMNS = {
  id: offices.id,
  kind: offices.kind,
  name: offices.name,
  nameEn: offices.nameEn,
  address: offices.address,
  addressEn: offices.addressEn,
  city: offices.city,
  cityEn: offices.cityEn,
  phone: offices.phone,
  lat: offices.lat,
  lng: offices.lng,
  hours: offices.hours,
  hoursEn: offices.hoursEn,
};

export function createOfficeService({ database }) {
  const { officeId, name, nameEn, waiting, updatedAt } = counters;
  const selectOffices = database.select(OFFICE_COLUMNS).from(offices).orderBy(offices.id).prepare('select_offices');
  const selectCounters = database
    .select({ officeId, counter: { name, nameEn, waiting, updatedAt } })
    .from(counters)
    .orderBy(name)
    .prepare('select_counters');

  return {
    async listOffices() {
      const [officeRows, counterRows] = await Promise.all([selectOffices.execute(), selectCounters.execute()]);
      const counterRowsByOffice = Map.groupBy(counterRows, (row) => row.officeId);
      return officeRows.map((office) => ({
        ...office,
        counters: (counterRowsByOffice.get(office.id) ?? []).map((row) => row.counter),
      }));
    },
  };
}
