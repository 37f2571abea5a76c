import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { startSocketServer } from '../../src/socket/startSocketServer.js';
import { createListeningServer } from '../../src/startServer.js';
import { database, logger, services } from './testApp.js';

/** `payloads` collects the payload of every event, and `errors` the message of every refusal. */
export function connectSocket(namespaceUrl, auth, options) {
  const socket = io(namespaceUrl, {
    auth,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 20,
    ...options,
  });
  const payloads = [];
  const errors = [];
  socket.onAny((eventName, payload) => payloads.push(payload));
  socket.on('connect_error', (error) => errors.push(error.message));
  onTestFinished(() => socket.disconnect());
  return { socket, payloads, errors };
}

/** Starts a socket server for the current test. It is on a port of its own, as a second server process would be. */
export async function startTestSocketServer() {
  const httpServer = await createListeningServer({ host: '127.0.0.1', port: 0 });
  const { stop } = startSocketServer({ httpServer, database, services, logger });
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  onTestFinished(stop);

  return { connectSocket: (namespacePath, auth) => connectSocket(url + namespacePath, auth) };
}
