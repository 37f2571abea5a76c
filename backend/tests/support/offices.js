import { generateKey, storeRecord } from './records.js';

export function insertOffice(overrides) {
  return storeRecord('offices', {
    id: generateKey('O'),
    name: '士林監理站',
    nameEn: 'Shilin Station',
    address: '臺北市士林區承德路5段80號',
    city: '臺北市',
    phone: '02-2831-4155',
    lat: 25.0951,
    lng: 121.5141,
    ...overrides,
  });
}
