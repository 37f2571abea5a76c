import { describe, expect, it } from 'vitest';
import { buildCoach, reportCoach } from './support/coaches.js';
import { putRecords, storeRecords } from './support/records.js';
import { api } from './support/testApp.js';

const storePlates = (plates) =>
  storeRecords(
    'coaches',
    plates.map((plate) => buildCoach({ plate })),
  );

async function searchPlates(plate) {
  const response = await api.get('/coaches').query({ plate }).expect(200);
  return response.body.items.map((coach) => coach.plate);
}

describe('GET /coaches', () => {
  it.each([
    ['kaa6001', ['KAA-6001']],
    ['ＫＡＡ－６００１', ['KAA-6001']],
    [' kaa 6001 ', ['KAA-6001']],
    ['KAA.6001', ['KAA-6001']],
    ['6001', ['KAA-6001']],
    ['568–tt', ['568-TT']],
    ['kaa', ['KAA-6001', 'KAA-6002']],
    ['-', []],
    ['%', []],
  ])('finds for %j the plates %j', async (input, expectedPlates) => {
    await storePlates(['KAB-1000', 'KAA-6002', 'KAA-6001', '568-TT']);

    expect(await searchPlates(input)).toEqual(expectedPlates);
  });

  it('returns both plates that differ only in the hyphen', async () => {
    await storePlates(['FA-2233', 'FA2-233']);

    expect(await searchPlates('FA2233')).toHaveLength(2);
  });

  it('lists plates that start with the text before those that end with it', async () => {
    await storePlates(['AA-6001', '6001-ZZ']);

    expect(await searchPlates('6001')).toEqual(['6001-ZZ', 'AA-6001']);
  });

  it('returns at most 10 coaches', async () => {
    await storePlates(Array.from({ length: 11 }, (_, index) => `KAA-${6000 + index}`));

    expect(await searchPlates('KAA')).toHaveLength(10);
  });
});

describe('GET /coaches/{plate}', () => {
  it('returns the coach for a plate without its hyphen', async () => {
    const coach = await reportCoach({ plate: 'KAA-6001' });

    expect((await api.get('/coaches/kaa6001')).body).toEqual(coach);
  });

  it('tells two plates apart by the hyphen', async () => {
    await storePlates(['FA-2233', 'FA2-233']);

    expect((await api.get('/coaches/fa2-233')).body.plate).toBe('FA2-233');
  });

  it('returns 404 for a partial plate', async () => {
    await storePlates(['KAA-6001']);

    expect((await api.get('/coaches/KAA')).status).toBe(404);
  });
});

describe('a coach report', () => {
  it('does not overwrite a newer one', async () => {
    await reportCoach({ speedKmh: 80, reportedAt: '2026-07-15 09:59' });
    await reportCoach({ speedKmh: 20, reportedAt: '2026-07-15 09:58' });

    expect((await api.get('/coaches/KAA-6001')).body.speedKmh).toBe(80);
  });

  it('is rejected when it is dated in the future', async () => {
    const response = await putRecords('coaches', [buildCoach({ reportedAt: '2026-07-15 10:06' })]);

    expect(response.body).toMatchObject({ code: 'invalid_records', message: expect.stringContaining('reportedAt') });
  });
});
