/** @typedef {'granted' | 'undecided' | 'denied' | 'blocked'} PermissionState `blocked`: the system will not prompt again. */

/**
 * @param {import('expo').PermissionResponse} response
 * @returns {PermissionState}
 */
export function getPermissionState({ granted, status, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  if (status === 'undetermined') {
    return 'undecided';
  }
  return canAskAgain ? 'denied' : 'blocked';
}
