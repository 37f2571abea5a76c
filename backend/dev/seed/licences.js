import { TEST_LOGINS } from '../testLogins.js';

const VALIDITY_DAY_COUNT = 365;

const CAR = { class: '普通小型車', classEn: 'Passenger car' };
const MOTORCYCLE = { class: '普通重型機車', classEn: 'Ordinary heavy motorcycle' };
const LARGE_MOTORCYCLE = { class: '大型重型機車', classEn: 'Large heavy motorcycle' };
const TRAILER = { class: '職業聯結車', classEn: 'Professional combination vehicle (tractor and trailer)' };

const RED_LIGHT = { points: 3, reason: '闖紅燈', reasonEn: 'Running a red light' };
const CROSSWALK = { points: 3, reason: '未禮讓行人', reasonEn: 'Failing to yield to pedestrians' };
const IMPROPER_TURN = { points: 1, reason: '未依規定轉彎', reasonEn: 'Improper turn' };
const SAFETY_COURSE = { points: -2, reason: '參加道路交通安全講習', reasonEn: 'Road safety course' };
const TAILGATING = {
  points: 2,
  reason: '大型車行駛高速公路未依規定與前車保持安全距離，且於變換車道時未依規定使用方向燈',
  reasonEn: 'Heavy vehicle failing to keep a safe distance on a freeway, and changing lanes without signalling',
};

const LICENCES = [
  {
    ownerRef: 'yijun',
    kind: 'car',
    ...CAR,
    expiresInDays: 1635,
    entries: [
      { dayOffset: -11, ...RED_LIGHT },
      { dayOffset: -147, ...CROSSWALK },
      { dayOffset: -312, ...IMPROPER_TURN },
    ],
  },
  { ownerRef: 'yijun', kind: 'motorcycle', ...MOTORCYCLE, expiresInDays: 905, entries: [] },
  {
    ownerRef: 'fleet',
    kind: 'car',
    ...TRAILER,
    status: 'suspended',
    expiresInDays: 410,
    entries: [
      ...[-6, -48, -130, -205].map((dayOffset) => ({ dayOffset, ...TAILGATING })),
      { dayOffset: -90, ...SAFETY_COURSE },
      { dayOffset: -170, ...RED_LIGHT },
      { dayOffset: -290, ...CROSSWALK },
      { dayOffset: -480, ...RED_LIGHT },
    ],
  },
  {
    ownerRef: 'fleet',
    kind: 'motorcycle',
    ...MOTORCYCLE,
    status: 'expired',
    expiresInDays: -12,
    entries: [{ dayOffset: -75, ...RED_LIGHT }],
  },
  { ownerRef: 'learner', kind: 'motorcycle', ...MOTORCYCLE, expiresInDays: 21, entries: [] },
];

const LEARNER_PERMITS = [
  { permitNo: 'L40286513', ownerRef: 'yijun', ...LARGE_MOTORCYCLE, expiresInDays: 243 },
  { permitNo: 'L31907748', ownerRef: 'fleet', ...LARGE_MOTORCYCLE, expiresInDays: -96 },
  { permitNo: 'L40115902', ownerRef: 'learner', ...CAR, expiresInDays: 12 },
  { permitNo: 'L41730265', ownerRef: 'beginner', ...CAR, expiresInDays: 335 },
  { permitNo: 'L29954031', ownerRef: 'learner', ...CAR, expiresInDays: -480 },
];

/** @type {import('./index.js').Seed} */
export const licenceSeed = {
  recordType: 'licences',
  createItems: ({ getDate }) =>
    LICENCES.map((licence) => ({
      ownerRef: licence.ownerRef,
      kind: licence.kind,
      licenceNo: TEST_LOGINS[licence.ownerRef].nationalId,
      class: licence.class,
      classEn: licence.classEn,
      expiresAt: getDate(licence.expiresInDays),
      status: licence.status ?? 'valid',
    })),
};

/** @type {import('./index.js').Seed} */
export const pointEntrySeed = {
  recordType: 'point-entries',
  createItems: ({ getDate }) =>
    LICENCES.flatMap(({ ownerRef, kind, entries }) =>
      entries.map(({ dayOffset, ...entry }, index) => ({
        ...entry,
        id: `${ownerRef}-${kind}-${index}`,
        ownerRef,
        kind,
        date: getDate(dayOffset),
        expiresAt: getDate(dayOffset + VALIDITY_DAY_COUNT),
      })),
    ),
};

/** @type {import('./index.js').Seed} */
export const learnerPermitSeed = {
  recordType: 'learner-permits',
  createItems: ({ getDate }) =>
    LEARNER_PERMITS.map(({ expiresInDays, ...permit }) => ({
      ...permit,
      issuedAt: getDate(expiresInDays - VALIDITY_DAY_COUNT),
      expiresAt: getDate(expiresInDays),
    })),
};
