import { coachNamespace } from './coachNamespace.js';
import { memberNamespace } from './memberNamespace.js';

/**
 * Each socket is in one room, which its handshake selects. To reach sockets, call `pg_notify` on the namespace's
 * channel: that works from a request, a job or the import command, and is delivered only if the transaction commits.
 *
 * @typedef {object} SocketNamespace
 * @property {string} path
 * @property {string} channel
 * @property {(auth: object, services: object) => Promise<string | undefined>} findRoom Receives the handshake's
 *   unvalidated `auth`. Without a room the connection is refused.
 * @property {(socket: import('socket.io').Socket, services: object) => Promise<void>} [handleConnection] The socket
 *   has joined `socket.data.room`.
 * @property {(payload: string) => string} getNotifiedRoom
 * @property {(sockets: import('socket.io').Socket[], payload: string, services: object) => Promise<void>} handleNotification
 *   Receives the room's sockets in this process. One import can cause thousands of calls, and a restart thousands of
 *   connections, so every handler reads through a batch loader.
 */

/** @type {SocketNamespace[]} */
export const SOCKET_NAMESPACES = [coachNamespace, memberNamespace];
