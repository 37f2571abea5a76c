import { isDueSoon, isOverdue } from '../../../utils/billFilters';
import { isTicket } from '../../../utils/bills';
import { countDaysUntil, getTaipeiDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/formatters';
import { getRefundStatus } from './describeRefund';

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

function getSettledStatus({ isVoided, paidAt }, { t, formatDate }) {
  if (isVoided) {
    return { tone: 'neutral', label: t('bills.status.withdrawn') };
  }
  return {
    tone: 'success',
    label: paidAt ? t('bills.status.paidOn', { date: formatDate(paidAt) }) : t('bills.status.paid'),
  };
}

function getProcessingStatus(bill, localizer) {
  // The bill was settled while its payment was open.
  if (bill.balance === 0) {
    return getSettledStatus(bill, localizer);
  }
  return bill.isPaymentUnstarted
    ? { tone: 'warning', label: localizer.t('bills.status.unstarted') }
    : { tone: 'info', label: localizer.t('bills.status.processing') };
}

/**
 * @param {Bill} bill
 * @param {Localizer} localizer
 * @returns {{ tone: import('../../../theme/tones').Tone, label: string }} Props for a Pill.
 */
export function getBillStatus(bill, localizer) {
  const { t, formatShortDate } = localizer;
  if (bill.status === 'paid') {
    return getRefundStatus(bill, localizer) ?? getSettledStatus(bill, localizer);
  }
  if (bill.status === 'processing') {
    return getProcessingStatus(bill, localizer);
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
