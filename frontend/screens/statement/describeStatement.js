import { getBillTitle } from '../shared/bills/describeBill';

/** @param {import('../../utils/statementPeriods').DateRange} range */
export function describeRange({ from, to }, { t, formatDate }) {
  return from
    ? `${formatDate(from)} – ${formatDate(to)}`
    : t('payment.statement.untilDate', { date: formatDate(Date.now()) });
}

/** Takes a payment item or an unmatched charge, which has no bill. */
export function getChargeTitle(charge, localizer) {
  return charge.key ? getBillTitle(charge, localizer) : localizer.t('payment.statement.unmatchedCharge');
}
