import { normalizeSearchText } from './searchText';

/** @typedef {import('../services/api-types').components['schemas']['Coach']} Coach */

const MAX_LIVE_AGE_MS = 2 * 60 * 1000;

/** Returns the part of an earlier search's `list` that also matches `searchText`, or undefined if there is none. */
export function narrowCoachList(list, searchText) {
  const searchKey = normalizeSearchText(searchText).replaceAll(' ', '');
  const items = list?.items.filter(({ plate }) => normalizeSearchText(plate).includes(searchKey));
  return items?.length > 0 ? { items } : undefined;
}

/** @param {Coach} coach */
export const isPositionStale = (coach, nowMs) => nowMs - Date.parse(coach.reportedAt) > MAX_LIVE_AGE_MS;

/**
 * @param {Coach | undefined} cachedCoach
 * @param {Coach} receivedCoach
 */
export function selectLatestReport(cachedCoach, receivedCoach) {
  return Date.parse(cachedCoach?.reportedAt) > Date.parse(receivedCoach.reportedAt) ? cachedCoach : receivedCoach;
}

/**
 * @param {Coach} coach
 * @returns {'inspection' | 'insurance' | 'both' | null}
 */
export function detectLapse({ inspectionValid, insuranceValid }) {
  if (inspectionValid) {
    return insuranceValid ? null : 'insurance';
  }
  return insuranceValid ? 'inspection' : 'both';
}
