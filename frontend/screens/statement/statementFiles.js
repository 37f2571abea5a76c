import { formatCsv, formatIdentifierCell } from '../../utils/csv';
import { getTaipeiDate } from '../../utils/dates';
import { formatMoney } from '../../utils/formatters';
import { getUnpaidRefund, listCharges, sumAmounts, sumRefunds } from '../../utils/payments';
import { describePayer } from '../payment/describeReceipt';
import { renderDocumentHtml } from '../payment/documentHtml';
import { getRefundStatus } from '../shared/bills/describeRefund';
import { describeRange, getChargeTitle } from './describeStatement';

/**
 * @typedef {object} Statement
 * @property {import('../../services/api-types').components['schemas']['Payment'][]} payments Latest first.
 * @property {import('../../utils/statementPeriods').DateRange} range
 * @property {import('../../services/api-types').components['schemas']['Session']} session
 */

const CSV_COLUMN_NAMES = [
  'date',
  'receiptNo',
  'plate',
  'billNo',
  'description',
  'issuedAt',
  'amount',
  'refundDue',
  'refundedAmount',
  'refundedAt',
];
const PDF_COLUMN_FORMATS = {
  date: 'identifier',
  receiptNo: 'text',
  plate: 'identifier',
  billNo: 'text',
  description: 'text',
  amount: 'amount',
  refund: 'text',
};

const listChargesByDate = (payments) => [...payments].reverse().flatMap(listCharges);

export function getStatementFileName({ from, to }, extension) {
  return `Luban-statement-${from ? `${from}_${to}` : getTaipeiDate()}.${extension}`;
}

/** @param {Statement} statement */
export function renderStatementCsv({ payments }, localizer) {
  const rows = listChargesByDate(payments).map((charge) => [
    getTaipeiDate(charge.paidAt),
    ...[charge.receiptNo, charge.plate, charge.key].map(formatIdentifierCell),
    getChargeTitle(charge, localizer),
    charge.issuedAt && getTaipeiDate(charge.issuedAt),
    charge.amount,
    charge.refundDue,
    charge.refundedAmount,
    charge.refundedAt && getTaipeiDate(charge.refundedAt),
  ]);
  return formatCsv([CSV_COLUMN_NAMES.map((name) => localizer.t(`payment.columns.${name}`)), ...rows]);
}

/** @param {Statement} statement */
export function renderStatementHtml({ payments, range, session }, localizer) {
  const { t, locale, formatDate } = localizer;
  const charges = listChargesByDate(payments);
  const refund = sumRefunds(charges);
  const columns = Object.entries(PDF_COLUMN_FORMATS).map(([name, format]) => ({
    label: t(`payment.columns.${name}`),
    format,
  }));
  const rows = charges.map((charge) => [
    formatDate(charge.paidAt),
    charge.receiptNo,
    charge.plate,
    charge.key,
    getChargeTitle(charge, localizer),
    formatMoney(charge.amount),
    getRefundStatus(charge, localizer)?.label,
  ]);

  return renderDocumentHtml({
    locale,
    title: t('payment.statement.documentTitle'),
    fields: [
      { label: t('payment.receipt.payer'), value: describePayer(session) },
      { label: t('payment.statement.period'), value: describeRange(range, localizer) },
      { label: t('payment.statement.totalPaid'), value: formatMoney(sumAmounts(charges)) },
      { label: t('payment.columns.refundedAmount'), value: formatMoney(refund.refundedAmount) },
      { label: t('payment.statement.unpaidRefund'), value: formatMoney(getUnpaidRefund(refund)) },
    ],
    tables: [{ columns, rows }],
  });
}
