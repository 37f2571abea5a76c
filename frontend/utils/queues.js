/** @typedef {import('../services/api-types').components['schemas']['Counter']} Counter */

const MAX_COUNT_AGE_MS = 5 * 60 * 1000;
const MIN_MODERATE_COUNT = 10;
const MIN_LONG_COUNT = 20;

export const QUEUE_TONES = { unavailable: 'neutral', short: 'success', moderate: 'warning', long: 'danger' };

/**
 * @param {Counter} counter
 * @returns {number | undefined} Undefined when the count is out of date.
 */
export function getLiveCount({ waiting, updatedAt }, nowMs) {
  return nowMs - Date.parse(updatedAt) <= MAX_COUNT_AGE_MS ? waiting : undefined;
}

/**
 * @param {Counter[]} counters
 * @returns {number | undefined} Undefined when no count is live.
 */
export function getMaxLiveCount(counters, nowMs) {
  const counts = counters.map((counter) => getLiveCount(counter, nowMs)).filter((count) => count !== undefined);
  return counts.length > 0 ? Math.max(...counts) : undefined;
}

/** @returns {keyof typeof QUEUE_TONES} */
export function getQueueLevel(count) {
  if (count === undefined) {
    return 'unavailable';
  }
  if (count >= MIN_LONG_COUNT) {
    return 'long';
  }
  return count >= MIN_MODERATE_COUNT ? 'moderate' : 'short';
}
