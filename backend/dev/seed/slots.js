import { hash } from 'node:crypto';
import { OFFICES } from './offices.js';

const DAY_COUNT = 35;
const OPEN_TIME_RATIO = 0.6;
const WORKING_DAYS = [1, 2, 3, 4, 5];
const REGIONAL_OFFICES = OFFICES.filter((office) => office.name.endsWith('監理所'));

const TEST_SCHEDULE = { offices: OFFICES, weekdays: WORKING_DAYS, times: ['08:30', '10:00', '13:30'], maxCapacity: 5 };
const SCHEDULES = [
  { ...TEST_SCHEDULE, type: 'licence_car', openDayRatio: 0.4 },
  { ...TEST_SCHEDULE, type: 'licence_moto', openDayRatio: 0.25 },
  {
    type: 'bus_training',
    offices: REGIONAL_OFFICES,
    weekdays: [2, 4],
    times: ['09:00'],
    maxCapacity: 12,
    openDayRatio: 0.7,
  },
  {
    type: 'inspection',
    offices: OFFICES,
    weekdays: WORKING_DAYS,
    times: ['08:30', '09:30', '10:30', '13:30', '14:30', '15:30'],
    maxCapacity: 8,
    openDayRatio: 0.8,
  },
];

/** A number from 0 to 1 that depends only on `key`, so that a restart never lowers a capacity below its bookings. */
const hashToFraction = (key) => hash('sha256', key, 'buffer')[0] / 256;

/** The seed books no seats: a full slot has the capacity 0. */
function computeCapacity(dayKey, time, { openDayRatio, maxCapacity }) {
  const isOpen = hashToFraction(dayKey) < openDayRatio && hashToFraction(`${dayKey} ${time}`) < OPEN_TIME_RATIO;
  return isOpen ? 1 + Math.floor(hashToFraction(`${dayKey} ${time} capacity`) * maxCapacity) : 0;
}

function createDaySlots(schedule, dayOffset, { getDate, getTimestamp }) {
  const { type, offices, weekdays, times } = schedule;
  const date = getDate(dayOffset);
  if (!weekdays.includes(new Date(date).getUTCDay())) {
    return [];
  }
  return offices.flatMap((office) =>
    times.map((time) => {
      const dayKey = `${type}-${office.id}-${date}`;
      const capacity = computeCapacity(dayKey, time, schedule);
      return { id: `${dayKey}-${time}`, type, officeId: office.id, slotStart: getTimestamp(dayOffset, time), capacity };
    }),
  );
}

/** @type {import('./index.js').Seed} */
export const slotSeed = {
  recordType: 'slots',
  isRepeatable: true,
  createItems: (calendar) =>
    SCHEDULES.flatMap((schedule) =>
      Array.from({ length: DAY_COUNT }, (_, index) => createDaySlots(schedule, index + 1, calendar)).flat(),
    ),
};
