import { parseDate, parsePastTimestamp } from '../dateFields.js';
import { defineOptional, defineRequired, parseAmount, parseKey } from '../fields.js';
import { BARCODE_FIELDS } from './barcodeFields.js';
import { PAID_AMOUNT_FIELD } from './billLedger.js';
import { OWNER_FIELDS, VOIDED_AT_FIELD } from './sharedFields.js';

/** The fields that tickets and fuel fees share. */
export const BILL_FIELDS = {
  ...OWNER_FIELDS,
  amount: defineRequired(parseAmount, ['金額', '應繳金額', '罰鍰', '罰鍰金額', '罰款', '罰款金額']),
  dueDate: defineRequired(parseDate, [
    '應到案日期',
    '到案日期',
    '到案期限',
    '繳費期限',
    '繳款期限',
    '繳納期限',
    '限繳日期',
  ]),
  paidAt: defineOptional(
    parsePastTimestamp,
    ['繳費日期', '繳款日期', '繳納日期', '付款日期', '繳清日期', 'paymentDate', 'payDate', 'settledAt'],
    { relatedNames: ['已繳', '繳結', '入帳日', '收款日', '銷帳日', '結案', '銷案'] },
  ),
  receiptNo: defineOptional(parseKey, ['收據號碼', '收據編號']),
  paidAmount: PAID_AMOUNT_FIELD,
  voidedAt: VOIDED_AT_FIELD,
  ...BARCODE_FIELDS,
};
