import { sql } from 'drizzle-orm';
import { runTransaction } from '../db/database.js';
import { acquireTransactionLock, getImportLockName } from '../db/locks.js';
import { recordImports } from '../db/schema/index.js';
import { createRowErrorReport } from './errors.js';
import { parseRows } from './parseRows.js';
import { previewChanges } from './previewChanges.js';
import {
  copyToStagingTable,
  createStagingTable,
  deleteRepeatedRows,
  insertNewRows,
  lockChangedRows,
  mergeStoredValues,
  updateChangedRows,
} from './staging.js';
import { checkStagedRows, createKeyConflictErrors } from './stagingChecks.js';
import { resolveReferences } from './stagingReferences.js';

async function storeImportResult(transaction, { recordType, importedAt, changedRowCount }) {
  await transaction
    .insert(recordImports)
    .values({ recordType: recordType.name, importedAt, changedRowCount })
    .onConflictDoUpdate({
      target: recordImports.recordType,
      set: { importedAt, changedRowCount: sql`${recordImports.changedRowCount} + ${changedRowCount}` },
    });
}

/**
 * Inserts or updates all the rows of `source` in one transaction, or throws an InvalidRecordsError and writes nothing.
 *
 * @param {object} parameters
 * @param {import('./types/index.js').RecordType} parameters.recordType
 * @param {import('./sources.js').RecordSource} parameters.source
 * @param {object} [parameters.options] Passed to the record type's hooks.
 * @param {boolean} [parameters.isDryRun] Writes nothing, and adds the result of `previewChanges`.
 * @param {(rowCount: number) => void} [parameters.onProgress]
 * @param {(message: string) => void} [parameters.onWarning] Called for each ignored column and skipped row.
 * @returns {Promise<{ rowCount: number, insertedCount: number, updatedCount: number }>}
 */
export function importRecords({
  database,
  clock,
  config,
  recordType,
  source,
  options = {},
  isDryRun,
  onProgress,
  onWarning,
}) {
  const context = { clock, config, options };

  async function importRows(transaction, client) {
    const rowErrors = [];
    const rows = parseRows({ recordType, source, context, rowErrors, onWarning });
    await createStagingTable(transaction, recordType);
    const rowCount = await copyToStagingTable({ client, recordType, rows, onProgress });

    // The steps below compare with the stored rows, which a concurrent import must not change.
    await acquireTransactionLock(transaction, getImportLockName(recordType.name));
    rowErrors.push(...(await resolveReferences(transaction, recordType)));
    await mergeStoredValues(transaction, recordType);
    const conflictingRows = await deleteRepeatedRows(transaction, recordType);
    rowErrors.push(...createKeyConflictErrors(conflictingRows, recordType, source));
    if (recordType.shouldLockChangedRows) {
      await lockChangedRows(transaction, recordType);
    }
    rowErrors.push(...(await checkStagedRows(transaction, recordType, source)));
    if (rowErrors.length > 0) {
      throw createRowErrorReport(rowErrors, source);
    }
    if (isDryRun) {
      return { rowCount, ...(await previewChanges(transaction, recordType)) };
    }

    await recordType.beforeWrite?.(transaction, context);
    const updatedCount = await updateChangedRows(transaction, recordType);
    const insertedCount = await insertNewRows(transaction, recordType);
    await recordType.afterWrite?.(transaction, context);
    const changedRowCount = insertedCount + updatedCount;
    await storeImportResult(transaction, { recordType, importedAt: clock.now(), changedRowCount });
    return { rowCount, insertedCount, updatedCount };
  }

  return runTransaction(database, importRows, { workload: 'import' });
}
