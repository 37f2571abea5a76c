import { Server } from 'socket.io';
import { startNotificationListener } from '../db/notificationListener.js';
import { SOCKET_NAMESPACES } from './index.js';

// Clients send nothing but the handshake.
const MAX_MESSAGE_BYTES = 2048;

/** Unlike `socket.disconnect`, this makes the client reconnect. */
const closeTransport = (socket) => socket.conn.close();

function addNamespace(io, { path, findRoom, handleConnection }, { services, logError }) {
  function failConnection(socket, error) {
    logError(error);
    closeTransport(socket);
  }

  io.of(path)
    .use(async (socket, next) => {
      try {
        socket.data.room = await findRoom(socket.handshake.auth, services);
        next(socket.data.room ? undefined : new Error(`auth matches no room of ${path}`));
      } catch (error) {
        failConnection(socket, error);
      }
    })
    .on('connection', (socket) => {
      socket.join(socket.data.room);
      handleConnection?.(socket, services).catch((error) => failConnection(socket, error));
    });
}

/** If the delivery fails, the room's clients reconnect and so catch up. */
async function deliverNotification(io, { channel, payload }, services) {
  const definition = SOCKET_NAMESPACES.find((candidate) => candidate.channel === channel);
  const sockets = await io.of(definition.path).in(definition.getNotifiedRoom(payload)).fetchSockets();
  if (sockets.length === 0) {
    return;
  }
  try {
    await definition.handleNotification(sockets, payload, services);
  } catch (error) {
    sockets.forEach(closeTransport);
    throw error;
  }
}

/** Serves the namespaces over WebSocket. Call it after `httpServer` has its request listener, which socket.io wraps. */
export function startSocketServer({ httpServer, database, services, logger }) {
  const logError = (error) => logger.error({ error }, 'socket operation failed');

  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
  io.use((socket, next) => next(new Error('The main namespace is not served')));
  SOCKET_NAMESPACES.forEach((definition) => addNamespace(io, definition, { services, logError }));

  const listener = startNotificationListener({
    database,
    logger,
    channels: SOCKET_NAMESPACES.map(({ channel }) => channel),
    onNotification: (notification) => deliverNotification(io, notification, services).catch(logError),
    // Sockets that are already connected may have missed a notification. They catch up when they reconnect.
    onListening: () => SOCKET_NAMESPACES.forEach(({ path }) => io.of(path).sockets.forEach(closeTransport)),
  });

  return {
    /** Also closes `httpServer`. */
    async stop() {
      await Promise.all([io.close(), listener.stop()]);
    },
  };
}
