import { countDaysUntil } from './dates';

/**
 * The server omits the barcodes that a store cannot take, but a cached bill can have become overdue since.
 *
 * @param {import('./bills').Bill} bill
 * @returns {string[]}
 */
export function listBarcodes({ dueDate, barcode1, barcode2, barcode3 }, nowMs = Date.now()) {
  return countDaysUntil(dueDate, nowMs) < 0 ? [] : [barcode1, barcode2, barcode3].filter(Boolean);
}
