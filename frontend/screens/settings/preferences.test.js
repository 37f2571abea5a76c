import { screen, waitFor } from '@testing-library/react-native';
import { requestAsMember } from '../../tests/support/members';
import { insertPerson } from '../../tests/support/records';
import { renderApp, setServerFault } from '../../tests/support/renderApp';
import { createTestNotifications } from '../../tests/support/testNotifications';
import { pressButton, pressOption, pressSwitch } from '../../tests/support/userActions';

const waitForProfile = (expectedFields) =>
  waitFor(async () => expect(await requestAsMember('/profile')).toMatchObject(expectedFields));

it('saves a switch to the profile', async () => {
  await renderApp({ member: await insertPerson(), path: 'settings' });

  await pressSwitch(/^New message alerts/);

  await waitForProfile({ pushOptIn: false, reminderOptIn: true });
});

it('moves a switch back and says so when the save fails', async () => {
  await renderApp({ member: await insertPerson(), path: 'settings' });
  await screen.findByRole('switch', { name: /^Reminders/ });
  await setServerFault({ mode: 'fail' });

  await pressSwitch(/^Reminders/);

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: /^Reminders/, checked: true })).toBeOnTheScreen();
});

it("applies the member's language on another phone", async () => {
  const member = await insertPerson();
  await renderApp({ member, path: 'settings', locale: 'zh' });
  await pressOption('English');
  await waitForProfile({ locale: 'en' });
  await screen.unmount();

  await renderApp({ member, locale: 'zh' });

  expect(await screen.findByRole('button', { name: 'Messages' })).toBeOnTheScreen();
});

it("leads to the phone's settings when notifications are blocked", async () => {
  const notifications = createTestNotifications({ permission: 'blocked' });
  await renderApp({ member: await insertPerson(), path: 'settings', device: { notifications } });

  await pressButton('Open phone settings');

  expect(notifications.openAppSettings).toHaveBeenCalled();
});
