import { inArray } from 'drizzle-orm';

const NO_BARCODES = { barcode1: null, barcode2: null, barcode3: null };

// The barcodes encode the whole amount and the due date.
const isPayableAtStore = (bill) => bill.status === 'unpaid' && bill.balance === bill.amount;

export function createBarcodeService({ database }) {
  async function selectBarcodesByKey({ table, keyField }, keys) {
    if (keys.length === 0) {
      return new Map();
    }
    const { barcode1, barcode2, barcode3 } = table;
    const rows = await database
      .select({ key: table[keyField], barcodes: { barcode1, barcode2, barcode3 } })
      .from(table)
      .where(inArray(table[keyField], keys));
    return new Map(rows.map((row) => [row.key, row.barcodes]));
  }

  return {
    /**
     * Returns `bills` with their three barcode fields, which are null unless the person can pay the bill at a store.
     *
     * @param {import('./bills/billTypes.js').BillType} billType
     */
    async addBarcodes(billType, bills, { isForeignOrEntity = false } = {}) {
      const getKey = (bill) => bill[billType.keyField];
      const payableBills = isForeignOrEntity ? [] : bills.filter(isPayableAtStore);
      const barcodesByKey = await selectBarcodesByKey(billType, payableBills.map(getKey));
      return bills.map((bill) => ({ ...bill, ...NO_BARCODES, ...barcodesByKey.get(getKey(bill)) }));
    },
  };
}
