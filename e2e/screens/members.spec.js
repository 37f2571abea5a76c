import { insertLicence } from '../../frontend/tests/support/driverRecords';
import { insertMessage } from '../../frontend/tests/support/members';
import { getRelativeDate, insertPerson, insertTicket } from '../../frontend/tests/support/records';
import { test } from '../support/fixtures';

const setFakeState = (app, key, value) =>
  app.page.addInitScript((entry) => localStorage.setItem(entry.key, entry.value), { key, value });

const scrollToText = (app, textKey) =>
  app.page.getByText(app.t(textKey), { exact: true }).evaluate((element) => element.scrollIntoView());

async function captureLoadedPath(app, linkPath, textKey, name) {
  await app.openPath(linkPath);
  await app.waitForText(textKey);
  await app.waitUntilLoaded();
  await app.captureScreen(name);
}

async function captureOffline(app, name) {
  await app.page.context().setOffline(true);
  await app.waitForText('common.offline');
  await app.captureScreen(name);
}

test('member page without a member', async ({ app }) => {
  await captureLoadedPath(app, 'member', 'member.benefits', 'member-signed-out');
  await app.signIn('yijun', { asGuest: true });
  await captureLoadedPath(app, 'member', 'member.modes.id_birthday', 'member-guest');
});

test('member page', async ({ app }) => {
  await app.signIn('yijun');
  await app.openPath('member');
  await app.page.getByText(app.t('notifications.prompt.dismiss')).scrollIntoViewIfNeeded();
  await app.captureScreen('member-prompt');
  await app.pressButton('notifications.allow');
  await captureLoadedPath(app, 'member', 'member.vehicles.title', 'member-page');
  await captureOffline(app, 'member-offline');
});

test('member page with long texts and many vehicles', async ({ app }) => {
  await app.signIn('fleet');
  await captureLoadedPath(app, 'member', 'member.vehicles.title', 'member-long');
  await scrollToText(app, 'member.vehicles.title');
  await app.captureScreen('member-vehicles');
});

test('member page of a foreign resident', async ({ app }) => {
  await setFakeState(app, 'fakeNotifications', 'granted');
  await app.signIn('resident');
  await captureLoadedPath(app, 'member', 'member.notices.title', 'member-restricted');
});

test('birthday, and the member page without records', async ({ app }) => {
  await setFakeState(app, 'fakeNotifications', 'granted');
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await app.signIn('birthday');
  await captureLoadedPath(app, 'member', 'member.birthday.wish', 'member-birthday');
  await app.pressButton('member.birthday.dismiss');
  await app.waitForText('member.vehicles.empty');
  await app.captureScreen('member-empty');
});

test('licences that are not valid', async ({ app }) => {
  const person = await insertPerson();
  await insertLicence(person, { status: 'suspended' });
  await insertLicence(person, {
    kind: 'motorcycle',
    class: '普通重型機車',
    classEn: 'Heavy motorcycle',
    status: 'revoked',
  });
  await app.signIn(person);
  await captureLoadedPath(app, 'member', 'member.licences.statuses.revoked', 'member-suspended');
});

test('inbox', async ({ app }) => {
  await app.signIn('yijun');
  await captureLoadedPath(app, 'messages', 'messages.markAllRead', 'messages');
  await captureOffline(app, 'messages-offline');
});

test('long messages', async ({ app }) => {
  await app.signIn('fleet');
  await app.openPath('messages');
  await app.waitForText('messages.markAllRead');
  await app.captureScreen('messages-long');
  await captureLoadedPath(app, 'messages/M1003', 'calendar.add', 'message-long');
});

test('a pushed message and its calendar event', async ({ app }) => {
  const person = await insertPerson();
  await setFakeState(app, 'fakeNotifications', 'granted');
  await setFakeState(app, 'fakeCalendar', 'blocked');
  await app.signIn(person);
  await captureLoadedPath(app, 'messages', 'messages.empty.title', 'messages-empty');
  await insertTicket(person);
  await app.page.getByText(app.t('notifications.alerts.message.body')).click();
  await app.waitForText('calendar.add');
  await app.captureScreen('message');
  await app.pressButton('calendar.add');
  await app.waitForText('calendar.openSettings');
  await app.captureScreen('message-calendar-blocked');
  await app.pressButton('calendar.openSettings');
  await app.pressButton('calendar.add');
  await app.waitForText('calendar.inCalendar');
  await app.captureScreen('message-calendar-added');
});

test('a corrected message and a past event', async ({ app }) => {
  const person = await insertPerson();
  const pastMessage = await insertMessage(person, { eventStart: `${getRelativeDate(-3)} 14:00` });
  const message = await insertMessage(person, { eventStart: getRelativeDate(7) });
  await app.signIn(person);
  await captureLoadedPath(app, `messages/${pastMessage.id}`, 'messages.detail.title', 'message-past');
  await captureLoadedPath(app, `messages/${message.id}`, 'calendar.add', 'message-all-day');
  await app.page.context().setOffline(true);
  await app.pressButton('calendar.add');
  await app.waitForText('calendar.inCalendar');
  await app.captureScreen('message-calendar-offline');
  await insertMessage(person, { ...message, eventStart: `${getRelativeDate(14)} 14:00` });
  await app.page.context().setOffline(false);
  await app.page.waitForFunction(() => !JSON.parse(localStorage.fakeCalendarEvents)[0].isAllDay);
  await app.waitForText('calendar.inCalendar');
  await app.captureScreen('message-corrected');
});

test('addresses', async ({ app }) => {
  await app.signIn(await insertPerson());
  await captureLoadedPath(app, 'addresses', 'addresses.legalNotice.title', 'addresses-empty');
  const streetField = app.page.getByRole('textbox').first();
  await streetField.fill('復興南路');
  await app.pressButton('addresses.save');
  await app.captureScreen('addresses-invalid');
  await app.pressButton('location.city');
  await app.page.getByText(/^(臺北市|Taipei City)$/).click();
  await app.captureScreen('addresses-district');
  await app.page.getByText(/^(大安區|Da'an Dist.)$/).click();
  await streetField.fill('復興南路一段 390 巷 12 號 5 樓');
  await app.pressButton('addresses.addWorkAddress');
  await app.captureScreen('addresses');
  await app.page.getByRole('link').first().click();
  await app.waitForText('addresses.discard.title');
  await app.captureScreen('addresses-discard');
  await app.pressButton('addresses.discard.cancel');
  await captureLoadedPath(app, 'addresses', 'addresses.draftRestored', 'addresses-draft');
  await captureOffline(app, 'addresses-offline');
});

for (const permission of ['granted', 'undecided', 'blocked']) {
  test(`settings with the notification permission ${permission}`, async ({ app }) => {
    await setFakeState(app, 'fakeNotifications', permission);
    await app.signIn('yijun');
    await captureLoadedPath(app, 'settings', 'settings.notifications.pushOptIn.title', `settings-${permission}`);
  });
}

for (const { name, linkPath, apiPath, errorKey } of [
  { name: 'member', linkPath: 'member', apiPath: '/summary', errorKey: 'member.loadError' },
  { name: 'messages', linkPath: 'messages', apiPath: '/messages', errorKey: 'messages.loadError' },
  { name: 'message', linkPath: 'messages/M1001', apiPath: '/messages/', errorKey: 'messages.detail.loadError' },
  { name: 'addresses', linkPath: 'addresses', apiPath: '/profile', errorKey: 'addresses.loadError' },
]) {
  test(`${name}: loading and error`, async ({ app }) => {
    await app.interceptApi(apiPath, 'hang');
    await app.signIn('yijun');
    await app.openPath(linkPath);
    await app.page.getByRole('progressbar').last().waitFor();
    await app.captureScreen(`${name}-loading`);
    await app.interceptApi(apiPath, 'fail');
    await captureLoadedPath(app, linkPath, errorKey, `${name}-error`);
  });
}
