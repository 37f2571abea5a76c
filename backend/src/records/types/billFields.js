import { parseDate, parseTimestamp } from '../dateFields.js';
import { defineOptional, defineRequired, parseAmount, parseKey } from '../fields.js';

/** The fields that tickets and fuel fees share. */
export const BILL_FIELDS = {
  ownerRef: defineRequired(parseKey),
  amount: defineRequired(parseAmount),
  dueDate: defineRequired(parseDate),
  paidAt: defineOptional(parseTimestamp),
  receiptNo: defineOptional(parseKey),
  voidedAt: defineOptional(parseTimestamp),
};
