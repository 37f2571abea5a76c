import { readFeedPage } from '../exports/readFeedPage.js';
import { EXPORT_TYPES } from '../exports/types/index.js';
import { InvalidRecordsError } from '../records/errors.js';
import { importRecords } from '../records/importRecords.js';
import { createItemSource } from '../records/sources.js';
import { RECORD_TYPES } from '../records/types/index.js';
import { createApiError, createNotFoundError } from '../utils/apiError.js';

function getRequestedType(typesByName, request) {
  const { recordType: typeName } = request.params;
  if (!typesByName.has(typeName)) {
    throw createNotFoundError('recordType', typeName);
  }
  return typesByName.get(typeName);
}

export function createAuthorityController({ database, clock, config }) {
  return {
    async exportRecords(request, response) {
      const exportType = getRequestedType(EXPORT_TYPES, request);
      response.json(await readFeedPage(database, exportType, request.query));
    },

    async putRecords(request, response) {
      const recordType = getRequestedType(RECORD_TYPES, request);
      const source = createItemSource(request.body.items);
      // A set, because a transaction that is retried reads the items again.
      const warnings = new Set();
      const onWarning = (message) => warnings.add(message);
      try {
        const { rowCount } = await importRecords({ database, clock, config, recordType, source, onWarning });
        response.json({ rowCount, warnings: warnings.size > 0 ? [...warnings] : undefined });
      } catch (error) {
        throw error instanceof InvalidRecordsError ? createApiError(400, 'invalid_records', error.message) : error;
      }
    },
  };
}
