import { HOUR_MS, MINUTE_MS } from '../../src/utils/time.js';
import freeways from './freeways.json' with { type: 'json' };

const KM_PER_DEGREE = 106;
const SPEED_VARIATION_KMH = 6;

const SHANHAI = { operator: '山海通運', operatorEn: 'Shanhai Coach Lines' };
const QINGTIAN = { operator: '晴天遊覽', operatorEn: 'Qingtian Tours' };
const LONG_NAMED_OPERATOR = {
  operator: '寶島環遊國際觀光遊覽車客運股份有限公司北區分公司',
  operatorEn: 'Baodao Round-Island International Sightseeing Coach Company, Northern Branch',
};

const COACHES = [
  { plate: 'KAA-6001', ...SHANHAI, route: freeways.freeway1, speedKmh: 92 },
  { plate: 'KAA-6002', ...SHANHAI, route: freeways.freeway3, speedKmh: 88 },
  { plate: 'KAA-6135', ...QINGTIAN, route: freeways.freeway5, speedKmh: 76 },
  { plate: 'KAB-2078', ...QINGTIAN, route: freeways.freeway3, speedKmh: 64, reportAgeMs: 3 * HOUR_MS },
  { plate: '568-TT', ...LONG_NAMED_OPERATOR, route: freeways.freeway1, speedKmh: 84, insuranceValid: false },
];

/** Returns the position after `distanceKm` of driving back and forth along `route`, an array of `[lat, lng]`. */
function computePosition(route, distanceKm) {
  const roundTrip = [...route, ...route.toReversed().slice(1)];
  const segments = roundTrip.slice(1).map(([endLat, endLng], index) => {
    const [lat, lng] = roundTrip[index];
    const [latDelta, lngDelta] = [endLat - lat, endLng - lng];
    return { lat, lng, latDelta, lngDelta, lengthKm: Math.hypot(latDelta, lngDelta) * KM_PER_DEGREE };
  });

  let remainingKm = distanceKm % segments.reduce((totalKm, segment) => totalKm + segment.lengthKm, 0);
  while (segments.length > 1 && remainingKm > segments[0].lengthKm) {
    remainingKm -= segments.shift().lengthKm;
  }
  const [{ lat, lng, latDelta, lngDelta, lengthKm }] = segments;
  const progress = remainingKm / lengthKm;
  return { lat: lat + latDelta * progress, lng: lng + lngDelta * progress };
}

/** The reports depend only on the time, so a restart continues each trip. */
export function createCoachReports() {
  return COACHES.map(({ route, speedKmh, reportAgeMs = 0, ...coach }) => {
    const reportTimeMs = Date.now() - reportAgeMs;
    return {
      inspectionValid: true,
      insuranceValid: true,
      ...coach,
      ...computePosition(route, (reportTimeMs / HOUR_MS) * speedKmh),
      speedKmh: speedKmh + Math.round(SPEED_VARIATION_KMH * Math.sin((2 * Math.PI * reportTimeMs) / MINUTE_MS)),
      reportedAt: new Date(reportTimeMs).toISOString(),
    };
  });
}
