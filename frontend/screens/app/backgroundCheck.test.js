import { screen, waitFor } from '@testing-library/react-native';
import { endRememberedDevice } from '../../stores/rememberedDeviceStore';
import { insertMessage } from '../../tests/support/members';
import { getRelativeDate, insertPerson, insertTicket } from '../../tests/support/records';
import {
  discardSession,
  disconnectNetwork,
  renderRememberedApp,
  revokeFromOtherPhone,
  signInOnOtherPhone,
} from '../../tests/support/rememberedPhone';
import { killApp, launchApp, restartApp } from '../../tests/support/renderApp';
import { pressButton, pressOption, pressSwitch, pressTab } from '../../tests/support/userActions';

const listAlertTitles = ({ notifications }) => notifications.showNotification.mock.calls.map(([{ title }]) => title);
const listReminderScreens = ({ notifications }) => notifications.reminders.map(({ target }) => target.screen);

/** Leaves what the task finds on a phone: no React tree, no session and nothing in memory. */
async function closeApp() {
  await discardSession();
  await killApp();
}

/** @param {'guest' | 'member'} role */
async function setUpClosedApp(role) {
  const person = await insertPerson();
  const device = await renderRememberedApp({ [role]: person });
  await closeApp();
  return { person, device, runCheck: device.pushGateway.runBackgroundCheck };
}

async function launchFromLastAlert(device) {
  const [{ target }] = device.notifications.showNotification.mock.lastCall;
  device.notifications.subscribeToTaps.mockImplementationOnce((listener) => listener(target));
  await launchApp({ device });
}

it.each(['guest', 'member'])('notifies a %s of a new ticket once', async (role) => {
  const { person, device, runCheck } = await setUpClosedApp(role);
  await insertTicket(person);

  await runCheck();
  await runCheck();

  expect(listAlertTitles(device)).toEqual(['You have a new ticket']);
});

it('notifies once when two checks overlap', async () => {
  const { person, device, runCheck } = await setUpClosedApp('guest');
  await insertTicket(person);

  await Promise.all([runCheck(), runCheck()]);

  expect(listAlertTitles(device)).toEqual(['You have a new ticket']);
});

it("notifies a member of a new message in the app's own words", async () => {
  const { person, device, runCheck } = await setUpClosedApp('member');
  await insertMessage(person, { titleEn: 'Ms Chen, you owe NT$900' });

  await runCheck();

  expect(listAlertTitles(device)).toEqual(['You have a new message']);
});

it('notifies in the chosen language', async () => {
  const guest = await insertPerson();
  const device = await renderRememberedApp({ guest });
  await pressOption('繁體中文');
  await closeApp();
  await insertTicket(guest);

  await device.pushGateway.runBackgroundCheck();

  expect(listAlertTitles(device)).toEqual(['你有新的罰單']);
});

it('stays silent about what was there when the phone was remembered', async () => {
  const member = await insertPerson();
  await insertTicket(member);
  await insertMessage(member);
  const device = await renderRememberedApp({ member });
  await closeApp();

  await device.pushGateway.runBackgroundCheck();

  expect(listAlertTitles(device)).toEqual([]);
});

it('stays silent about a ticket that the list has shown', async () => {
  const guest = await insertPerson();
  const device = await renderRememberedApp({ guest });
  await restartApp(device);
  await screen.findByText('Nothing to pay');
  await insertTicket(guest);
  await pressTab('Tickets');
  await waitFor(() => expect(listReminderScreens(device)).toContain('Tickets'));
  await closeApp();

  await device.pushGateway.runBackgroundCheck();

  expect(listAlertTitles(device)).toEqual([]);
});

it("respects a guest's switch", async () => {
  const guest = await insertPerson();
  const device = await renderRememberedApp({ guest });
  await pressSwitch(/^New ticket alerts/);
  await closeApp();
  await insertTicket(guest);

  await device.pushGateway.runBackgroundCheck();

  expect(listAlertTitles(device)).toEqual([]);
});

it('respects the switches that a member turned off on another phone', async () => {
  const { person, device, runCheck } = await setUpClosedApp('member');
  const sendRequest = await signInOnOtherPhone(person);
  await sendRequest('/profile/preferences', { method: 'patch', data: { pushOptIn: false, reminderOptIn: false } });
  await insertTicket(person);

  await runCheck();

  expect([...listAlertTitles(device), ...listReminderScreens(device)]).toEqual([]);
});

it("schedules a guest's reminders for a new ticket", async () => {
  const { person, device, runCheck } = await setUpClosedApp('guest');
  await insertTicket(person, { dueDate: getRelativeDate(20) });

  await runCheck();

  expect(listReminderScreens(device)).toEqual(['Tickets', 'Tickets']);
});

describe('a ticket that was paid elsewhere', () => {
  async function checkAfterPayment() {
    const guest = await insertPerson();
    const ticket = await insertTicket(guest, { dueDate: getRelativeDate(20) });
    const device = await renderRememberedApp({ guest });
    await waitFor(() => expect(listReminderScreens(device)).toContain('Tickets'));
    await closeApp();
    await insertTicket(guest, { ...ticket, paidAt: getRelativeDate(0) });
    await device.pushGateway.runBackgroundCheck();
    return device;
  }

  it('stops reminding', async () => {
    expect(listReminderScreens(await checkAfterPayment())).toEqual([]);
  });

  it('does not remind again after an offline unlock shows the older cache', async () => {
    const device = await checkAfterPayment();
    disconnectNetwork();
    await launchApp({ device });

    await pressButton('Unlock');
    await screen.findByText('Total due');

    expect(listReminderScreens(device)).toEqual([]);
  });
});

it('fails without a network, and notifies at the next check', async () => {
  const { person, device, runCheck } = await setUpClosedApp('guest');
  await insertTicket(person);
  const reconnectNetwork = disconnectNetwork();
  await expect(runCheck()).rejects.toMatchObject({ code: 'network' });
  reconnectNetwork();

  await runCheck();

  expect(listAlertTitles(device)).toEqual(['You have a new ticket']);
});

it('does nothing if the phone is forgotten during the request', async () => {
  const { person, device, runCheck } = await setUpClosedApp('guest');
  await insertTicket(person);
  device.notifications.getPermission.mockImplementationOnce(async () => {
    endRememberedDevice(null);
    return 'granted';
  });

  await runCheck();

  expect([...listAlertTitles(device), ...listReminderScreens(device)]).toEqual([]);
});

describe('a revoked phone', () => {
  it('says once that alerts have stopped', async () => {
    const { person, device, runCheck } = await setUpClosedApp('member');
    await revokeFromOtherPhone(person);

    await runCheck();
    await runCheck();

    expect(listAlertTitles(device)).toEqual(['Alerts have stopped']);
  });

  it('cancels its reminders', async () => {
    const { person, device, runCheck } = await setUpClosedApp('member');
    await revokeFromOtherPhone(person);

    await runCheck();

    expect(listReminderScreens(device)).toEqual([]);
  });

  it('explains itself at a tap', async () => {
    const { person, device, runCheck } = await setUpClosedApp('member');
    await revokeFromOtherPhone(person);
    await runCheck();

    await launchFromLastAlert(device);

    expect(await screen.findByText(/no longer remembered. It was removed/)).toBeOnTheScreen();
  });
});

it('opens the new ticket after a tap and unlocking', async () => {
  const { person, device, runCheck } = await setUpClosedApp('guest');
  const { ticketNo } = await insertTicket(person);
  await runCheck();

  await launchFromLastAlert(device);
  await pressButton('Unlock and sign in');

  expect(await screen.findByText(ticketNo)).toBeOnTheScreen();
});

it('opens the new message after a tap and unlocking', async () => {
  const { person, device, runCheck } = await setUpClosedApp('member');
  await insertMessage(person, { eventStart: '2040-03-01T14:00:00+08:00' });
  await runCheck();

  await launchFromLastAlert(device);
  await pressButton('Unlock and sign in');

  expect(await screen.findByRole('button', { name: 'Add to calendar' })).toBeOnTheScreen();
});
