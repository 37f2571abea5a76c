import { screen, waitFor } from '@testing-library/react-native';
import { getSessionToken } from '../../stores/sessionStore';
import { requestAsMember } from '../../tests/support/members';
import { insertPerson } from '../../tests/support/records';
import {
  createLockablePhone,
  createPollStatusReader,
  discardSession,
  disconnectNetwork,
  renderRememberedApp,
  signInOnOtherPhone,
} from '../../tests/support/rememberedPhone';
import { renderApp, restartApp, setServerFault } from '../../tests/support/renderApp';
import { pressButton, pressSwitch } from '../../tests/support/userActions';

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByText('Signed out');
}

async function signOutAfterExpiry() {
  await discardSession();
  await signOut();
}

async function clearLocalData() {
  await pressButton('Clear local data');
  await pressButton('Yes, clear it');
}

const toggleRemembered = () => pressSwitch(/^Remember this phone/);

it.each([
  ['sign-out', signOut],
  ['sign-out after the session has expired', signOutAfterExpiry],
  ['"Clear local data"', clearLocalData],
  ['turning the switch off', toggleRemembered],
])('revokes the tokens on %s', async (_description, endDevice) => {
  const getPollStatus = await createPollStatusReader(await renderRememberedApp({ guest: await insertPerson() }));

  await endDevice();

  await waitFor(async () => expect(await getPollStatus()).toBe(401));
});

it('erases the tokens at an offline sign-out', async () => {
  const device = await renderRememberedApp({ guest: await insertPerson() });
  disconnectNetwork();

  await signOut();

  expect([...device.tokenStorage.values.keys(), ...device.backgroundTokenStorage.values.keys()]).toEqual([
    'luban.session',
  ]);
});

it('keeps the session when the switch is turned off', async () => {
  await renderRememberedApp({ member: await insertPerson() });
  const token = getSessionToken();

  await toggleRemembered();

  await waitFor(async () => expect(await requestAsMember('/devices')).toEqual({ items: [] }));
  expect(getSessionToken()).toBe(token);
});

it('lists the phone once after a lost reply and a retry', async () => {
  await renderApp({ member: await insertPerson(), path: 'settings', device: createLockablePhone() });
  await setServerFault({ mode: 'drop', method: 'POST' });
  await toggleRemembered();
  await screen.findByText(/^We can't reach the service/);
  await setServerFault({ mode: 'none' });

  await toggleRemembered();

  await screen.findByText(/^This phone ·/);
  expect(screen.getAllByText('Pixel 9')).toHaveLength(1);
});

it('cannot be turned on without a screen lock', async () => {
  await renderApp({ guest: await insertPerson(), path: 'settings' });

  expect(await screen.findByRole('switch', { name: /First set a screen lock/ })).toBeDisabled();
});

it('removes another phone', async () => {
  const member = await insertPerson();
  const sendRequest = await signInOnOtherPhone(member);
  await sendRequest('/devices', { method: 'post', data: { name: 'iPhone 15' } });
  await renderApp({ member, path: 'settings' });

  await pressButton(/^iPhone 15/);
  await pressButton('Yes, remove it');

  await screen.findByText('Phone removed');
  expect(screen.queryByText('iPhone 15')).not.toBeOnTheScreen();
});

it('shows when the last background check ran', async () => {
  const { pushGateway } = await renderRememberedApp({ guest: await insertPerson() });
  await screen.findByText(/^Not checked yet/);

  await pushGateway.runBackgroundCheck();

  expect(await screen.findByText(/^Last checked .*\d\d:\d\d\sYour phone decides when/)).toBeOnTheScreen();
});

it('says so where background checks are unavailable', async () => {
  const device = await renderRememberedApp({ guest: await insertPerson() });
  device.backgroundTask.isAvailable.mockResolvedValue(false);

  await restartApp(device, { path: 'settings' });

  expect(await screen.findByText(/^Not available while the app is closed/)).toBeOnTheScreen();
});
