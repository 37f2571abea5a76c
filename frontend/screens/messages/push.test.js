import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePushGateway } from '../../dev/fakes/fakePushGateway';
import { createPushGateway } from '../../device/pushGateway';
import { openSocket } from '../../services/socket';
import { expireSession } from '../../stores/sessionStore';
import { insertMessage } from '../../tests/support/members';
import { insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp, setForeground } from '../../tests/support/renderApp';
import { createTestNotifications } from '../../tests/support/testNotifications';
import { pressButton, pressSwitch, submitMemberForm } from '../../tests/support/userActions';

/** Renders the app with the production gateway, and waits until its socket is in the member's room. */
async function renderConnected(path) {
  const member = await insertPerson();
  const notifications = createTestNotifications();
  const socketListeners = { connect: jest.fn(), disconnect: jest.fn() };
  const pushGateway = createPushGateway({
    notifications,
    openConnection: (namespacePath, auth, listeners) =>
      openSocket(namespacePath, auth, { ...listeners, ...socketListeners }),
  });
  await renderApp({ member, path, device: { notifications, pushGateway } });
  await waitFor(() => expect(socketListeners.connect).toHaveBeenCalled());
  // The reminders follow the summary, which also holds the opt-in.
  await waitFor(() => expect(notifications.replaceReminders).toHaveBeenCalled());
  return { member, notifications, pushGateway, socketListeners };
}

it('updates the bell when a ticket is imported', async () => {
  const { member } = await renderConnected();

  await insertTicket(member);

  expect(await screen.findByRole('button', { name: 'Messages, 1 unread' })).toBeOnTheScreen();
});

it('updates the open inbox when a ticket is imported', async () => {
  const { member } = await renderConnected('messages');
  await screen.findByText('No messages yet');

  await insertTicket(member);

  expect(await screen.findByText('You have a new ticket')).toBeOnTheScreen();
});

it('opens a pushed message when its notification is tapped', async () => {
  const { member, notifications } = await renderConnected();
  await insertMessage(member, { bodyEn: 'Bring your licence.' });
  await waitFor(() => expect(notifications.showNotification).toHaveBeenCalled());
  const [{ target }] = notifications.showNotification.mock.lastCall;
  const [tapListener] = notifications.subscribeToTaps.mock.lastCall;

  await act(() => tapListener(target));

  expect(await screen.findByText('Bring your licence.')).toBeOnTheScreen();
});

it('shows no notification once the member has opted out', async () => {
  const { member, notifications, pushGateway } = await renderConnected('settings');
  const setOptIn = jest.spyOn(pushGateway, 'setOptIn');
  const messageListener = jest.fn();
  pushGateway.onMessage(messageListener);
  await pressSwitch(/^New message alerts/);
  await waitFor(() => expect(setOptIn).toHaveBeenLastCalledWith(false));

  await insertMessage(member);

  await waitFor(() => expect(messageListener).toHaveBeenCalled());
  expect(notifications.showNotification).not.toHaveBeenCalled();
});

it.each([
  ['in the background', () => setForeground(false)],
  ['when the session expires', () => act(expireSession)],
])('closes the socket %s', async (_description, causeDisconnection) => {
  const { socketListeners } = await renderConnected();

  await causeDisconnection();

  expect(socketListeners.disconnect).toHaveBeenCalled();
});

it('catches up on a message that arrived in the background', async () => {
  const { member } = await renderConnected();
  await setForeground(false);
  await insertMessage(member);

  await setForeground(true);

  expect(await screen.findByRole('button', { name: 'Messages, 1 unread' })).toBeOnTheScreen();
});

it('lists the messages when the server refuses the registration', async () => {
  const member = await insertPerson();
  await insertMessage(member, { titleEn: 'Road safety course' });
  const handleRefusal = jest.fn();
  const pushGateway = createPushGateway({
    notifications: createTestNotifications(),
    openConnection: (namespacePath) => openSocket(namespacePath, {}, { connect_error: handleRefusal }),
  });
  await renderApp({ member, device: { pushGateway } });
  await waitFor(() => expect(handleRefusal).toHaveBeenCalled());

  await pressButton('Messages, 1 unread');

  expect(await screen.findByText('Road safety course')).toBeOnTheScreen();
});

it('opens the message of a tap that launched the app, through sign-in', async () => {
  const member = await insertPerson();
  const { id } = await insertMessage(member, { bodyEn: 'Bring your licence.' });
  const launchTarget = { screen: 'MessageDetail', params: { messageId: id } };
  await renderApp({ device: { notifications: createTestNotifications({ launchTarget }) } });

  await submitMemberForm(member);

  expect(await screen.findByText('Bring your licence.')).toBeOnTheScreen();
});

it('receives a birthday message from the fake gateway', async () => {
  const pushGateway = createFakePushGateway({ notifications: createTestNotifications() });
  await renderApp({ member: await insertPerson(), path: 'messages', device: { pushGateway } });
  await screen.findByText('No messages yet');

  await pushGateway.emitMessage('birthday');

  expect(await screen.findByText('Happy birthday')).toBeOnTheScreen();
});
