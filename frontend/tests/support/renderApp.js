import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { i18n } from '../../locales/i18n';
import { navigationRef } from '../../navigation/navigationRef';
import { queryClient } from '../../services/queryClient';
import { persistedStores, resetStores } from '../../stores';
import { endSession, getSessionToken, persistSessionChanges, startSession } from '../../stores/sessionStore';
import { hideToast } from '../../stores/toastStore';
import { authorityClient, generateKey } from './records';
import { createTestDevice } from './testDevice';

/** Empties the module-level state, as the end of the process would, and leaves AsyncStorage as it is. */
async function resetMemory() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  endSession();
  hideToast();
  await i18n.changeLanguage('en');
  await resetStores(persistedStores);
  await AsyncStorage.clear();
  await Promise.all(storedEntries.map(([key, value]) => AsyncStorage.setItem(key, value)));
}

async function storeSession(credentials, tokenStorage) {
  const { data: session } = await authorityClient.post('/session', credentials);
  const stopPersisting = persistSessionChanges(tokenStorage);
  startSession(session);
  stopPersisting();
}

/** Launches the app with what it has stored. */
export async function launchApp({ device, path, locale = 'en' }) {
  await resetMemory();
  await i18n.changeLanguage(locale);
  Linking.getInitialURL.mockResolvedValue(path ? `luban://${path}` : null);
  await render(<App apiUrl={process.env.TEST_API_URL} device={device} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/**
 * Launches a fresh install of the whole app against the test server, and returns its device adapters.
 *
 * @param {object} [options]
 * @param {object} [options.guest] A person from `insertPerson` who is already signed in by ID number.
 * @param {object} [options.member] A person who is already signed in as a member.
 * @param {string} [options.path] The deep link that launches the app, after `luban://`.
 * @param {object} [options.device] Adapters that replace the default mocks.
 * @param {'zh' | 'en'} [options.locale] The phone's language.
 */
export async function renderApp({ guest, member, device: adapters, ...launchOptions } = {}) {
  const device = { ...createTestDevice(), ...adapters };
  if (guest) {
    await storeSession(
      { mode: 'id_birthday', nationalId: guest.nationalId, birthDate: guest.birthDate },
      device.tokenStorage,
    );
  }
  if (member) {
    await storeSession({ mode: 'member', username: member.username, password: member.password }, device.tokenStorage);
  }
  await AsyncStorage.clear();
  await launchApp({ device, ...launchOptions });
  return device;
}

/** Saving is throttled, so this adds a marker to the cache and waits until the marker is stored. */
async function waitUntilCacheSaved() {
  const marker = generateKey();
  await queryClient.cancelQueries();
  queryClient.setQueryData(['marker'], marker);
  await waitFor(async () => expect(await readAsyncStorage()).toContain(marker));
}

export async function killApp() {
  await waitUntilCacheSaved();
  await screen.unmount();
  await resetMemory();
}

/** `elapsedMs` passes while the app is closed. */
export async function restartApp(device, { elapsedMs, ...launchOptions } = {}) {
  await killApp();
  if (elapsedMs) {
    setDeviceTime(Date.now() + elapsedMs);
  }
  await launchApp({ device, ...launchOptions });
}

export async function setOnline(device, isOnline) {
  const [listener] = device.network.subscribe.mock.lastCall;
  await act(() => listener(isOnline));
}

/** Makes the server 'delay', 'fail' or 'refuse' the current session's requests, until the mode is 'none'. */
export async function setServerFault(fault) {
  await act(() => authorityClient.put('/dev/faults', { token: getSessionToken(), ...fault }));
}

/** Waits for the queries in flight first: a later response would renew the session and count as fresh data. */
export async function advanceDeviceTime(elapsedMs) {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  setDeviceTime(Date.now() + elapsedMs);
}

/** Fakes only `Date`, which keeps running from `date`. Timers stay real, because HTTP requests need them. */
export function setDeviceTime(date) {
  jest.useFakeTimers({
    now: new Date(date),
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}

export async function setForeground(isForeground) {
  await act(() => focusManager.setFocused(isForeground));
}

/** Everything in AsyncStorage, as one string. */
export async function readAsyncStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
