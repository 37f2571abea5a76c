import { authorityClient, insertPerson, insertTicket } from '../../frontend/tests/support/records';
import { test } from '../support/fixtures';

const setFakeState = (app, state) => app.page.evaluate((values) => Object.assign(localStorage, values), state);

/** Signs in on a phone with a screen lock, and waits for the offer to remember it. */
async function openOffer(app, person, options) {
  await app.openPath();
  await setFakeState(app, { fakeScreenLock: 'fingerprint' });
  await app.signIn(person, options);
  await app.waitForText('signIn.offer.title');
}

async function acceptOffer(app) {
  await app.pressButton('signIn.offer.accept');
  await app.waitForText('signIn.offer.done');
}

async function openWithoutSession(app, linkPath) {
  await app.page.evaluate(() => {
    const { cacheOwner } = JSON.parse(localStorage.getItem('luban.session'));
    localStorage.setItem('luban.session', JSON.stringify({ cacheOwner }));
  });
  await app.openPath(linkPath);
}

async function rememberOtherPhone({ nationalId, birthDate }, name) {
  const { data: session } = await authorityClient.post('/session', { mode: 'id_birthday', nationalId, birthDate });
  await authorityClient.post('/devices', { name }, { headers: { Authorization: `Bearer ${session.token}` } });
}

test('unlocking', async ({ app }) => {
  const person = await insertPerson();
  await openOffer(app, person, { asGuest: true });
  await app.captureScreen('remember-offer');
  await acceptOffer(app);

  await openWithoutSession(app);
  await app.waitForText('signIn.card.unlockAction');
  await app.captureScreen('unlock-home');
  const { ticketNo } = await insertTicket(person);
  await app.page.evaluate(() => globalThis.runBackgroundCheck());
  await app.page.getByText(app.t('notifications.alerts.ticket.title')).click();
  await app.waitForText('signIn.unlock.title');
  await app.captureScreen('unlock');

  for (const outcome of ['cancelled', 'locked_out']) {
    await setFakeState(app, { fakeUnlockOutcome: outcome });
    await app.pressButton('signIn.unlock.action');
    await app.waitForText(`errors.unlock_${outcome}`);
    await app.captureScreen(`unlock-${outcome.replace('_', '-')}`);
  }
  await setFakeState(app, { fakeUnlockOutcome: 'unlocked' });
  await app.pressButton('signIn.unlock.action');
  await app.page.waitForURL(`**/tickets/${ticketNo}`);

  await openWithoutSession(app, 'tickets');
  await insertPerson({ userRef: person.userRef });
  await app.pressButton('signIn.unlock.action');
  await app.waitForText('signIn.deviceEnded.revoked');
  await app.captureScreen('unlock-revoked');
});

test('remembered phones in Settings', async ({ app }) => {
  const person = await insertPerson();
  await rememberOtherPhone(person, 'iPhone 15 Pro Max');
  await openOffer(app, person);
  await acceptOffer(app);
  await app.page.evaluate(() => globalThis.runBackgroundCheck());
  const otherPhoneRow = app.page.getByRole('button', { name: 'iPhone 15 Pro Max' });
  const scrollToSection = (textKey) =>
    app.page.getByText(app.t(textKey), { exact: true }).evaluate((element) => element.scrollIntoView());

  await app.openPath('settings');
  await otherPhoneRow.waitFor();
  await scrollToSection('settings.remember.section');
  await app.captureScreen('settings-devices');
  await otherPhoneRow.click();
  await app.captureScreen('settings-remove-device');

  await setFakeState(app, { fakeBackgroundTask: 'unavailable' });
  await app.openPath('settings');
  await otherPhoneRow.waitFor();
  await app.page.context().setOffline(true);
  await app.waitForText('common.offline');
  await scrollToSection('settings.notifications.title');
  await app.captureScreen('settings-devices-offline');
  await app.page.context().setOffline(false);

  await setFakeState(app, { fakeScreenLock: 'none' });
  await openWithoutSession(app, 'tickets');
  await app.waitForText('signIn.deviceEnded.screen_lock_removed');
  await app.captureScreen('unlock-screen-lock-removed');
});
