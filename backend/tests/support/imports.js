import { onTestFinished } from 'vitest';
import { importRecords } from '../../src/records/importRecords.js';
import { createItemSource } from '../../src/records/sources.js';
import { RECORD_TYPES } from '../../src/records/types/index.js';
import { clock } from './clock.js';
import { config, database } from './testApp.js';

/** Runs an import of `items` up to its commit, which waits for the returned `commitImport`. */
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
  const completion = importRecords({ database, clock, config, recordType, source: createItemSource(items) });

  async function commitImport() {
    commitRequest.resolve();
    await completion;
  }

  onTestFinished(commitImport);
  await Promise.race([writeCompletion.promise, completion]);
  return { commitImport };
}
