import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../locales/i18n';
import { createPermissionMethods } from './permissions';

/**
 * @typedef {object} LocalNotification
 * @property {string} title
 * @property {string} body
 * @property {{ screen: string, params?: object }} target What a tap opens.
 * @property {Date} [triggerAt] Without it the notification shows at once.
 */

const CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android prompts for permission only once a channel exists. Repeating the call renames it in the current language. */
async function createChannel() {
  // Expo Go cannot be relied on to have the channel provider that this needs. The library's fallback channel serves there.
  if (Platform.OS === 'android' && !isRunningInExpoGo()) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('notifications.channelName'),
      // eslint-disable-next-line import/namespace -- The rule misses this enum, which the package re-exports.
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function requestPermissionAsync() {
  await createChannel();
  return Notifications.requestPermissionsAsync();
}

function scheduleNotification({ title, body, target, triggerAt }) {
  const dateTrigger = triggerAt && { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerAt };
  return Notifications.scheduleNotificationAsync({
    content: { title, body, data: target, sound: true },
    trigger: { ...dateTrigger, channelId: CHANNEL_ID },
  });
}

let lastOperation = Promise.resolve();

/** Runs operations in call order, so that a sign-out also cancels the reminders that are still being scheduled. */
function enqueueOperation(operation) {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

export const notifications = {
  ...createPermissionMethods(Notifications.getPermissionsAsync, requestPermissionAsync),

  /** @param {LocalNotification} notification */
  showNotification: (notification) =>
    enqueueOperation(async () => {
      await createChannel();
      await scheduleNotification(notification);
    }),

  /** @param {LocalNotification[]} reminders */
  replaceReminders: (reminders) =>
    enqueueOperation(async () => {
      await createChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Promise.all(reminders.map(scheduleNotification));
    }),

  /** Removes the scheduled notifications and the delivered ones. */
  clearNotifications: () =>
    enqueueOperation(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  /**
   * Calls `listener(target)` for each tap, including one that launched the app.
   *
   * @returns {() => void} Unsubscribes.
   */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      if (response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
