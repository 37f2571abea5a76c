import { Platform } from 'react-native';
import { fakeNotifications } from '../dev/fakes/fakeNotifications';
import { installBrowserGlobals, removeBrowserGlobals } from '../tests/support/browserGlobals';
import { loadWithNativeModules } from '../tests/support/nativeModules';
import { createNativeNotificationModules } from '../tests/support/nativeNotificationModules';
import { testPermissionCases } from '../tests/support/permissionCases';

const ALERT = { title: 'Title', body: 'Body', target: { screen: 'Tickets' } };
const REMINDER = { ...ALERT, triggerAt: new Date('2040-03-01') };

function loadAdapter({ permission, replacedModules } = {}) {
  const { nativeModules, center, tapNotification } = createNativeNotificationModules({ permission });
  return {
    ...loadWithNativeModules({ ...nativeModules, ...replacedModules }, () => require('./notifications')),
    center,
    tapNotification,
    listTriggerDates: () => center.scheduled.map(({ trigger }) => new Date(trigger.timestamp)),
    countDelivered: () => center.delivered.length,
  };
}

function loadFake({ permission = 'granted' } = {}) {
  installBrowserGlobals();
  // A banner starts a timer that would outlive the test.
  jest.useFakeTimers();
  localStorage.setItem('fakeNotifications', permission);
  return {
    notifications: fakeNotifications,
    tapNotification: () => [...document.body.children].at(-1).click(),
    listTriggerDates: () =>
      JSON.parse(localStorage.getItem('fakeReminders') ?? '[]').map(({ triggerAt }) => new Date(triggerAt)),
    countDelivered: () => document.body.children.size,
  };
}

afterEach(removeBrowserGlobals);

describe.each([
  ['notifications', loadAdapter],
  ['fakeNotifications', loadFake],
])('%s', (_name, loadNotifications) => {
  testPermissionCases((permission) => loadNotifications({ permission }).notifications);

  it('replaces the scheduled reminders', async () => {
    const { notifications, listTriggerDates } = loadNotifications();
    await notifications.replaceReminders([REMINDER, REMINDER]);

    await notifications.replaceReminders([REMINDER]);

    expect(listTriggerDates()).toEqual([REMINDER.triggerAt]);
  });

  it('clears the reminders that are still being scheduled', async () => {
    const { notifications, listTriggerDates } = loadNotifications();

    await Promise.all([notifications.replaceReminders([REMINDER]), notifications.clearNotifications()]);

    expect(listTriggerDates()).toEqual([]);
  });

  it('clears a delivered notification', async () => {
    const { notifications, countDelivered } = loadNotifications();
    await notifications.showNotification(ALERT);

    await notifications.clearNotifications();

    expect(countDelivered()).toBe(0);
  });

  it('reports the target of a tapped notification', async () => {
    const { notifications, tapNotification } = loadNotifications();
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    await notifications.showNotification(ALERT);

    tapNotification();

    expect(listener.mock.calls).toEqual([[ALERT.target]]);
  });
});

it('reports the tap that launched the app only once', async () => {
  const { notifications, tapNotification } = loadAdapter();
  await notifications.showNotification(ALERT);
  tapNotification();
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[ALERT.target]]);
});

it('creates its channel only on Android', async () => {
  const { notifications, center } = loadAdapter();

  await notifications.replaceReminders([REMINDER]);

  expect([...center.channelIds]).toEqual(Platform.select({ android: ['default'], ios: [] }));
});

it('schedules reminders in Expo Go, where creating a channel throws', async () => {
  // The library warns that Expo Go has no remote notifications.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const channelManager = { setNotificationChannelAsync: () => Promise.reject(new Error('NullPointerException')) };
  const { notifications, listTriggerDates } = loadAdapter({
    replacedModules: { ExpoGo: {}, ExpoNotificationChannelManager: channelManager },
  });

  await notifications.replaceReminders([REMINDER]);

  expect(listTriggerDates()).toEqual([REMINDER.triggerAt]);
});
