import { loadDatabaseConfig, readEnvironment } from '../config/settings.js';
import { migrateDatabase, runWithDatabase } from '../db/database.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const { databaseUrl } = loadDatabaseConfig(readEnvironment());
  await runWithDatabase(databaseUrl, migrateDatabase);
  console.log('The database schema is up to date.');
});
