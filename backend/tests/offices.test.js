import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';
import { insertOffice } from './support/offices.js';
import { runScript } from './support/processes.js';
import { storeRecord } from './support/records.js';
import { api, config } from './support/testApp.js';

const listOffices = async () => (await api.get('/offices').expect(200)).body.items;

const reportCounter = (office, overrides) =>
  storeRecord('counters', { officeId: office.id, name: '駕照', updatedAt: '2026-07-15 10:00', ...overrides });

it('lists each office with its own counters', async () => {
  await reportCounter(await insertOffice(), { waiting: 7 });
  await insertOffice();

  const offices = await listOffices();

  expect(offices.map((office) => office.counters)).toEqual([
    [{ name: '駕照', nameEn: null, waiting: 7, updatedAt: '2026-07-15T02:00:00.000Z' }],
    [],
  ]);
});

it.each([
  ['replaces a count with a newer one', '2026-07-15 09:59', 3],
  ['keeps a count when an older one arrives', '2026-07-15 09:57', 7],
])('%s', async (title, updatedAt, expectedCount) => {
  const office = await insertOffice();
  await reportCounter(office, { waiting: 7, updatedAt: '2026-07-15 09:58' });

  await reportCounter(office, { waiting: 3, updatedAt });

  expect(await listOffices()).toMatchObject([{ counters: [{ waiting: expectedCount }] }]);
});

it('imports the 37 offices of data/offices.csv, each with an English name', async () => {
  await runScript('src/commands/import.js', {
    args: ['offices', fileURLToPath(new URL('../data/offices.csv', import.meta.url))],
    environment: { DATABASE_URL: config.databaseUrl, NATIONAL_ID_HMAC_KEY: config.nationalIdHmacKey },
  });

  expect((await listOffices()).filter((office) => office.nameEn)).toHaveLength(37);
});

it('returns every field of an office, with null for those that were not imported', async () => {
  const office = await insertOffice({ hours: '08:00–17:00' });

  expect(await listOffices()).toEqual([
    { ...office, kind: 'vehicle', addressEn: null, cityEn: null, hoursEn: null, counters: [] },
  ]);
});

it.each([
  [undefined, 'vehicle'],
  ['裁決處', 'adjudication'],
])('lists an office imported with the kind %s as %s', async (kind, expectedKind) => {
  await insertOffice({ kind });

  expect(await listOffices()).toMatchObject([{ kind: expectedKind }]);
});
