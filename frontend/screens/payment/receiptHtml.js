import { formatMoney, joinDetails } from '../../utils/formatters';
import { groupItemsByPlate } from '../../utils/payments';
import { getBillTitle } from '../shared/bills/describeBill';
import { getPaidItemStatus, listReceiptFields } from './describeReceipt';
import { renderDocumentHtml } from './documentHtml';

/**
 * The printable receipt of a succeeded payment.
 *
 * @param {import('../../services/api-types').components['schemas']['Payment']} payment
 * @param {import('../../locales/useLocale').Localizer} localizer
 */
export function renderReceiptHtml(payment, session, localizer) {
  const { t, locale, formatDate } = localizer;
  const columns = [
    { label: t('payment.columns.billNo'), format: 'identifier' },
    { label: t('payment.columns.description'), format: 'text' },
    { label: t('payment.columns.issuedAt'), format: 'identifier' },
    { label: t('payment.columns.amount'), format: 'amount' },
  ];
  const buildRow = (item) => [
    item.key,
    joinDetails(getBillTitle(item, localizer), getPaidItemStatus(item, localizer)?.label),
    item.issuedAt && formatDate(item.issuedAt),
    formatMoney(item.amount),
  ];

  return renderDocumentHtml({
    locale,
    title: t('payment.receipt.documentTitle'),
    fields: listReceiptFields(payment, session, localizer),
    tables: groupItemsByPlate(payment.items).map(({ plate, items }) => ({
      title: plate,
      columns,
      rows: items.map(buildRow),
    })),
  });
}
