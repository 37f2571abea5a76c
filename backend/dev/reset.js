import { runCommand } from '../src/commands/runCommand.js';
import { devEnvironment } from './devConfig.js';
import { dropDatabase, prepareDatabase } from './devDatabase.js';
import { seedDatabase } from './seed/index.js';

await runCommand(async () => {
  const databaseUrl = devEnvironment.DATABASE_URL;
  await dropDatabase(databaseUrl);
  await prepareDatabase(databaseUrl);
  await seedDatabase(databaseUrl);
  console.log('The development database was reset to the seed records.');
});
