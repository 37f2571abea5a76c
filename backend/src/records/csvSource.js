import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { InvalidRecordsError } from './errors.js';
import { readText } from './readText.js';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_NUMBER = 50;
const CSV_OPTIONS = { record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, relax_quotes: true };

const isBlank = (cell) => cell.trim() === '';
const normalizeColumnName = (name) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_-]/g, '');
const countLineBreaks = (cells) => cells.reduce((total, cell) => total + (cell.match(/\r\n?|\n/g)?.length ?? 0), 0);

/** The header is the first row that names the most fields, under any of the delimiters. */
function findHeader(leadingText, fields) {
  const fieldNames = new Map(Object.keys(fields).map((name) => [normalizeColumnName(name), name]));
  let header = { columns: [] };
  for (const delimiter of DELIMITERS) {
    const options = { ...CSV_OPTIONS, delimiter, to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true };
    for (const [rowIndex, cells] of parseSync(leadingText, options).entries()) {
      const columns = cells
        .map((cell, cellIndex) => ({ fieldName: fieldNames.get(normalizeColumnName(cell)), cellIndex }))
        .filter((column) => column.fieldName);
      if (columns.length > header.columns.length) {
        header = { delimiter, rowIndex, columns, cellCount: cells.length };
      }
    }
  }
  return header;
}

function validateHeader(header, fields) {
  const names = header.columns.map((column) => column.fieldName);
  const missingNames = Object.keys(fields).filter((name) => fields[name].isRequired && !names.includes(name));
  if (missingNames.length > 0) {
    throw new InvalidRecordsError(`The header lacks the required columns: ${missingNames.join(', ')}`);
  }
  const repeatedName = names.find((name, index) => names.indexOf(name) !== index);
  if (repeatedName) {
    throw new InvalidRecordsError(`The header has the column ${repeatedName} more than once`);
  }
}

function convertToRow(cells, position, { columns, cellCount }) {
  if (cells.length < cellCount || !cells.slice(cellCount).every(isBlank)) {
    return { position, error: `the row has ${cells.length} cells; expected ${cellCount}, as in the header` };
  }
  const values = {};
  for (const { fieldName, cellIndex } of columns) {
    values[fieldName] = cells[cellIndex];
  }
  return { position, values };
}

async function* prependChunk(firstChunk, chunks) {
  yield firstChunk;
  yield* chunks;
}

/** @returns {import('./sources.js').RecordSource} */
export function createCsvSource(filePath, encoding) {
  return {
    positionLabel: 'line',
    fieldLabel: 'column',
    async *readRows(fields) {
      const chunks = readText(filePath, encoding);
      const { value: leadingText } = await chunks.next();
      const header = findHeader(leadingText, fields);
      validateHeader(header, fields);

      const parser = parse({ ...CSV_OPTIONS, delimiter: header.delimiter });
      let rowIndex = 0;
      let lineNumber = 1;
      // pipeline() destroys its last stream with any error, so the loop throws it.
      for await (const cells of pipeline(prependChunk(leadingText, chunks), parser, () => {})) {
        if (rowIndex > header.rowIndex && !cells.every(isBlank)) {
          yield convertToRow(cells, lineNumber, header);
        }
        rowIndex += 1;
        lineNumber += 1 + countLineBreaks(cells);
      }
    },
  };
}
