import { HOUR_MS, MINUTE_MS } from '../../src/utils/time.js';
import { OFFICES } from '../seed/offices.js';

const COUNTERS = [
  { name: '駕照', nameEn: 'Licences', peakCount: 28 },
  { name: '車輛', nameEn: 'Vehicles', peakCount: 18 },
  { name: '違規', nameEn: 'Fines', peakCount: 11 },
];

// Keelung's counts are always out of date, to show that state.
const STALE_OFFICE_ID = '25';

/** Each queue rises and falls over about six minutes, with a phase of its own. */
export function createCounterReports() {
  const nowMs = Date.now();
  return OFFICES.flatMap(({ id: officeId }, officeIndex) =>
    COUNTERS.map(({ peakCount, ...names }) => ({
      officeId,
      ...names,
      waiting: Math.round((peakCount * (1 + Math.sin(nowMs / MINUTE_MS + officeIndex * 2 + peakCount))) / 2),
      updatedAt: new Date(officeId === STALE_OFFICE_ID ? nowMs - HOUR_MS : nowMs).toISOString(),
    })),
  );
}
