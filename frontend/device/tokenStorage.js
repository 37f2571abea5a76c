import * as SecureStore from 'expo-secure-store';

/** Encrypted storage: the iOS Keychain or the Android Keystore. */
function createTokenStorage(keychainAccessible) {
  const options = { keychainAccessible };
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}

/** On iOS it cannot be read while the phone is locked. */
export const tokenStorage = createTokenStorage(SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY);

/** For the background task, which runs while the phone is locked. */
export const backgroundTokenStorage = createTokenStorage(SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
