import { createNativeModule } from './nativeModules';

const PERMISSION_RESPONSES = {
  granted: { granted: true, status: 'granted', canAskAgain: true },
  undecided: { granted: false, status: 'undetermined', canAskAgain: true },
  denied: { granted: false, status: 'denied', canAskAgain: true },
  blocked: { granted: false, status: 'denied', canAskAgain: false },
};

/** Creates the native side of expo-notifications. `center` holds the `scheduled` and `delivered` requests. */
export function createNativeNotificationModules({ permission: initialPermission = 'granted' } = {}) {
  const center = { scheduled: [], delivered: [], channelIds: new Set() };
  let permission = initialPermission;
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
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => PERMISSION_RESPONSES[permission],
      async requestPermissionsAsync() {
        permission = permission === 'blocked' ? 'blocked' : 'granted';
        return PERMISSION_RESPONSES[permission];
      },
    },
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
