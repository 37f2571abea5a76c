import { fork } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { afterAll, beforeEach, onTestFinished } from 'vitest';
import { createDevEnvironment } from '../../dev/devConfig.js';
import { createListeningServer } from '../../src/startServer.js';
import { clock } from './clock.js';
import { config } from './testApp.js';

export const POLL_OPTIONS = { timeout: 15_000 };

export async function findFreePort() {
  const httpServer = await createListeningServer({ host: '127.0.0.1', port: 0 });
  const { port } = httpServer.address();
  await once(httpServer.close(), 'close');
  return port;
}

/** The process uses the test file's database and fake payment gateway, unless `settings` names others. */
async function forkServer(settings) {
  const child = fork(new URL('serverEntry.js', import.meta.url), {
    env: { ...createDevEnvironment(config), DATABASE_TIMEOUT_MS: config.databaseTimeoutMs, ...settings },
    execArgv: [],
    silent: true,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const exit = once(child, 'close');

  async function receiveMessage() {
    const failure = exit.then(() => Promise.reject(new Error(`The server process exited:\n${output}`)));
    const [message] = await Promise.race([once(child, 'message'), failure]);
    return message;
  }

  async function sendCommand(command) {
    child.send({ time: clock.now(), ...command });
    await receiveMessage();
  }

  const url = `http://127.0.0.1:${(await receiveMessage()).port}`;
  return {
    url,
    api: supertest(url),
    /** Returns an agent that sends the session of `client` to this process. */
    createAgent: (client) => supertest.agent(url).auth(client.token, { type: 'bearer' }),
    getOutput: () => output,
    synchronizeClock: () => sendCommand(),
    runJob: (jobName) => sendCommand({ jobName }),
    /** Returns the exit code. */
    async terminate() {
      child.kill('SIGTERM');
      return (await exit)[0];
    },
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}

/** Starts a server process for the current test. */
export async function startServerProcess(settings) {
  const server = await forkServer(settings);
  onTestFinished(server.kill);
  await server.synchronizeClock();
  return server;
}

/** Starts a server process for all the tests of a file. Call it at the top level. */
export async function startSharedServerProcess(settings) {
  const server = await forkServer(settings);
  afterAll(server.kill);
  beforeEach(server.synchronizeClock);
  return server;
}
