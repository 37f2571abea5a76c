// The ID number in the latest driver transfer draft. It is in the Keychain or Keystore, unlike the rest of the draft.

const STORAGE_KEY = 'luban.driverId';

export async function readDriverId(tokenStorage, draftKey) {
  const entry = JSON.parse((await tokenStorage.getItem(STORAGE_KEY)) ?? '{}');
  return entry[draftKey] ?? '';
}

export function saveDriverId(tokenStorage, draftKey, nationalId) {
  return tokenStorage.setItem(STORAGE_KEY, JSON.stringify({ [draftKey]: nationalId }));
}

export function clearDriverId(tokenStorage) {
  return tokenStorage.removeItem(STORAGE_KEY);
}
