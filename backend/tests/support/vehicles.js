import { generateKey, storeRecord } from './records.js';

export const insertVehicle = (overrides) =>
  storeRecord('vehicles', { kind: 'car', plate: 'ABC-1234', manufactureMonth: '2018-03', ...overrides });

export function insertMileageReading({ kind, plate }, overrides) {
  return storeRecord('mileage-readings', {
    id: generateKey('MR'),
    kind,
    plate,
    readAt: '2026-01-15',
    km: 50_000,
    source: '定期檢驗',
    ...overrides,
  });
}
