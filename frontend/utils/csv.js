import { unparse } from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';
// Excel reads 0012345678 and 12E345 as numbers, and 2001-12 and MAR-2001 as dates.
const CONVERTED_TEXT_PATTERN = /^(?!-)([\d./-]|e|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)+$/i;
// A cell that a spreadsheet would run, except one from `formatIdentifierCell`.
const FORMULA_PATTERN = /^(?!="[\w./-]+"$)[=+\-@＝＋－＠\t\r]/;

/** Keeps a receipt number, a plate or a ticket number as it is written when Excel opens the file. */
export function formatIdentifierCell(identifier) {
  return CONVERTED_TEXT_PATTERN.test(identifier ?? '') ? `="${identifier}"` : identifier;
}

/** Excel reads UTF-8 only after a byte order mark. */
export function formatCsv(rows) {
  return `${BYTE_ORDER_MARK}${unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
