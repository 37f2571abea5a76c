import { hash } from 'node:crypto';
import { OFFICES } from './offices.js';

const DAY_COUNT = 35;
const WORKING_DAYS = [1, 2, 3, 4, 5];
const REGIONAL_OFFICES = OFFICES.filter((office) => office.name.endsWith('監理所'));

const TEST_SCHEDULE = { offices: OFFICES, weekdays: WORKING_DAYS, times: ['08:30', '10:00', '13:30'], maxCapacity: 5 };
const SCHEDULES = [
  { ...TEST_SCHEDULE, type: 'licence_car', openRatio: 0.2 },
  { ...TEST_SCHEDULE, type: 'licence_moto', openRatio: 0.14 },
  {
    type: 'bus_training',
    offices: REGIONAL_OFFICES,
    weekdays: [2, 4],
    times: ['09:00'],
    maxCapacity: 12,
    openRatio: 0.4,
  },
  {
    type: 'inspection',
    offices: OFFICES,
    weekdays: WORKING_DAYS,
    times: ['08:30', '09:30', '10:30', '13:30', '14:30', '15:30'],
    maxCapacity: 8,
    openRatio: 0.45,
  },
];

/** A full slot has no capacity. The value depends only on `slotId`, so a restart never lowers it below the bookings. */
function computeCapacity(slotId, { openRatio, maxCapacity }) {
  const [openByte, capacityByte] = hash('sha256', slotId, 'buffer');
  return openByte / 256 < openRatio ? 1 + (capacityByte % maxCapacity) : 0;
}

function createDaySlots(schedule, dayOffset, { getDate, getTimestamp }) {
  const { type, offices, weekdays, times } = schedule;
  const date = getDate(dayOffset);
  if (!weekdays.includes(new Date(date).getUTCDay())) {
    return [];
  }
  return offices.flatMap((office) =>
    times.map((time) => {
      const id = `${type}-${office.id}-${date}-${time}`;
      const slotStart = getTimestamp(dayOffset, time);
      return { id, type, officeId: office.id, slotStart, capacity: computeCapacity(id, schedule) };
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
