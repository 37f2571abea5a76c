import { countDaysUntil } from './dates';

/** @typedef {import('../services/api-types').components['schemas']['LearnerPermit']} LearnerPermit */

/**
 * The date decides as well as the server's status, because a cached permit can be days old.
 *
 * @param {LearnerPermit} permit One that release 1.0 cached has no `expiryNoticeDate`.
 * @returns {'valid' | 'expiring' | 'expired'}
 */
export function getPermitStatus({ status, expiresAt, expiryNoticeDate = expiresAt }) {
  if (status === 'expired' || countDaysUntil(expiresAt) < 0) {
    return 'expired';
  }
  return countDaysUntil(expiryNoticeDate) <= 0 ? 'expiring' : 'valid';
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
