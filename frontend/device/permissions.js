import { Linking } from 'react-native';

/** @typedef {'granted' | 'undecided' | 'denied' | 'blocked'} PermissionState `blocked`: the system reports that it will not prompt again. */

/**
 * @param {import('expo').PermissionResponse} response
 * @returns {PermissionState}
 */
function getPermissionState({ granted, status, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  if (status === 'undetermined') {
    return 'undecided';
  }
  return canAskAgain ? 'denied' : 'blocked';
}

/** Returns the methods of every adapter that needs a permission. The arguments are an Expo library's own functions. */
export function createPermissionMethods(getPermissionAsync, requestPermissionAsync) {
  return {
    getPermission: async () => getPermissionState(await getPermissionAsync()),
    requestPermission: async () => getPermissionState(await requestPermissionAsync()),
    openAppSettings: () => Linking.openSettings(),
  };
}

/**
 * Shows the system's prompt, or the phone's settings if the permission was blocked and stays so. Android also reports
 * a prompt that was dismissed with Back as blocked, so the prompt is always tried first.
 *
 * @param {ReturnType<typeof createPermissionMethods>} adapter
 * @returns {Promise<PermissionState>}
 */
export async function requestAccess(adapter) {
  const previousPermission = await adapter.getPermission();
  const permission = await adapter.requestPermission();
  if (previousPermission === 'blocked' && permission === 'blocked') {
    await adapter.openAppSettings();
  }
  return permission;
}
