import { openSocket } from '../services/socket';
import { recordSeenMarker } from '../stores/alertStore';
import { createBackgroundCheck } from './backgroundCheck';
import { buildAlert } from './notificationContent';

/** @typedef {ReturnType<typeof createPushGateway>} PushGateway */

/**
 * Learns of tickets and messages from the app's own server, and shows them through the `notifications` adapter: over a
 * socket while a member uses the app, and by a background check while a remembered phone's app is closed.
 *
 * @param {Parameters<typeof createBackgroundCheck>[0] & { openConnection?: typeof openSocket }} adapters
 */
export function createPushGateway({
  notifications,
  backgroundTask,
  backgroundTokenStorage,
  openConnection = openSocket,
}) {
  const listeners = new Set();
  let isOptedIn = false;

  async function handleMessage(message) {
    recordSeenMarker('message', message.receivedAt);
    listeners.forEach((listener) => listener(message));
    if (isOptedIn && (await notifications.getPermission()) === 'granted') {
      const target = { screen: 'MessageDetail', params: { messageId: message.id } };
      await notifications.showNotification(buildAlert('message', target));
    }
  }

  return {
    ...createBackgroundCheck({ notifications, backgroundTask, backgroundTokenStorage }),

    /**
     * Connects with a session's token. A failure is silent, because the inbox works without a connection.
     *
     * @param {{ token: string, onConnect: (unreadCount: number) => void }} options `onConnect` also follows a reconnection.
     * @returns {() => void} Unregisters.
     */
    register: ({ token, onConnect }) =>
      openConnection('/members', { token }, { unreadCount: onConnect, message: handleMessage }),

    /** @returns {() => void} Unsubscribes. */
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Opting out stops the notifications. Listeners still receive each message, so the inbox stays current. */
    setOptIn(isEnabled) {
      isOptedIn = isEnabled;
    },
  };
}
