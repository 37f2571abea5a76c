// ="000123" and '000123 are how a file tells a spreadsheet to keep the leading zeros.
const TEXT_MARKER_PATTERN = /^="([^"]*)"$|^'([\w+./:-]+)$/;
// What databases, data frames and people write in an empty cell.
const NULL_WORDS = new Set(['NULL', 'null', '(null)', '\\N', 'NaN', 'N/A', 'n/a', '-', '--', '－', '—']);

/** Returns the text that `value` stands for, or '' if it stands for none. */
export function getCellText(value) {
  const text = String(value ?? '').trim();
  return NULL_WORDS.has(text) ? '' : text.replace(TEXT_MARKER_PATTERN, '$1$2');
}
