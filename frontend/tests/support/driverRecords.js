import { generateKey, getRelativeDate, putRecords } from './records';

async function insertRecord(recordType, record) {
  await putRecords(recordType, [record]);
  return record;
}

/** Test files share one database, so the default plate is unique. */
export function insertVehicle(owner, fields = {}) {
  const plate = generateKey().replace(/^.{4}/, '$&-');
  return insertRecord('vehicles', { ownerRef: owner.userRef, kind: 'car', plate, ...fields });
}

export function insertMileageReading({ kind, plate }, fields = {}) {
  return insertRecord('mileage-readings', {
    id: generateKey(),
    kind,
    plate,
    readAt: '2026-01-18',
    km: 52_000,
    source: '定期檢驗',
    sourceEn: 'Periodic inspection',
    ...fields,
  });
}

export function insertLicence(owner, fields = {}) {
  return insertRecord('licences', {
    ownerRef: owner.userRef,
    kind: 'car',
    licenceNo: owner.nationalId,
    class: '普通小型車',
    classEn: 'Passenger car',
    expiresAt: getRelativeDate(1000),
    status: 'valid',
    ...fields,
  });
}

export function insertPointEntry({ ownerRef, kind }, fields = {}) {
  return insertRecord('point-entries', {
    id: generateKey(),
    ownerRef,
    kind,
    date: getRelativeDate(-10),
    points: 3,
    reason: '闖紅燈',
    reasonEn: 'Running a red light',
    expiresAt: getRelativeDate(355),
    ...fields,
  });
}

export function insertLearnerPermit(owner, fields = {}) {
  return insertRecord('learner-permits', {
    permitNo: generateKey(),
    ownerRef: owner.userRef,
    class: '普通小型車',
    classEn: 'Passenger car',
    issuedAt: getRelativeDate(-265),
    expiresAt: getRelativeDate(100),
    ...fields,
  });
}
