import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { afterAll, beforeEach } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a loopback proxy in front of `targetUrl`, for all the tests of a file. Each test starts without a fault. */
export async function startTcpProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port) || DEFAULT_POSTGRES_PORT, noDelay: true };
  const connections = new Set();
  let connectionFault;
  let interceptor;

  function handleChunk(connection) {
    if (!interceptor || !connection.chunk.includes(interceptor.text)) {
      connection.targetSocket.write(connection.chunk);
      return;
    }
    const { handler } = interceptor;
    interceptor = undefined;
    handler(connection);
  }

  function handleConnection(clientSocket) {
    const targetSocket = connect(target).on('error', () => clientSocket.destroy());
    targetSocket.pipe(clientSocket);
    connections.add({ clientSocket, targetSocket });
    clientSocket
      .on('data', (chunk) => handleChunk({ chunk, clientSocket, targetSocket }))
      .on('error', () => {})
      .on('close', () => targetSocket.end().resume());
    connectionFault?.({ clientSocket, targetSocket });
  }

  function startFault(fault) {
    connectionFault = fault;
    connections.forEach((connection) => fault(connection));
  }

  const startOutage = () => startFault(dropRequest);

  function clearFaults() {
    connectionFault = undefined;
    interceptor = undefined;
  }

  const server = createServer({ noDelay: true }, handleConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url.host = `127.0.0.1:${server.address().port}`;
  beforeEach(clearFaults);
  afterAll(() => {
    startOutage();
    server.close();
  });

  return {
    url: url.href,
    /** Drops every connection, and each new one until `clearFaults`. */
    startOutage,
    /** Forwards nothing more on any connection, or on a new one until `clearFaults`, and closes none. */
    startSilence: () => startFault(silenceConnection),
    clearFaults,
    /** Calls `handler({ chunk, clientSocket, targetSocket })` instead of forwarding the next chunk that has `text`. */
    interceptOnce(text, handler) {
      interceptor = { text, handler };
    },
  };
}

export const dropRequest = ({ clientSocket }) => clientSocket.destroy();

export function silenceConnection({ clientSocket, targetSocket }) {
  targetSocket.unpipe(clientSocket);
  clientSocket.pause();
}

export function dropResponse({ chunk, clientSocket, targetSocket }) {
  targetSocket.unpipe(clientSocket);
  targetSocket.once('data', () => clientSocket.destroy()).resume();
  targetSocket.write(chunk);
}
