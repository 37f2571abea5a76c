import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { createValueReader, listUnknownNames } from './columnMapping.js';
import { normalizeName } from './columnNames.js';
import { CSV_OPTIONS, LINE_BREAK_PATTERN, readHeader } from './csvHeader.js';
import { quoteValue } from './errors.js';
import { readText } from './readText.js';

const QUOTE_ERROR = 'a quote in this row is misplaced, or was never closed';

const TOTAL_PATTERN = /^([合總小]\s*計|total)[:：]?$/i;
// The first text of a row that is not a record.
const NOTE_PATTERNS = [
  /^([合總小共]\s*計|總?筆數|共\s*\d)/,
  /^((grand |sub)?totals?|sum|notes?|source|generated|exported|printed|end of)(\s|$)/i,
  /^[(-]*\s*(\d+ (rows?|records?)\b|以下空白)/i,
  /^(資料|備註|附註|說明|製表|列印|本表|本資料|※|[#*]+\s)/,
  /^\p{L}[\p{L} ]*\d?[:：]/u,
];

const isBlank = (cell) => cell.trim() === '';
const countLineBreaks = (cell) => cell.match(LINE_BREAK_PATTERN)?.length ?? 0;

/** A total or a note leaves most cells empty. So does a record that was cut off, but it has no such label. */
function isNoteRow(texts, { columns }) {
  const isSparse = texts.length <= Math.max(columns.length / 2, 2);
  return (
    isSparse &&
    (NOTE_PATTERNS.some((pattern) => pattern.test(texts[0])) || texts.some((text) => TOTAL_PATTERN.test(text)))
  );
}

/** Concatenated files and paged reports repeat the header. */
function isHeaderRow(cells, { columns }) {
  return columns.every(({ name, index }) => cells[index] === name);
}

/** Two stray quotes make valid CSV of the rows between them. Its first and last lines are as wide as the header. */
function isMergedRow(cells, { columns, delimiter }) {
  const [firstLine, ...otherLines] = cells
    .map((cell) => (countLineBreaks(cell) > 0 ? cell : ''))
    .join(delimiter)
    .split(LINE_BREAK_PATTERN);
  const isFullRow = (line) => line.split(delimiter).length === columns.length;
  return isFullRow(firstLine) && isFullRow(otherLines.at(-1));
}

function findRowError(cells, lineCount, header) {
  const cellCount = header.columns.length;
  if (lineCount > 1 && isMergedRow(cells, header)) {
    return QUOTE_ERROR;
  }
  if (cells.length < cellCount || !cells.slice(cellCount).every(isBlank)) {
    return `the row has ${cells.length} cells; expected ${cellCount}, as in the header`;
  }
  return undefined;
}

async function* prependChunk(firstChunk, chunks) {
  yield firstChunk;
  yield* chunks;
}

/** Returns a stream of each row's cells, with a CsvError in place of a malformed row. */
function parseCsv(chunks, delimiter) {
  // An error that ended the stream would discard the buffered rows, which the line count needs.
  const parser = parse({ ...CSV_OPTIONS, delimiter, skip_records_with_error: true });
  parser.on('skip', (error) => parser.push(error));
  // pipeline() destroys its last stream with an error of `chunks`, so the reader throws it.
  return pipeline(chunks, parser, () => {});
}

/** @returns {import('./sources.js').RecordSource} */
export function createCsvSource(filePath, encoding, columnOverrides = []) {
  let header;

  return {
    positionLabel: 'line',

    describeField(fieldName) {
      const headerNames = header.columns
        .filter((column) => column.fieldName === fieldName && normalizeName(column.name) !== normalizeName(fieldName))
        .map((column) => column.name);
      return headerNames.length > 0 ? `column ${fieldName} (${headerNames.join(', ')})` : `column ${fieldName}`;
    },

    async *readRows(fields, onWarning) {
      const chunks = readText(filePath, encoding);
      const { value: leadingText } = await chunks.next();
      header = readHeader(leadingText, fields, columnOverrides);
      listUnknownNames(header.columns).forEach((name) => onWarning(`Ignored the column ${quoteValue(name)}`));
      const readValues = createValueReader(header.columns);

      let position = header.lineNumber;
      for await (const cells of parseCsv(prependChunk(leadingText.slice(header.offset), chunks), header.delimiter)) {
        if (cells instanceof CsvError) {
          yield { position, error: QUOTE_ERROR };
          return;
        }
        const texts = cells.filter((cell) => !isBlank(cell));
        const lineCount = cells.reduce((total, cell) => total + countLineBreaks(cell), 1);
        if (texts.length > 0 && isNoteRow(texts, header)) {
          onWarning(`Skipped line ${position}, a total or a note: ${quoteValue(texts[0])}`);
        } else if (texts.length > 0 && !isHeaderRow(cells, header)) {
          const error = findRowError(cells, lineCount, header);
          yield error ? { position, error } : { position, values: readValues(cells) };
        }
        position += lineCount;
      }
    },
  };
}
