import { recordBillChanges } from '../../services/bills/recordBillChanges.js';
import { createWithdrawnBillMessages } from '../../services/messages/withdrawnBillMessages.js';
import { defineOptional, parseAmount } from '../fields.js';

// A spreadsheet has 0 for a bill on which nothing was received.
const ZERO_PATTERN = /^(NT\$|\$)?\s*0(\.00?)?\s*元?$/i;

const parsePaidAmount = (text) => (ZERO_PATTERN.test(text.normalize('NFKC')) ? 0 : parseAmount(text));

// The related names usually mean all that was received. Read as paidAmount, a payment in Luban would count twice.
export const PAID_AMOUNT_FIELD = defineOptional(parsePaidAmount, ['代收金額', '其他管道繳納金額'], {
  relatedNames: ['已繳金額', '實繳金額'],
});

/**
 * Part of the `beforeWrite` hook of a bill import.
 *
 * @param {import('../../services/bills/billTypes.js').BillType} billType
 */
export async function updateLedger(transaction, billType, context) {
  await recordBillChanges(transaction, billType);
  await createWithdrawnBillMessages(transaction, billType, context);
}
