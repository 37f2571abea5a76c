// ="000123" and '000123 are how a file tells a spreadsheet to keep the leading zeros.
const TEXT_MARKER_PATTERN = /^="([^"]*)"$|^'([\w+./:-]+)$/;
// What databases, data frames and people write in an empty cell.
const NULL_PATTERN = /^(NULL|null|\(null\)|\\N|NaN|N\/A|n\/a|--?|[－—])$/;

/** Returns the text that `value` stands for, or '' if it stands for none. */
export function getCellText(value) {
  const text = String(value ?? '').trim();
  if (NULL_PATTERN.test(text)) {
    return '';
  }
  const match = TEXT_MARKER_PATTERN.exec(text);
  return match ? (match[1] ?? match[2]) : text;
}
