import { compareReadings } from './mileage';

it.each([
  ['1 km less', '2026-01-11', 49_999, 'decrease'],
  ['no change', '2026-01-11', 50_000, null],
  ['1,000 km a day', '2026-01-11', 60_000, null],
  ['1,000.1 km a day', '2026-01-11', 60_001, 'excessive_increase'],
  ['1,001 km a day', '2026-01-11', 60_010, 'excessive_increase'],
  ['1,000 km on the same day', '2026-01-01', 51_000, null],
  ['1,001 km on the same day', '2026-01-01', 51_001, 'excessive_increase'],
])('classifies %s', (_case, readAt, km, expectedAnomaly) => {
  const { anomaly } = compareReadings({ readAt: '2026-01-01', km: 50_000 }, { readAt, km });

  expect(anomaly).toBe(expectedAnomaly);
});
