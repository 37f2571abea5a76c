import { isDueSoon, isOverdue } from '../../../utils/billFilters';
import { isTicket } from '../../../utils/bills';
import { countDaysUntil, getTaipeiDate } from '../../../utils/dates';
import { formatMoney, joinDetails } from '../../../utils/formatters';

/** @typedef {import('../../../utils/bills').Bill} Bill */
/** @typedef {import('../../../locales/useLocale').Localizer} Localizer */

/**
 * @param {Bill | import('../../../services/api-types').components['schemas']['PaymentItem']} bill
 * @param {Localizer} localizer
 */
export function getBillTitle(bill, { t, localizeField }) {
  if (bill.offence) {
    return localizeField(bill, 'offence');
  }
  return t(bill.quarter ? 'bills.quarterlyFuelFee' : 'bills.yearlyFuelFee', { year: bill.year, quarter: bill.quarter });
}

/**
 * @param {Bill} bill
 * @param {Localizer} localizer
 * @returns {string[]} The lines under the title.
 */
export function getBillDetails(bill, { t, localizeField, formatDate }, formatIdentifier = String) {
  if (isTicket(bill)) {
    return [localizeField(bill, 'place'), joinDetails(formatDate(bill.issuedAt), formatIdentifier(bill.ticketNo))];
  }
  return [joinDetails(t(`common.vehicleKinds.${bill.kind}`), formatIdentifier(bill.id))];
}

/**
 * @param {Bill} bill
 * @param {Localizer} localizer
 * @returns {{ tone: import('../../../theme/tones').Tone, label: string }} Props for a Pill.
 */
export function getBillStatus(bill, { t, formatDate, formatShortDate }) {
  if (bill.refundDue > 0) {
    return { tone: 'info', label: t('bills.status.refundDue', { amount: formatMoney(bill.refundDue) }) };
  }
  if (bill.status === 'paid') {
    const label = bill.paidAt ? t('bills.status.paidOn', { date: formatDate(bill.paidAt) }) : t('bills.status.paid');
    return { tone: 'success', label };
  }
  if (bill.status === 'processing') {
    return { tone: 'info', label: t('bills.status.processing') };
  }

  const date = formatShortDate(bill.dueDate);
  const dayCount = countDaysUntil(bill.dueDate);
  const today = getTaipeiDate();
  if (isOverdue(bill, today)) {
    const labelKey = bill.isPayableOnline ? 'bills.status.overdue' : 'bills.status.overdueAtCounter';
    return { tone: 'danger', label: t(labelKey, { date, dayCount: Math.max(-dayCount, 1) }) };
  }
  if (!bill.isPayableOnline) {
    return { tone: 'accent', label: t('bills.status.dueAtCounter', { date }) };
  }
  return {
    tone: isDueSoon(bill, today) ? 'warning' : 'neutral',
    label: t(dayCount === 0 ? 'bills.status.dueToday' : 'bills.status.due', { date, dayCount }),
  };
}
