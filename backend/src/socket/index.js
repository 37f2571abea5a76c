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
 * @property {(namespace: import('socket.io').Namespace, payload: string, services: object) => Promise<void>} handleNotification
 *   Runs in every server process, so it must emit through `namespace.local`.
 */

/** @type {SocketNamespace[]} */
export const SOCKET_NAMESPACES = [coachNamespace, memberNamespace];
