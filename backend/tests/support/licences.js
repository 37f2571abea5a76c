import { generateKey, storeRecord } from './records.js';

export function insertLicence(overrides) {
  return storeRecord('licences', {
    kind: 'car',
    licenceNo: 'A123456789',
    class: '普通小型車',
    expiresAt: '2031-07-02',
    status: 'valid',
    ...overrides,
  });
}

export function insertPointEntry({ ownerRef, kind }, overrides) {
  return storeRecord('point-entries', {
    id: generateKey('PE'),
    ownerRef,
    kind,
    date: '2026-06-01',
    points: 3,
    reason: '闖紅燈',
    expiresAt: '2027-06-01',
    ...overrides,
  });
}

export function insertLearnerPermit(overrides) {
  return storeRecord('learner-permits', {
    permitNo: generateKey('LP'),
    class: '普通小型車',
    issuedAt: '2025-07-01',
    expiresAt: '2026-12-01',
    ...overrides,
  });
}
