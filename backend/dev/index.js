import { runCommand } from '../src/commands/runCommand.js';
import { stopOnSignals } from '../src/startServer.js';
import { devEnvironment } from './devConfig.js';
import { prepareDatabase } from './devDatabase.js';
import { seedDatabase } from './seed/index.js';
import { startFeedSimulator } from './simulator/feedSimulator.js';
import { startDevServer } from './startDevServer.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

function formatLogin({ nationalId, birthDate, username = '-', description }) {
  const guestCredentials = birthDate ? `${nationalId} ${birthDate}` : '-';
  return `  ${guestCredentials.padEnd(23)}${username.padEnd(10)}${description}`;
}

await runCommand(async () => {
  const databaseUrl = devEnvironment.DATABASE_URL;
  await prepareDatabase(databaseUrl);
  await seedDatabase(databaseUrl);
  // With no host the server listens on all interfaces, so that a phone on the same network reaches it.
  const server = await startDevServer({ databaseUrl, port: Number(devEnvironment.PORT) });
  const stopFeedSimulator = startFeedSimulator(server.config);
  stopOnSignals(stopFeedSimulator);
  stopOnSignals(server.stop);

  console.log(`Luban API: http://localhost:${server.config.port}`);
  console.log(`Test logins (ID number and birth date, or username with the password ${TEST_PASSWORD}):`);
  console.log(Object.values(TEST_LOGINS).map(formatLogin).join('\n'));
});
