// firstRelease/ holds what release 1.0.0 stored in one run with a bank of three questions, as parsed JSON by key or
// file name. Do not adapt it to a later format: converting it is the app's job.
import { once } from 'node:events';
import { createServer } from 'node:net';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { i18n } from '../../locales/i18n';
import { navigationRef } from '../../navigation/navigationRef';
import { queryClient } from '../../services/queryClient';
import { persistedStores, resetStores } from '../../stores';
import { endSession } from '../../stores/sessionStore';
import { setDeviceTime, setOnline } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import asyncStorageValues from './firstRelease/asyncStorage.json';
import fileValues from './firstRelease/files.json';
import tokenStorageValues from './firstRelease/tokenStorage.json';

// Ten minutes after the values were stored: every response is stale, and the session has not expired.
const LAUNCH_TIME = '2027-01-09T12:51:00+08:00';

const unreachableServer = createServer((socket) => socket.destroy());

beforeAll(() => once(unreachableServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(unreachableServer.close(), 'close'));

const serializeEntries = (values) => Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);

async function launchOffline(device, storedEntries) {
  queryClient.clear();
  endSession();
  await resetStores(persistedStores);
  await i18n.changeLanguage('zh');
  await AsyncStorage.clear();
  await Promise.all(storedEntries.map(([key, value]) => AsyncStorage.setItem(key, value)));

  Linking.getInitialURL.mockResolvedValue(null);
  await render(<App apiUrl={`http://127.0.0.1:${unreachableServer.address().port}`} device={device} />);
  await setOnline(device, false);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/**
 * Launches the app without a network on a phone in Chinese that holds the first release's values. Returns its adapters.
 *
 * @param {{ hasPendingPayment?: boolean }} [options] A pending payment opens its own screen at launch.
 */
export async function renderUpgradedApp({ hasPendingPayment = false } = {}) {
  setDeviceTime(LAUNCH_TIME);
  const device = createTestDevice();
  for (const [key, value] of serializeEntries(tokenStorageValues)) {
    await device.tokenStorage.setItem(key, value);
  }
  for (const [fileName, text] of serializeEntries(fileValues)) {
    await device.fileStorage.writeFile(fileName, text);
  }
  const storedEntries = serializeEntries(asyncStorageValues).filter(
    ([key]) => hasPendingPayment || key !== 'luban.pendingPayment',
  );
  await launchOffline(device, storedEntries);
  return device;
}

/** Kills the app and launches it again, still without a network. */
export async function restartUpgradedApp(device) {
  await screen.unmount();
  await launchOffline(device, await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
