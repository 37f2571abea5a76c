import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { InvalidRecordsError } from './errors.js';
import { readText } from './readText.js';

const DELIMITERS = [',', ';', '\t'];
const MAX_TITLE_LINE_COUNT = 50;
const LINE_BREAK_PATTERN = /\r\n?|\n/g;
const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

const isBlank = (cell) => cell.trim() === '';
const normalizeColumnName = (name) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_-]/g, '');
const countLineBreaks = (cells) =>
  cells.reduce((total, cell) => total + (cell.match(LINE_BREAK_PATTERN)?.length ?? 0), 0);

function parseFirstRow(text, delimiter) {
  try {
    return parseSync(text, { ...CSV_OPTIONS, delimiter, to: 1 })[0] ?? [];
  } catch {
    // A title need not be valid CSV, and neither is the header under another delimiter.
    return [];
  }
}

/** The header is the first row that names the most fields, under any of the delimiters. */
function findHeader(leadingText, fields) {
  const fieldNames = new Map(Object.keys(fields).map((name) => [normalizeColumnName(name), name]));
  const lineBreaks = leadingText.matchAll(LINE_BREAK_PATTERN).take(MAX_TITLE_LINE_COUNT);
  const lineOffsets = [0, ...lineBreaks.map((match) => match.index + match[0].length)];

  let header = { columns: [] };
  for (const [lineIndex, offset] of lineOffsets.entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = parseFirstRow(leadingText.slice(offset), delimiter);
      const columns = cells
        .map((cell, cellIndex) => ({ fieldName: fieldNames.get(normalizeColumnName(cell)), cellIndex }))
        .filter((column) => column.fieldName);
      if (columns.length > header.columns.length) {
        header = { delimiter, offset, lineNumber: lineIndex + 1, columns, cellCount: cells.length };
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
      let { lineNumber } = header;
      try {
        // pipeline() destroys its last stream with any error, so the loop throws it.
        for await (const cells of pipeline(prependChunk(leadingText.slice(header.offset), chunks), parser, () => {})) {
          if (lineNumber > header.lineNumber && !cells.every(isBlank)) {
            yield convertToRow(cells, lineNumber, header);
          }
          lineNumber += 1 + countLineBreaks(cells);
        }
      } catch (error) {
        if (!(error instanceof CsvError)) {
          throw error;
        }
        yield { position: header.lineNumber + error.lines - 1, error: 'a quote is misplaced, or was never closed' };
      }
    },
  };
}
