import { io } from 'socket.io-client';
import { api } from './api';

/**
 * Connects to a namespace of the API server, and reconnects after a lost connection.
 *
 * @param {string} namespacePath
 * @param {object} auth The handshake data, which selects the room.
 * @param {Record<string, Function>} listeners By event name. `connect` also fires after each reconnection.
 * @returns {() => void} Closes the socket.
 */
export function openSocket(namespacePath, auth, listeners) {
  // socket.io reads a URL's path as the namespace, so a path prefix of the API goes in `path`.
  const { origin, pathname } = new URL(api.getUri({ url: '/socket.io' }));
  const socket = io(origin + namespacePath, { path: pathname, auth, transports: ['websocket'], forceNew: true });
  Object.entries(listeners).forEach(([eventName, listener]) => socket.on(eventName, listener));
  return () => {
    socket.disconnect();
  };
}
