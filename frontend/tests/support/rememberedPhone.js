import { act, screen } from '@testing-library/react-native';
import { createPushGateway } from '../../device/pushGateway';
import { api } from '../../services/api';
import { acknowledgeExpiry, expireSession } from '../../stores/sessionStore';
import { authorityClient } from './records';
import { renderApp } from './renderApp';
import { createTestDevice, createTestScreenLock } from './testDevice';
import { pressSwitch } from './userActions';

const createAuthConfig = (token) => ({ headers: { Authorization: `Bearer ${token}` }, validateStatus: null });

/** Returns the adapters of a phone with a screen lock, and with the production push gateway but no socket. */
export function createLockablePhone() {
  const device = { ...createTestDevice(), screenLock: createTestScreenLock() };
  return { ...device, pushGateway: createPushGateway({ ...device, openConnection: () => () => {} }) };
}

/** Takes `renderApp`'s `guest` or `member`, and remembers the phone in Settings. */
export async function renderRememberedApp(options) {
  const device = await renderApp({ ...options, path: 'settings', device: createLockablePhone() });
  await pressSwitch(/^Remember this phone/);
  await screen.findByText(/^This phone ·/);
  return device;
}

/** Ends the session as the 30 idle minutes before a later launch would. */
export async function discardSession() {
  await act(() => {
    expireSession();
    acknowledgeExpiry();
  });
}

/** Makes the app's requests fail as they do without a connection. Returns a function that restores it. */
export function disconnectNetwork() {
  const failRequest = () => Promise.reject(Object.assign(new Error('Network Error'), { code: 'ERR_NETWORK' }));
  return jest.replaceProperty(api.defaults, 'adapter', failRequest).restore;
}

/** Returns a function that gives the server's status for the poll token that the phone has now. */
export async function createPollStatusReader(device) {
  const pollToken = await device.backgroundTokenStorage.getItem('luban.pollToken');
  return async () => (await authorityClient.get('/device-updates', createAuthConfig(pollToken))).status;
}

/** Signs `person` in as a member outside the app, and returns a function that sends a request with that session. */
export async function signInOnOtherPhone({ username, password }) {
  const { data: session } = await authorityClient.post('/session', { mode: 'member', username, password });
  return async (url, config) => (await authorityClient(url, { ...config, ...createAuthConfig(session.token) })).data;
}

export async function revokeFromOtherPhone(person) {
  const sendRequest = await signInOnOtherPhone(person);
  const { items } = await sendRequest('/devices');
  await sendRequest(`/devices/${items[0].id}`, { method: 'delete' });
}
