import { MESSAGE_CHANNEL } from '../services/messages/insertMessages.js';
import { MINUTE_MS } from '../utils/time.js';

const SESSION_CHECK_INTERVAL_MS = MINUTE_MS;

/** A member's room is their `userRef`. This never extends the session. */
async function findRoom({ token }, { sessionService }) {
  const session = typeof token === 'string' ? await sessionService.findSession(token) : null;
  return session?.mode === 'member' ? session.userRef : undefined;
}

async function disconnectIfSessionEnded(socket, services) {
  if (!(await findRoom(socket.handshake.auth, services))) {
    socket.disconnect(true);
  }
}

/**
 * A member connects with `auth: { token }`. They receive `unreadCount` at once, which shows whether they missed any
 * message, and a `message` event whenever their inbox gets new ones.
 *
 * @type {import('./index.js').SocketNamespace}
 */
export const memberNamespace = {
  path: '/members',
  channel: MESSAGE_CHANNEL,
  findRoom,

  async handleConnection(socket, services) {
    // If the check fails, closing the transport makes the client reconnect, and the handshake checks again.
    const checkSession = () => disconnectIfSessionEnded(socket, services).catch(() => socket.conn.close());
    const interval = setInterval(checkSession, SESSION_CHECK_INTERVAL_MS);
    socket.on('disconnect', () => clearInterval(interval));
    socket.emit('unreadCount', await services.messageService.countUnreadMessages(socket.data.room));
  },

  getNotifiedRoom: (payload) => JSON.parse(payload).userRef,

  async handleNotification(sockets, payload, services) {
    const message = await services.messageService.loadMessage(JSON.parse(payload).messageId);
    await Promise.all(sockets.map((socket) => disconnectIfSessionEnded(socket, services)));
    sockets.filter((socket) => socket.connected).forEach((socket) => socket.emit('message', message));
  },
};
