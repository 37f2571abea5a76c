import { decodeExportCursor, encodeExportCursor } from '../exports/exportCursor.js';
import { parseSince } from '../exports/parseSince.js';
import { readExportPage, startExport } from '../exports/readExportPage.js';
import { EXPORT_TYPES } from '../exports/types/index.js';
import { InvalidRecordsError } from '../records/errors.js';
import { importRecords } from '../records/importRecords.js';
import { createItemSource } from '../records/sources.js';
import { RECORD_TYPES } from '../records/types/index.js';
import { createApiError, createNotFoundError } from '../utils/apiError.js';

export function createRecordService({ database, clock, config }) {
  return {
    /** @param {object} [options] Passed to the record type's hooks. */
    async importItems(recordTypeName, items, options) {
      const recordType = RECORD_TYPES.get(recordTypeName);
      if (!recordType) {
        throw createNotFoundError('recordType', recordTypeName);
      }
      try {
        return await importRecords({ database, clock, config, recordType, source: createItemSource(items), options });
      } catch (error) {
        throw error instanceof InvalidRecordsError ? createApiError(400, 'invalid_records', error.message) : error;
      }
    },

    async exportItems(exportTypeName, { since, cursor }) {
      const exportType = EXPORT_TYPES.get(exportTypeName);
      if (!exportType) {
        throw createNotFoundError('recordType', exportTypeName);
      }
      const position = cursor ? decodeExportCursor(cursor) : await startExport(database, parseSince(since));
      const { rows, nextPosition } = await readExportPage(database, exportType, position);
      return nextPosition
        ? { items: rows, nextCursor: encodeExportCursor(nextPosition), nextSince: null }
        : { items: rows, nextCursor: null, nextSince: position.nextSince };
    },
  };
}
