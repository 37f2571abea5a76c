import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { formatTaipeiTimestamp } from '../utils/time.js';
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

/** Streams the iterable `rows` to `filePath`. The file appears only once it is complete. */
export async function writeCsvFile({ rows, fieldNames, filePath }) {
  await removeStaleTemporaryFiles(filePath);
  const temporaryPath = getTemporaryPath(filePath);
  try {
    await pipeline(
      rows,
      stringify({ ...CSV_OPTIONS, columns: fieldNames }),
      createWriteStream(temporaryPath, { mode: OWNER_ONLY_MODE, flush: true }),
    );
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
