import { sql } from 'drizzle-orm';
import { areColumnsDistinct, areColumnsEqual, joinWithCommas, quoteColumn } from '../columnSql.js';
import { FieldError } from '../errors.js';
import { defineOptional, parseKey } from '../fields.js';

// Stores take at most 20 characters in a barcode, and a longer one would be too dense on a phone.
const CODE_39_PATTERN = /^[A-Z\d .$/+%-]{1,20}$/;

function parseBarcode(text) {
  // An asterisk is Code 39's start and stop character, which a value for a barcode font includes.
  const barcode = parseKey(text)
    .toUpperCase()
    .replace(/^\*(.+)\*$/, '$1');
  if (!CODE_39_PATTERN.test(barcode)) {
    throw new FieldError('expected at most 20 characters of Code 39: A-Z, 0-9, space and -.$/+%');
  }
  return barcode;
}

export const BARCODE_FIELDS = {
  barcode1: defineOptional(parseBarcode, ['條碼1', '條碼一', '第一段條碼']),
  barcode2: defineOptional(parseBarcode, ['條碼2', '條碼二', '第二段條碼']),
  barcode3: defineOptional(parseBarcode, ['條碼3', '條碼三', '第三段條碼']),
};

/**
 * Barcodes encode the amount and the due date. When a staged bill changes either, it keeps only the barcodes in its
 * input, and none if those repeat the stored ones.
 *
 * @param {import('./index.js').RecordType} recordType
 */
export async function clearStaleBarcodes(transaction, { table, key }) {
  const names = Object.keys(BARCODE_FIELDS);
  const hasNewBarcodes = areColumnsDistinct(names, 'stored', 'incoming');
  const assignments = names.map(
    (name) => sql`${quoteColumn(name)} = case
      when ${hasNewBarcodes} and ${name} = any(provided_columns) then ${quoteColumn(name, 'incoming')}
    end`,
  );
  await transaction.execute(sql`
    update incoming set ${joinWithCommas(assignments)}
    from ${table} stored
    where not incoming.is_new and ${areColumnsEqual(key, 'stored', 'incoming')}
      and ${areColumnsDistinct(['amount', 'dueDate'], 'stored', 'incoming')}`);
}
