import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { formatTaipeiTimestamp } from '../utils/time.js';
import { readExportPage, startExport } from './readExportPage.js';
import { getTemporaryPath, removeStaleTemporaryFiles } from './temporaryFiles.js';

const OWNER_ONLY_MODE = 0o600;

// Excel reads UTF-8 only after a byte order mark, and reads a timestamp only if it has no zone.
const CSV_OPTIONS = {
  bom: true,
  header: true,
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: { date: formatTaipeiTimestamp },
};

/**
 * Streams an export to `filePath` as CSV. The file appears only once it is complete.
 *
 * @returns {Promise<{ rowCount: number, nextSince: Date }>}
 */
export async function writeExportFile({ database, exportType, since, filePath }) {
  await removeStaleTemporaryFiles(filePath);
  const firstPosition = await startExport(database, since);
  let rowCount = 0;

  async function* generateRows() {
    let position = firstPosition;
    while (position) {
      const { rows, nextPosition } = await readExportPage(database, exportType, position);
      yield* rows;
      rowCount += rows.length;
      position = nextPosition;
    }
  }

  const temporaryPath = getTemporaryPath(filePath);
  try {
    await pipeline(
      generateRows,
      stringify({ ...CSV_OPTIONS, columns: exportType.fieldNames }),
      createWriteStream(temporaryPath, { mode: OWNER_ONLY_MODE, flush: true }),
    );
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  return { rowCount, nextSince: firstPosition.nextSince };
}
