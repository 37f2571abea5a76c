import { i18n } from '../locales/i18n';
import { openSocket } from '../services/socket';
import { createLocaleFormatters } from '../utils/localeFormatters';

/** @typedef {ReturnType<typeof createPushGateway>} PushGateway */

/** The body stays out of the notification, which can be read on the lock screen. */
function buildNotification(message) {
  return {
    title: createLocaleFormatters(i18n.language).localizeField(message, 'title'),
    body: i18n.t('notifications.tapToView'),
    target: { screen: 'MessageDetail', params: { messageId: message.id } },
  };
}

/**
 * Receives a member's messages from the app's own server, and shows them through the `notifications` adapter.
 *
 * @param {{ notifications: typeof import('./notifications').notifications, openConnection?: typeof openSocket }} adapters
 */
export function createPushGateway({ notifications, openConnection = openSocket }) {
  const listeners = new Set();
  let isOptedIn = false;

  async function handleMessage(message) {
    listeners.forEach((listener) => listener(message));
    if (isOptedIn && (await notifications.getPermission()) === 'granted') {
      await notifications.showNotification(buildNotification(message));
    }
  }

  return {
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
