import * as Notifications from 'expo-notifications';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = { title: 'Title', body: 'Body', target: { screen: 'Tickets' }, triggerAt: new Date('2040-03-01') };

let scheduledRequests;

beforeEach(() => {
  scheduledRequests = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => scheduledRequests.push(request));
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => (scheduledRequests = []));
});

it('replaces the scheduled reminders', async () => {
  await notifications.replaceReminders([REMINDER, REMINDER]);

  await notifications.replaceReminders([REMINDER]);

  expect(scheduledRequests).toMatchObject([
    { content: { data: { screen: 'Tickets' } }, trigger: { type: 'date', date: REMINDER.triggerAt } },
  ]);
});

it('clears the reminders that are still being scheduled', async () => {
  await Promise.all([notifications.replaceReminders([REMINDER]), notifications.clearNotifications()]);

  expect(scheduledRequests).toEqual([]);
});

it('reports the tap that launched the app only once', () => {
  let lastResponse = { notification: { request: { content: { data: { screen: 'Tickets' } } } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ screen: 'Tickets' }]]);
});
