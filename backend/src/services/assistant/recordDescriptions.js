import { sumBalances } from '../../utils/money.js';
import { DAY_MS } from '../../utils/time.js';
import { joinSentences } from './joinSentences.js';

/**
 * @param {object[]} bills Ordered by due date.
 * @param {'tickets' | 'fuelFees'} textKey
 */
export function describeBills(bills, textKey, { t, locale }) {
  if (bills.length === 0) {
    return t(`${textKey}.none`);
  }
  const amount = sumBalances(bills);
  const { overdue, processing, unpaid } = Object.groupBy(bills, (bill) => bill.status);
  const sentences = [
    t(`${textKey}.total`, { count: bills.length, amount }),
    overdue && t('bills.overdue', { count: overdue.length }),
    processing && t('bills.processing', { billCount: processing.length }),
    unpaid && t('bills.nextDueDate', { dueDate: unpaid[0].dueDate }),
  ];
  return joinSentences(sentences, locale);
}

export function describeInspection({ plate, nextInspection, inspectionDeadline }, { t, today }) {
  if (inspectionDeadline < today) {
    return t('inspections.overdue', { plate, inspectionDeadline });
  }
  const dayCount = (Date.parse(nextInspection) - Date.parse(today)) / DAY_MS;
  return dayCount > 0
    ? t('inspections.upcoming', { plate, nextInspection, count: dayCount })
    : t('inspections.due', { plate, inspectionDeadline });
}

/** Returns the authority's English text for `field` where `locale` needs it and the record has one. */
export function getLocalizedField(record, field, locale) {
  return (locale === 'en' && record[`${field}En`]) || record[field];
}
