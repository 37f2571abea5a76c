import { fakeTokenStorage } from '../dev/fakes/fakeTokenStorage';
import { installBrowserGlobals, removeBrowserGlobals } from '../tests/support/browserGlobals';
import { loadWithNativeModules } from '../tests/support/nativeModules';

function loadKeychain() {
  const items = new Map();
  const keychain = {
    isPhoneLocked: false,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    setValueWithKeyAsync: async (value, key, options) => items.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key) => items.delete(key),
    async getValueWithKeyAsync(key) {
      const { value = null, keychainAccessible } = items.get(key) ?? {};
      if (keychain.isPhoneLocked && keychainAccessible !== keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
        throw new Error('User interaction is not allowed');
      }
      return value;
    },
  };
  return { keychain, ...loadWithNativeModules({ ExpoSecureStore: keychain }, () => require('./tokenStorage')) };
}

function loadFake() {
  installBrowserGlobals();
  return fakeTokenStorage;
}

afterEach(removeBrowserGlobals);

describe.each([
  ['tokenStorage', () => loadKeychain().tokenStorage],
  ['backgroundTokenStorage', () => loadKeychain().backgroundTokenStorage],
  ['fakeTokenStorage', loadFake],
])('%s', (_name, loadStorage) => {
  it('returns the last value of a key', async () => {
    const storage = loadStorage();
    await storage.setItem('luban.token', 'first');

    await storage.setItem('luban.token', 'second');

    expect(await storage.getItem('luban.token')).toBe('second');
  });

  it('returns null for a removed key', async () => {
    const storage = loadStorage();
    await storage.setItem('luban.token', 'value');

    await storage.removeItem('luban.token');

    expect(await storage.getItem('luban.token')).toBeNull();
  });
});

describe('while the phone is locked', () => {
  async function readWhileLocked(storageName) {
    const { keychain, [storageName]: storage } = loadKeychain();
    await storage.setItem('luban.token', 'value');
    keychain.isPhoneLocked = true;
    return storage.getItem('luban.token');
  }

  it('backgroundTokenStorage can be read', async () => {
    expect(await readWhileLocked('backgroundTokenStorage')).toBe('value');
  });

  it('tokenStorage cannot be read', async () => {
    await expect(readWhileLocked('tokenStorage')).rejects.toThrow('not allowed');
  });
});
