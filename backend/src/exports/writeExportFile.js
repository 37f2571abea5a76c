import { readExportPage, startExport } from './readExportPage.js';
import { writeCsvFile } from './writeCsvFile.js';

/**
 * Streams an export to `filePath` as CSV.
 *
 * @returns {Promise<{ rowCount: number, nextSince: Date }>}
 */
export async function writeExportFile({ database, exportType, since, filePath }) {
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

  await writeCsvFile({ rows: generateRows(), fieldNames: exportType.fieldNames, filePath });
  return { rowCount, nextSince: firstPosition.nextSince };
}
