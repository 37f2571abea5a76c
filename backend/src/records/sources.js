import { pipeline } from 'node:stream';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { InvalidRecordsError } from './errors.js';
import { readText } from './readText.js';

/**
 * @typedef {object} SourceRow
 * @property {number} position The line number or array index.
 * @property {Record<string, unknown>} [values] The unparsed values by field name.
 * @property {string} [error] Why the row has no `values`.
 *
 * @typedef {object} RecordSource
 * @property {string} positionLabel
 * @property {string} fieldLabel
 * @property {(fields: object) => Iterable<SourceRow> | AsyncIterable<SourceRow>} readRows
 */

const JSON_LABELS = { positionLabel: 'index', fieldLabel: 'field' };

function convertToRow(item, position) {
  const isObject = typeof item === 'object' && item !== null && !Array.isArray(item);
  return isObject ? { position, values: item } : { position, error: 'expected an object' };
}

/** @returns {RecordSource} */
export function createItemSource(items) {
  return { ...JSON_LABELS, readRows: () => items.map(convertToRow) };
}

/** @returns {RecordSource} The items of a file that holds one JSON array. */
export function createJsonSource(filePath, encoding) {
  return {
    ...JSON_LABELS,
    async *readRows() {
      // pipeline() destroys its last stream with any error, so the loop throws it.
      const entries = pipeline(readText(filePath, encoding), streamArray.withParserAsStream(), () => {});
      try {
        for await (const { key, value } of entries) {
          yield convertToRow(value, key);
        }
      } catch (error) {
        throw new InvalidRecordsError(`Cannot read the file as a JSON array: ${error.message}`);
      }
    },
  };
}
