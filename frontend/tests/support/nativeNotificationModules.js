import { createNativeModule } from './nativeModules';
import { createNativePermission } from './nativePermission';

/** Creates the native side of expo-notifications. `center` holds the `scheduled` and `delivered` requests. */
export function createNativeNotificationModules({ permission } = {}) {
  const center = { scheduled: [], delivered: [], channelIds: new Set() };
  let lastResponse = null;

  const emitter = createNativeModule({
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
  });
  const nativeModules = {
    ExpoNotificationsEmitter: emitter,
    ExpoNotificationsHandlerModule: createNativeModule(),
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: async (channelId) => center.channelIds.add(channelId),
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoTopicSubscriptionModule: {},
    ExpoNotificationPresenter: { dismissAllNotificationsAsync: async () => (center.delivered = []) },
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
    ExpoNotificationPermissionsModule: createNativePermission(permission),
    ExpoNotificationScheduler: {
      cancelAllScheduledNotificationsAsync: async () => (center.scheduled = []),
      async scheduleNotificationAsync(identifier, content, trigger) {
        (trigger?.timestamp ? center.scheduled : center.delivered).push({ identifier, content, trigger });
        return identifier;
      },
    },
  };

  function tapNotification() {
    lastResponse = { notification: { request: center.delivered.pop() } };
    emitter.emit('onDidReceiveNotificationResponse', lastResponse);
  }

  return { nativeModules, center, tapNotification };
}
