import { describe, expect, it } from 'vitest';
import { normalizeManufactureMonth } from '../src/utils/manufactureMonth.js';
import { createGuestClient } from './support/clients.js';
import monthCases from './support/manufactureMonthCases.json';
import { putRecords } from './support/records.js';
import { insertMileageReading, insertVehicle } from './support/vehicles.js';

const CAR = { plate: 'ABC-1234', manufactureMonth: '2018-03' };

async function insertSellerVehicle(overrides) {
  const seller = await createGuestClient();
  return insertVehicle({ ownerRef: seller.userRef, ...CAR, ...overrides });
}

const lookUpMileage = (client, overrides) => client.post('/mileage-lookups').send({ ...CAR, ...overrides });

describe('manufactureMonth', () => {
  it.each(monthCases)('reads "%s" as %s', (text, expectedMonth) => {
    expect(normalizeManufactureMonth(text)).toBe(expectedMonth);
  });

  it('is imported from an ROC month', async () => {
    const owner = await createGuestClient();
    await insertVehicle({ ownerRef: owner.userRef, manufactureMonth: '107/03' });

    expect((await owner.get('/vehicles')).body.items[0].manufactureMonth).toBe('2018-03');
  });

  it('is rejected on import with the accepted formats', async () => {
    const car = await insertSellerVehicle();

    const { body } = await putRecords('vehicles', [{ ...car, manufactureMonth: 'Mar-18' }]);

    expect(body.message).toContain('manufactureMonth: expected a month such as 2018-03, 107/03 or 10703');
  });
});

describe('POST /mileage-lookups', () => {
  it("returns the readings and the inspection date of another person's car, and nothing else", async () => {
    const car = await insertSellerVehicle({ nextInspection: '2026-09-01' });
    await insertMileageReading(car, { readAt: '2026-01-15', km: 50_000, source: '定期檢驗' });

    const { body } = await lookUpMileage(await createGuestClient()).expect(200);

    expect(body).toEqual({
      readings: [{ plate: 'ABC-1234', readAt: '2026-01-15', km: 50_000, source: '定期檢驗', sourceEn: null }],
      nextInspection: '2026-09-01',
    });
  });

  it.each([{ plate: 'abc1234' }, { plate: 'ＡＢＣ　１２３４' }, { manufactureMonth: '10703' }])(
    'accepts %o',
    async (overrides) => {
      await insertSellerVehicle();

      expect((await lookUpMileage(await createGuestClient(), overrides)).status).toBe(200);
    },
  );

  it('responds to a wrong month exactly as to an unknown plate', async () => {
    const buyer = await createGuestClient();
    const unknownPlateResponse = await lookUpMileage(buyer).expect(404);
    await insertSellerVehicle({ manufactureMonth: '2018-04' });

    const wrongMonthResponse = await lookUpMileage(buyer).expect(404);

    expect(wrongMonthResponse.body).toEqual(unknownPlateResponse.body);
  });

  it.each([
    ['a car without a month', { manufactureMonth: null }],
    ['a scrapped car', { voidedAt: '2026-07-01' }],
    ['a motorcycle', { kind: 'motorcycle' }],
  ])('returns 404 for %s', async (_case, overrides) => {
    await insertSellerVehicle(overrides);

    expect((await lookUpMileage(await createGuestClient())).status).toBe(404);
  });

  it("leaves out the readings of a motorcycle with the car's plate", async () => {
    await insertSellerVehicle();
    await insertMileageReading(await insertSellerVehicle({ kind: 'motorcycle' }));

    expect((await lookUpMileage(await createGuestClient())).body.readings).toEqual([]);
  });

  it('names the accepted formats for a malformed month', async () => {
    const { body } = await lookUpMileage(await createGuestClient(), { manufactureMonth: '2018-13' }).expect(400);

    expect(body.message).toBe('manufactureMonth is "2018-13"; expected a month such as 2018-03, 107/03 or 10703');
  });

  describe('after 30 failed lookups', () => {
    async function exhaustLimit() {
      const buyer = await createGuestClient();
      for (let lookupIndex = 0; lookupIndex < 30; lookupIndex += 1) {
        await lookUpMileage(buyer).expect(404);
      }
      await insertSellerVehicle();
      return buyer;
    }

    it('returns 429 for a day', async () => {
      const { headers } = await lookUpMileage(await exhaustLimit()).expect(429);

      expect(Math.round(headers['retry-after'] / 3600)).toBe(24);
    });

    it('still serves another person', async () => {
      await exhaustLimit();

      expect((await lookUpMileage(await createGuestClient())).status).toBe(200);
    });
  });
});
