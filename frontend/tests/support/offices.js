import { generateKey, putRecords } from './records';

/** Every test file sees every office, so the default names contain the key. */
export async function insertOffice(fields = {}) {
  const id = generateKey();
  const office = {
    id,
    name: `${id} 監理站`,
    nameEn: `${id} Station`,
    address: '臺北市士林區承德路5段80號',
    addressEn: 'No. 80, Sec. 5, Chengde Rd., Shilin Dist., Taipei City',
    city: '臺北市',
    cityEn: 'Taipei City',
    phone: '02-2831-4155',
    lat: 25.0951,
    lng: 121.5141,
    ...fields,
  };
  await putRecords('offices', [office]);
  return office;
}
