import { sql } from 'drizzle-orm';
import { areColumnsDistinct, areColumnsEqual, joinWithCommas, listColumns, quoteColumn } from '../columnSql.js';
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
 * input. If those repeat the stored ones, the bill records the values that they encode, so that they stay hidden however
 * often they are imported.
 *
 * @param {import('./index.js').RecordType} recordType
 */
export async function invalidateStaleBarcodes(transaction, { table, key }) {
  const names = Object.keys(BARCODE_FIELDS);
  const isStored = sql`not incoming.is_new and ${areColumnsEqual(key, 'stored', 'incoming')}`;
  const hasNewValues = areColumnsDistinct(['amount', 'dueDate'], 'stored', 'incoming');
  const hasNewBarcodes = areColumnsDistinct(names, 'stored', 'incoming');
  const assignments = names.map(
    (name) => sql`${quoteColumn(name)} = case
      when ${name} = any(provided_columns) then ${quoteColumn(name, 'incoming')}
    end`,
  );
  await transaction.execute(sql`
    update incoming set ${joinWithCommas(assignments)} from ${table} stored where ${isStored} and ${hasNewValues}`);
  await transaction.execute(sql`
    update ${table} stored set
      barcode_amount = case when not (${hasNewBarcodes}) then coalesce(barcode_amount, stored.amount) end,
      barcode_due_date = case when not (${hasNewBarcodes}) then coalesce(barcode_due_date, stored.due_date) end
    from incoming
    where ${isStored} and num_nonnulls(${listColumns(names, 'stored')}) > 0 and (${hasNewValues} or ${hasNewBarcodes})`);
}
