const UNGRANTED_STATES = ['undecided', 'denied', 'blocked'];

/** Keeps the permission in `localStorage[storageKey]`. The user accepts every prompt, and allows it in the settings. */
export function createFakePermissionMethods(storageKey) {
  const grantPermission = async () => localStorage.setItem(storageKey, 'granted');

  async function getPermission() {
    const state = localStorage.getItem(storageKey) ?? 'undecided';
    return UNGRANTED_STATES.includes(state) ? state : 'granted';
  }

  async function requestPermission() {
    if (['undecided', 'denied'].includes(await getPermission())) {
      await grantPermission();
    }
    return getPermission();
  }

  return { getPermission, requestPermission, openAppSettings: grantPermission };
}
