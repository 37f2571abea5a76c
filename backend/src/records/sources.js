import { pipeline } from 'node:stream';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { createColumnMatcher, createValueReader, findColumnError, listUnknownNames } from './columnMapping.js';
import { InvalidRecordsError, quoteValue } from './errors.js';
import { readText } from './readText.js';

/**
 * @typedef {object} SourceRow
 * @property {number} position The line number or array index.
 * @property {Record<string, unknown>} [values] The unparsed values by field name.
 * @property {string} [error] Why the row has no `values`.
 *
 * @typedef {object} RecordSource
 * @property {string} positionLabel
 * @property {(fieldName: string) => string} describeField For an error message.
 * @property {(fields: object, onWarning: (message: string) => void) => Iterable<SourceRow> | AsyncIterable<SourceRow>}
 *   readRows `onWarning` is told what is not read. Without `fields`, a JSON item's values keep their own names.
 */

const JSON_LABELS = { positionLabel: 'index', describeField: (fieldName) => `field ${fieldName}` };

/** Returns a function from an item to `{ values }` or `{ error }`. Each distinct list of properties is matched once. */
function createItemReader(fields, onWarning, columnOverrides) {
  const matchColumns = createColumnMatcher(fields, columnOverrides);
  const readersByNames = new Map();
  const reportedNames = new Set();

  function createReader(names) {
    const columns = matchColumns(names);
    const error = findColumnError(columns, fields);
    if (error) {
      return () => ({ error });
    }
    for (const name of new Set(listUnknownNames(columns)).difference(reportedNames)) {
      reportedNames.add(name);
      onWarning(`Ignored the property ${quoteValue(name)}`);
    }
    const readValues = createValueReader(columns);
    return (item) => ({ values: readValues(Object.values(item)) });
  }

  return (item) => {
    const names = Object.keys(item);
    const cacheKey = JSON.stringify(names);
    if (!readersByNames.has(cacheKey)) {
      readersByNames.set(cacheKey, createReader(names));
    }
    return readersByNames.get(cacheKey)(item);
  };
}

function createRowConverter(fields, onWarning, columnOverrides) {
  const readItem = fields ? createItemReader(fields, onWarning, columnOverrides) : (item) => ({ values: item });
  return (item, position) => {
    const isObject = typeof item === 'object' && item !== null && !Array.isArray(item);
    return isObject ? { position, ...readItem(item) } : { position, error: 'expected an object' };
  };
}

/** @returns {RecordSource} */
export function createItemSource(items) {
  return { ...JSON_LABELS, readRows: (fields, onWarning) => items.map(createRowConverter(fields, onWarning)) };
}

/** @returns {RecordSource} The items of a file that holds one JSON array. */
export function createJsonSource(filePath, encoding, columnOverrides) {
  return {
    ...JSON_LABELS,
    async *readRows(fields, onWarning) {
      const convertToRow = createRowConverter(fields, onWarning, columnOverrides);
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
