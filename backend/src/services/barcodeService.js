import { and, sql } from 'drizzle-orm';
import { inArrayPlaceholder } from '../db/placeholders.js';
import { BILL_TYPES } from './bills/billTypes.js';

const NO_BARCODES = { barcode1: null, barcode2: null, barcode3: null };

// The barcodes encode the whole amount and the due date.
const isPayableAtStore = (bill) => bill.status === 'unpaid' && bill.balance === bill.amount;

export function createBarcodeService({ database }) {
  function prepareQuery({ name, table, keyField }) {
    const { barcode1, barcode2, barcode3, barcodeAmount, barcodeDueDate, amount, dueDate } = table;
    const areCurrent = sql`((${barcodeAmount}, ${barcodeDueDate}) = (${amount}, ${dueDate})) is not false`;
    return database
      .select({ key: table[keyField], barcodes: { barcode1, barcode2, barcode3 } })
      .from(table)
      .where(and(inArrayPlaceholder(table[keyField], 'keys'), areCurrent))
      .prepare(`select_${name}_barcodes`);
  }

  const queriesByType = new Map(BILL_TYPES.map((billType) => [billType, prepareQuery(billType)]));

  return {
    /**
     * Returns `bills` with their three barcode fields, which are null unless the person can pay the bill at a store.
     *
     * @param {import('./bills/billTypes.js').BillType} billType
     */
    async addBarcodes(billType, bills, { isForeignOrEntity = false } = {}) {
      const getKey = (bill) => bill[billType.keyField];
      const keys = isForeignOrEntity ? [] : bills.filter(isPayableAtStore).map(getKey);
      const rows = keys.length > 0 ? await queriesByType.get(billType).execute({ keys }) : [];
      const barcodesByKey = new Map(rows.map((row) => [row.key, row.barcodes]));
      return bills.map((bill) => ({ ...bill, ...NO_BARCODES, ...barcodesByKey.get(getKey(bill)) }));
    },
  };
}
