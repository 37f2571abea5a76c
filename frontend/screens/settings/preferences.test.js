import { screen, waitFor } from '@testing-library/react-native';
import { requestAsMember } from '../../tests/support/members';
import { insertPerson } from '../../tests/support/records';
import { signInOnOtherPhone } from '../../tests/support/rememberedPhone';
import { renderApp, restartApp, setOnline, setServerFault } from '../../tests/support/renderApp';
import { createTestNotifications } from '../../tests/support/testNotifications';
import { pressButton, pressOption, pressSwitch, submitMemberForm } from '../../tests/support/userActions';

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

  await waitFor(() => expect(notifications.openAppSettings).toHaveBeenCalled());
});

it('prompts again when Android only reports notifications as blocked', async () => {
  const notifications = createTestNotifications({ permission: 'blocked', promptResult: 'granted' });
  await renderApp({ member: await insertPerson(), path: 'settings', device: { notifications } });

  await pressButton('Open phone settings');

  await waitFor(() => expect(screen.queryByText('Notifications are off for Luban')).not.toBeOnTheScreen());
  expect(notifications.openAppSettings).not.toHaveBeenCalled();
});

it("disables a member's switches offline", async () => {
  const device = await renderApp({ member: await insertPerson(), path: 'settings' });
  await screen.findByRole('switch', { name: /^Reminders/ });

  await setOnline(device, false);

  expect(screen.queryAllByRole('switch', { disabled: false })).toEqual([]);
});

describe("the next member's language", () => {
  async function insertMemberWithLocale(locale) {
    const member = await insertPerson();
    const sendRequest = await signInOnOtherPhone(member);
    await sendRequest('/profile/preferences', { method: 'patch', data: { locale } });
    return member;
  }

  it.each([
    ['adopted from their profile', () => screen.findByText('Account and data')],
    ['chose on this phone', () => pressOption('English')],
  ])('is not overwritten by the one that the last member %s', async (_description, switchToEnglish) => {
    const nextMember = await insertMemberWithLocale('zh');
    const device = await renderApp({ member: await insertMemberWithLocale('en'), path: 'settings', locale: 'zh' });
    await switchToEnglish();
    await restartApp(device, { path: 'sign-in' });

    await submitMemberForm(nextMember);

    await screen.findByRole('button', { name: '訊息' });
    expect(await requestAsMember('/profile')).toMatchObject({ locale: 'zh' });
  });
});
