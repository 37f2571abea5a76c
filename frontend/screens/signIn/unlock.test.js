import { act, screen, waitFor } from '@testing-library/react-native';
import { expireSession } from '../../stores/sessionStore';
import { insertPerson, insertTicket } from '../../tests/support/records';
import {
  createLockablePhone,
  createPollStatusReader,
  discardSession,
  disconnectNetwork,
  renderRememberedApp,
  revokeFromOtherPhone,
} from '../../tests/support/rememberedPhone';
import { readAsyncStorage, renderApp, restartApp, setOnline } from '../../tests/support/renderApp';
import { createTestNotifications } from '../../tests/support/testNotifications';
import { pressButton, pressTab, submitGuestForm, submitMemberForm } from '../../tests/support/userActions';

/** Launches a remembered guest's app without a session, at `path`, after their ticket was cached. */
async function renderLockedApp(path = 'tickets') {
  const guest = await insertPerson();
  await insertTicket(guest, { offenceEn: 'Illegal parking' });
  const device = await renderRememberedApp({ guest });
  await restartApp(device, { path: 'tickets' });
  await screen.findByText('Illegal parking');
  await discardSession();
  await restartApp(device, { path });
  return { guest, device };
}

describe('the offer to remember the phone', () => {
  it.each([
    ['guest', submitGuestForm],
    ['member', submitMemberForm],
  ])('lets a %s unlock instead of typing', async (_description, submitForm) => {
    const person = await insertPerson();
    await renderApp({ path: 'tickets', device: createLockablePhone() });
    await submitForm(person);
    await pressButton('Remember this phone');
    await screen.findByText('No outstanding tickets');
    await act(expireSession);

    await pressButton('Unlock and sign in');

    expect(await screen.findByText('No outstanding tickets')).toBeOnTheScreen();
  });

  it('is made only once', async () => {
    const person = await insertPerson();
    await renderApp({ path: 'tickets', device: createLockablePhone() });
    await submitGuestForm(person);
    await pressButton('Not now');
    await screen.findByText('No outstanding tickets');
    await act(expireSession);

    await submitGuestForm(person);

    expect(await screen.findByText('No outstanding tickets')).toBeOnTheScreen();
  });

  it('asks for the notification permission once accepted', async () => {
    const notifications = createTestNotifications({ permission: 'undecided' });
    await renderApp({ path: 'sign-in', device: { ...createLockablePhone(), notifications } });
    await submitGuestForm(await insertPerson());

    await pressButton('Remember this phone');

    await waitFor(() => expect(notifications.requestPermission).toHaveBeenCalled());
  });

  it('remembers nothing unless the owner passes the screen lock', async () => {
    const device = await renderApp({ path: 'sign-in', device: createLockablePhone() });
    device.screenLock.authenticateOwner.mockResolvedValue('cancelled');
    await submitGuestForm(await insertPerson());

    await pressButton('Remember this phone');

    await screen.findByText(/^Unlocking was cancelled/);
    expect(await device.tokenStorage.getItem('luban.signInToken')).toBeNull();
  });
});

describe('a remembered phone', () => {
  it('stores no ID number, birth date or password', async () => {
    const member = await insertPerson();
    const device = await renderRememberedApp({ member });
    await restartApp(device, { path: 'member' });
    await screen.findByRole('heading', { name: 'To do' });
    await restartApp(device);

    const storedText = [await readAsyncStorage(), ...device.tokenStorage.values.values()].join();

    expect([member.nationalId, member.birthDate, member.password].filter((text) => storedText.includes(text))).toEqual(
      [],
    );
  });

  it('keeps its tokens out of AsyncStorage', async () => {
    const device = await renderRememberedApp({ guest: await insertPerson() });
    await restartApp(device);

    const storedText = await readAsyncStorage();

    expect(storedText).not.toContain(await device.tokenStorage.getItem('luban.signInToken'));
    expect(storedText).not.toContain(await device.backgroundTokenStorage.getItem('luban.pollToken'));
  });

  it('unlocks with one press from Home', async () => {
    await renderLockedApp('');

    await pressButton('Unlock');

    expect(await screen.findByText('Total due')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', /^Unlocking was cancelled/],
    ['locked_out', /^Too many tries. Lock your phone/],
    ['failed', /^Your phone couldn't confirm/],
  ])('stays locked and explains the outcome "%s"', async (outcome, expectedText) => {
    const { device } = await renderLockedApp();
    device.screenLock.authenticateOwner.mockResolvedValue(outcome);

    await pressButton('Unlock and sign in');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Illegal parking', { includeHiddenElements: true })).toBeNull();
  });

  it('shows the form with the reason once it was revoked', async () => {
    const { guest } = await renderLockedApp();
    await revokeFromOtherPhone(guest);

    await pressButton('Unlock and sign in');

    expect(await screen.findByText(/no longer remembered. It was removed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('ID number')).toHaveDisplayValue('');
  });

  it('ends when the screen lock is removed', async () => {
    const { device } = await renderLockedApp();
    const getPollStatus = await createPollStatusReader(device);
    device.screenLock.getMethod.mockResolvedValue('none');

    await restartApp(device, { path: 'tickets' });

    expect(await screen.findByText(/its screen lock was turned off/)).toBeOnTheScreen();
    await waitFor(async () => expect(await getPollStatus()).toBe(401));
  });

  it('ends when another person signs in', async () => {
    const { device } = await renderLockedApp();
    const getPollStatus = await createPollStatusReader(device);

    await pressButton('Sign in as someone else');
    await submitGuestForm(await insertPerson());

    await waitFor(async () => expect(await getPollStatus()).toBe(401));
  });

  it("asks a remembered guest for a member's account on a members' screen", async () => {
    await renderLockedApp('messages');

    expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
  });
});

describe('unlocking offline', () => {
  async function unlockOffline() {
    const { guest, device } = await renderLockedApp();
    const reconnectNetwork = disconnectNetwork();
    await setOnline(device, false);
    await pressButton('Unlock and sign in');
    await screen.findByText('Illegal parking');

    async function goOnline() {
      reconnectNetwork();
      await setOnline(device, true);
    }
    return { guest, device, goOnline };
  }

  it('shows the cached list with its fetch time', async () => {
    await unlockOffline();

    expect(screen.getByText(/^Last updated today at/)).toBeOnTheScreen();
  });

  it('gets a session without another prompt once online', async () => {
    const { guest, device, goOnline } = await unlockOffline();
    await insertTicket(guest, { offenceEn: 'Speeding' });
    device.screenLock.authenticateOwner.mockClear();

    await goOnline();

    expect(await screen.findByText('Speeding')).toBeOnTheScreen();
    expect(device.screenLock.authenticateOwner).not.toHaveBeenCalled();
  });

  it('hides the list once online if the phone was revoked', async () => {
    const { guest, goOnline } = await unlockOffline();
    await revokeFromOtherPhone(guest);

    await goOnline();

    expect(await screen.findByText(/no longer remembered. It was removed/)).toBeOnTheScreen();
    expect(screen.queryByText('Illegal parking', { includeHiddenElements: true })).toBeNull();
  });

  it('shows the other cached screens too', async () => {
    await unlockOffline();

    await pressTab('Home');

    expect(await screen.findByText('Total due')).toBeOnTheScreen();
  });

  it('locks again at the next launch', async () => {
    const { device } = await unlockOffline();

    await restartApp(device, { path: 'tickets' });

    expect(await screen.findByRole('button', { name: 'Unlock and sign in' })).toBeOnTheScreen();
  });
});
