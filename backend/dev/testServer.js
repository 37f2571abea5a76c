// The server of the app's tests and the browser tests, on a database of its own. Start it with child_process.fork:
// it sends `{ apiUrl, authorityApiKey }` when it is ready, and drops the database on disconnect or SIGTERM.
import { parseArgs } from 'node:util';
import { runCommand } from '../src/commands/runCommand.js';
import { stopOnSignals } from '../src/startServer.js';
import { dropDatabase, generateTestDatabaseUrl, prepareDatabase } from './devDatabase.js';
import { seedDatabase } from './seed/index.js';
import { startDevServer } from './startDevServer.js';

const { values: options } = parseArgs({ options: { seed: { type: 'boolean' } } });

const stopRequest = Promise.withResolvers();
stopOnSignals(stopRequest.resolve);
process.once('disconnect', stopRequest.resolve);

async function serveUntilStopped(databaseUrl) {
  if (options.seed) {
    await seedDatabase(databaseUrl);
  }
  const { config, stop } = await startDevServer({ databaseUrl, host: '127.0.0.1', port: 0 });
  if (process.connected) {
    process.send({ apiUrl: config.publicUrl, authorityApiKey: config.authorityApiKey });
    await stopRequest.promise;
  }
  await stop();
}

await runCommand(async () => {
  const databaseUrl = generateTestDatabaseUrl();
  await prepareDatabase(databaseUrl);
  await serveUntilStopped(databaseUrl).finally(() => dropDatabase(databaseUrl));
});
// After SIGTERM, the open IPC channel would keep the process alive.
process.exit();
