const ROC_YEAR_OFFSET = 1911;

/** Sample barcodes in the stores' layout: the deadline, the bill's number, and the amount. No store can take them. */
export function createBarcodes(billIndex, amount, dueDate) {
  const [year, month, day] = dueDate.split('-');
  return {
    barcode1: `${(year - ROC_YEAR_OFFSET) % 100}${month}${day}DEV`,
    barcode2: String(123_456_789_012 + billIndex).padStart(16, '0'),
    barcode3: `${month}${day}AB${String(amount).padStart(9, '0')}`,
  };
}
