import { parse } from 'csv-parse/sync';
import { createColumnMatcher, findColumnError, hasField, listUnknownNames } from './columnMapping.js';
import { normalizeName } from './columnNames.js';
import { InvalidRecordsError } from './errors.js';

/**
 * @typedef {object} CsvHeader
 * @property {import('./columnMapping.js').Column[]} columns One for each cell.
 * @property {string} delimiter
 * @property {number} offset The index of its first character in the file's text.
 * @property {number} lineNumber
 */

export const LINE_BREAK_PATTERN = /\r\n?|\n/g;
export const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
  // An unclosed quote would otherwise read the rest of the file into one cell.
  max_record_size: 1_000_000,
};

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 50;
const COLUMN_OPTION_HINT = 'Map a column with --column HEADER=field, or ignore it with --column HEADER=';

function parseFirstRow(text, delimiter) {
  try {
    return parse(text, { ...CSV_OPTIONS, delimiter, to: 1 })[0] ?? [];
  } catch {
    // A title need not be valid CSV, and neither is the header under another delimiter.
    return [];
  }
}

/** The header is the first row that names the most fields, under any of the delimiters. */
function findHeader(leadingText, matchColumns) {
  const lineBreaks = leadingText.matchAll(LINE_BREAK_PATTERN).take(MAX_TITLE_LINE_COUNT);
  const lineOffsets = [0, ...lineBreaks.map((match) => match.index + match[0].length)];
  const countMatches = (columns) => columns.filter((column) => column.fieldName).length;

  let header = { columns: [] };
  for (const [lineIndex, offset] of lineOffsets.entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = matchColumns(parseFirstRow(leadingText.slice(offset), delimiter));
      if (countMatches(columns) > countMatches(header.columns)) {
        header = { columns, delimiter, offset, lineNumber: lineIndex + 1 };
      }
    }
  }
  return header;
}

function findMissingColumnError(columns, fields) {
  const missingNames = Object.entries(fields)
    .filter((entry) => entry[1].isRequired && !hasField(columns, entry))
    .map(([fieldName, { aliases }]) => `${fieldName} (${aliases[0]})`);
  if (missingNames.length === 0) {
    return undefined;
  }
  const unknownNames = listUnknownNames(columns);
  const suffix = unknownNames.length > 0 ? `; its unknown columns are ${unknownNames.join(', ')}` : '';
  return `it lacks the required columns ${missingNames.join(', ')}${suffix}`;
}

/**
 * Finds the header in the first chunk of a file, or throws an InvalidRecordsError.
 *
 * @returns {CsvHeader}
 */
export function readHeader(leadingText, fields, columnOverrides) {
  const header = findHeader(leadingText, createColumnMatcher(fields, columnOverrides));
  const reason = findMissingColumnError(header.columns, fields) ?? findColumnError(header.columns, fields);
  if (reason) {
    throw new InvalidRecordsError(`Invalid header: ${reason}\n${COLUMN_OPTION_HINT}`);
  }

  const headerNames = header.columns.map((column) => normalizeName(column.name));
  const [unmatchedName] = columnOverrides.find(([name]) => !headerNames.includes(normalizeName(name))) ?? [];
  if (unmatchedName) {
    throw new InvalidRecordsError(`--column names "${unmatchedName}", which the header does not have`);
  }
  return header;
}
