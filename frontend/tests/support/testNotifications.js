import { createTestPermissionMethods } from './testPermission';

/**
 * Creates a mock notification adapter. `reminders` holds what the phone would have scheduled.
 *
 * @param {object} [options]
 * @param {import('../../device/permissions').PermissionState} [options.permission]
 * @param {{ screen: string, params?: object }} [options.launchTarget] The target of a tap that launched the app.
 */
export function createTestNotifications({ permission = 'granted', promptResult, launchTarget } = {}) {
  const notifications = {
    reminders: [],
    ...createTestPermissionMethods(permission, promptResult),
    showNotification: jest.fn(),
    replaceReminders: jest.fn(async (reminders) => {
      notifications.reminders = reminders;
    }),
    clearNotifications: jest.fn(async () => {
      notifications.reminders = [];
    }),
    subscribeToTaps: jest.fn((listener) => {
      if (launchTarget) {
        listener(launchTarget);
      }
      return () => {};
    }),
  };
  return notifications;
}

/** Creates a mock PushGateway that never connects. */
export function createTestPushGateway() {
  return {
    register: jest.fn(() => () => {}),
    onMessage: jest.fn(() => () => {}),
    setOptIn: jest.fn(),
    startBackgroundChecks: jest.fn(),
    stopBackgroundChecks: jest.fn(),
  };
}
