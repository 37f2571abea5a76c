import { expect, it } from 'vitest';
import { insertOffice } from './support/offices.js';
import { generateKey, storeRecord } from './support/records.js';
import { api, logEntries } from './support/testApp.js';

const POSITION = { lat: 24.37, lng: 121.13 };
const KM_PER_LATITUDE_DEGREE = 111.195;

const insertOfficeAt = (distanceKm) =>
  insertOffice({ lat: POSITION.lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng: POSITION.lng });

const insertAnnouncement = (office, overrides) =>
  storeRecord('announcements', {
    id: generateKey('A'),
    officeId: office.id,
    title: '暫停服務',
    body: '系統維護',
    publishedAt: '2026-07-01',
    ...overrides,
  });

const getAnnouncements = async () => (await api.get('/announcements').query(POSITION).expect(200)).body;
const listTitles = async () => (await getAnnouncements()).items.map((announcement) => announcement.title);

it('sorts by distance, and then latest first', async () => {
  const farOffice = await insertOfficeAt(12);
  const nearOffice = await insertOfficeAt(3);
  await insertAnnouncement(farOffice, { title: 'far', publishedAt: '2026-07-14' });
  await insertAnnouncement(nearOffice, { title: 'near, older', publishedAt: '2026-07-01' });
  await insertAnnouncement(nearOffice, { title: 'near, newer', publishedAt: '2026-07-02' });

  expect(await listTitles()).toEqual(['near, newer', 'near, older', 'far']);
});

it('includes only offices within 20 km', async () => {
  await insertAnnouncement(await insertOfficeAt(19.9), { title: 'inside' });
  await insertAnnouncement(await insertOfficeAt(20.1), { title: 'outside' });

  expect(await listTitles()).toEqual(['inside']);
});

it('returns at most 10 announcements', async () => {
  const offices = [await insertOfficeAt(1), await insertOfficeAt(2)];
  for (let index = 0; index < 11; index += 1) {
    await insertAnnouncement(offices[index % 2]);
  }

  expect(await listTitles()).toHaveLength(10);
});

it('leaves out expired and scheduled announcements', async () => {
  const office = await insertOfficeAt(1);
  await insertAnnouncement(office, { title: 'expired', expiresAt: '2026-07-15 10:00' });
  await insertAnnouncement(office, { title: 'scheduled', publishedAt: '2026-07-15 10:01' });
  await insertAnnouncement(office, { title: 'current', expiresAt: '2026-07-15 10:01' });

  expect(await listTitles()).toEqual(['current']);
});

it("carries the office's name and its distance in whole kilometres", async () => {
  await insertAnnouncement(await insertOffice({ nameEn: 'East Station', lat: POSITION.lat, lng: POSITION.lng + 0.1 }));

  expect((await getAnnouncements()).items).toMatchObject([{ officeNameEn: 'East Station', distanceKm: 10 }]);
});

it('names the nearest office when none is within 20 km', async () => {
  await insertOfficeAt(60);
  const office = await insertOfficeAt(35);

  expect(await getAnnouncements()).toMatchObject({ items: [], nearestOffice: { id: office.id, distanceKm: 35 } });
});

it('names no office when a nearby one has no announcements', async () => {
  await insertOfficeAt(5);

  expect(await getAnnouncements()).toEqual({ items: [] });
});

it.each(['lat=91&lng=121', 'lat=25', 'lat=north&lng=121'])('rejects the query %s', async (query) => {
  expect((await api.get(`/announcements?${query}`)).status).toBe(400);
});

it('logs the request without the position', async () => {
  await getAnnouncements();

  await expect.poll(() => JSON.stringify(logEntries)).toContain('/announcements');
  expect(JSON.stringify(logEntries)).not.toContain(String(POSITION.lng));
});
