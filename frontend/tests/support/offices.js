import { randomInt } from 'node:crypto';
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

export function reportCounter(office, fields) {
  const counter = { officeId: office.id, name: '駕照', nameEn: 'Licences', updatedAt: new Date().toISOString() };
  return putRecords('counters', [{ ...counter, ...fields }]);
}

export async function insertAnnouncement(office, fields) {
  const id = generateKey();
  const announcement = {
    id,
    officeId: office.id,
    title: `公告 ${id}`,
    titleEn: `Notice ${id}`,
    body: '系統維護期間暫停服務。',
    bodyEn: 'Closed for maintenance.',
    publishedAt: '2020-01-01',
    ...fields,
  };
  await putRecords('announcements', [announcement]);
  return announcement;
}

/** A random position on the 0.01-degree grid, far from Taiwan and so from the offices of other tests. */
export const generateRemotePosition = () => ({
  lat: randomInt(-5000, 1000) / 100,
  lng: randomInt(-17_000, 17_000) / 100,
});

export async function insertCoach(fields) {
  const coach = {
    plate: `${generateKey().slice(0, 3)}-${generateKey().slice(0, 4)}`,
    operator: '山海通運',
    operatorEn: 'Shanhai Coach Lines',
    lat: 25.05,
    lng: 121.52,
    speedKmh: 60,
    reportedAt: new Date().toISOString(),
    inspectionValid: true,
    insuranceValid: true,
    ...fields,
  };
  await putRecords('coaches', [coach]);
  return coach;
}
