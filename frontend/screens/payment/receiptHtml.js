import escapeHtml from 'escape-html';
import { palettes } from '../../theme/palettes';
import { formatMoney, joinDetails } from '../../utils/formatters';
import { describeAdjustment, describePaymentItem, getReceiptNo } from './describeReceipt';

const { primary, muted, border, accent } = palettes.light;

const STYLE = `
  @page { margin: 48px; }
  body { margin: 24px; color: ${primary}; font: 14px/1.5 -apple-system, system-ui, sans-serif; }
  h1 { margin: 0; padding-bottom: 12px; border-bottom: 4px solid ${accent}; font-size: 24px; }
  table { width: 100%; margin-top: 24px; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 10px 0; border-bottom: 1px solid ${border}; vertical-align: top; }
  th { color: ${muted}; font-weight: 400; text-align: left; }
  td { padding-left: 24px; font-weight: 700; text-align: right; white-space: nowrap; }
  .total th, .total td { border: 0; color: ${primary}; font-size: 20px; font-weight: 800; }
`;

const renderRow = (label, value) => `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`;

/**
 * The printable receipt of a succeeded payment.
 *
 * @param {import('../../services/api-types').components['schemas']['Payment']} payment
 * @param {import('../../locales/useLocale').Localizer} localizer
 */
export function renderReceiptHtml(payment, localizer) {
  const { t, locale, formatDateTime } = localizer;
  const itemRows = payment.items.map((item) => {
    const { label, amount } = describePaymentItem(item, localizer);
    return renderRow(joinDetails(label, item.plate, describeAdjustment(item, localizer)), amount);
  });

  return `<!doctype html>
<html lang="${locale === 'zh' ? 'zh-Hant-TW' : 'en'}">
  <head><meta charset="utf-8"><style>${STYLE}</style></head>
  <body>
    <h1>${escapeHtml(t('payment.receipt.documentTitle'))}</h1>
    <table>
      ${renderRow(t('payment.receipt.receiptNo'), getReceiptNo(payment))}
      ${renderRow(t('payment.receipt.paidAt'), formatDateTime(payment.paidAt))}
    </table>
    <table>
      <tbody>${itemRows.join('')}</tbody>
      <tbody class="total">${renderRow(t('payment.receipt.total'), formatMoney(payment.amount))}</tbody>
    </table>
  </body>
</html>`;
}
