import { countDaysUntil } from './dates';

/** @typedef {import('../services/api-types').components['schemas']['LearnerPermit']} LearnerPermit */

const EXPIRY_WARNING_DAY_COUNT = 30;

/**
 * The date decides as well as the server's status, because a cached permit can be days old.
 *
 * @param {LearnerPermit} permit
 * @returns {'valid' | 'expiring' | 'expired'}
 */
export function getPermitStatus({ status, expiresAt }) {
  const dayCount = countDaysUntil(expiresAt);
  if (status === 'expired' || dayCount < 0) {
    return 'expired';
  }
  return dayCount <= EXPIRY_WARNING_DAY_COUNT ? 'expiring' : 'valid';
}

/**
 * The current permits are the unexpired ones, or the latest if all have expired.
 *
 * @param {LearnerPermit[]} permits Latest first.
 */
export function partitionPermits(permits) {
  const currentCount = Math.max(permits.filter((permit) => getPermitStatus(permit) !== 'expired').length, 1);
  return { currentPermits: permits.slice(0, currentCount), earlierPermits: permits.slice(currentCount) };
}
