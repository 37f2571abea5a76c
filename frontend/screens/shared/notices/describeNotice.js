import { countDaysUntil } from '../../../utils/dates';
import { formatMoney, joinDetails } from '../../../utils/formatters';

/** @typedef {import('../../../services/api-types').components['schemas']['Notice']} Notice */

const ICONS = {
  payment_processing: 'hourglass-outline',
  refund_due: 'arrow-undo-outline',
  ticket_overdue: 'receipt-outline',
  ticket_due: 'receipt-outline',
  fuel_fee_overdue: 'water-outline',
  fuel_fee_due: 'water-outline',
  inspection_overdue: 'construct-outline',
  inspection_due: 'construct-outline',
  points_warning: 'flag-outline',
  licence_suspended: 'ban-outline',
  licence_revoked: 'ban-outline',
  licence_expired: 'id-card-outline',
  licence_expiring: 'id-card-outline',
  permit_expiring: 'id-card-outline',
  appointment_upcoming: 'calendar-outline',
  appointment_withdrawn: 'calendar-outline',
};

function getTextVariant({ type, severity, date, count, countOnDate, suspensionPoints }) {
  if (type === 'points_warning') {
    // A notice that release 1.0 cached has no `suspensionPoints`, which the variants need.
    return suspensionPoints && severity;
  }
  if (count > 1) {
    return countOnDate < count ? 'severalDates' : 'group';
  }
  return date && countDaysUntil(date) < 0 ? 'past' : undefined;
}

/**
 * The texts are `notices.<type>.title` and `.detail`. They can use the notice's fields, and `when` ("in 3 days").
 * A key with the suffix of `getTextVariant` takes over where it exists.
 *
 * @param {Notice} notice
 * @param {import('../../../locales/useLocale').Localizer} localizer
 */
export function describeNotice(notice, { t, formatShortDate, formatRelativeDay }) {
  const values = {
    ...notice,
    amount: notice.amount && formatMoney(notice.amount),
    appointmentType: notice.appointmentType && t(`appointments.types.${notice.appointmentType}.title`),
    date: notice.date && formatShortDate(notice.date),
    deadline: notice.deadline && formatShortDate(notice.deadline),
    kind: notice.kind && t(`common.vehicleKinds.${notice.kind}`),
    context: getTextVariant(notice),
    when: notice.date && formatRelativeDay(notice.date),
  };
  const bookedPlate = notice.appointmentType && notice.plate;
  return {
    icon: ICONS[notice.type],
    title: t(`notices.${notice.type}.title`, values),
    subtitle: joinDetails(bookedPlate, t(`notices.${notice.type}.detail`, values)),
  };
}

/** A newer server can send types that this version of the app has no text for. */
export const isKnownNotice = (notice) => notice.type in ICONS;
