import { onTestFinished } from 'vitest';
import { runWithDatabase } from '../../src/db/database.js';
import { importRecords } from '../../src/records/importRecords.js';
import { createItemSource } from '../../src/records/sources.js';
import { RECORD_TYPES } from '../../src/records/types/index.js';
import { clock } from './clock.js';
import { config } from './testApp.js';

/** Imports `items` as the command does, up to the commit, which waits for the returned `commitImport`. */
export async function startUncommittedImport(recordTypeName, items) {
  const definition = RECORD_TYPES.get(recordTypeName);
  const writeCompletion = Promise.withResolvers();
  const commitRequest = Promise.withResolvers();

  async function afterWrite(transaction, context) {
    await definition.afterWrite?.(transaction, context);
    writeCompletion.resolve();
    await commitRequest.promise;
  }

  const recordType = { ...definition, afterWrite };
  const completion = runWithDatabase(config.databaseUrl, (database) =>
    importRecords({ database, clock, config, recordType, source: createItemSource(items) }),
  );

  async function commitImport() {
    commitRequest.resolve();
    await completion;
  }

  onTestFinished(commitImport);
  await Promise.race([writeCompletion.promise, completion]);
  return { commitImport };
}
