import { clock } from './clock.js';
import { storeRecord } from './records.js';

export function buildCoach(overrides) {
  return {
    plate: 'KAA-6001',
    operator: '山海通運',
    operatorEn: null,
    lat: 25.05,
    lng: 121.52,
    speedKmh: 60,
    reportedAt: clock.now().toISOString(),
    inspectionValid: true,
    insuranceValid: true,
    ...overrides,
  };
}

export const reportCoach = (overrides) => storeRecord('coaches', buildCoach(overrides));
