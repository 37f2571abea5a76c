import { countDaysUntil } from '../../../utils/dates';
import { formatMoney } from '../../../utils/formatters';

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
  points_warning: 'speedometer-outline',
  licence_expired: 'id-card-outline',
  licence_expiring: 'id-card-outline',
  appointment_upcoming: 'calendar-outline',
  appointment_withdrawn: 'calendar-outline',
};

/**
 * The texts are `notices.<type>.title` and `.detail`. They can use the notice's fields, and `when` ("in 3 days").
 * A variant with the suffix `_past` takes over once `date` has passed.
 *
 * @param {Notice} notice
 * @param {import('../../../locales/useLocale').Localizer} localizer
 */
export function describeNotice(notice, { t, formatMonthDay, formatRelativeDay }) {
  const values = {
    ...notice,
    amount: notice.amount && formatMoney(notice.amount),
    appointmentType: notice.appointmentType && t(`appointments.types.${notice.appointmentType}.title`),
    date: notice.date && formatMonthDay(notice.date),
    deadline: notice.deadline && formatMonthDay(notice.deadline),
    kind: notice.kind && t(`common.vehicleKinds.${notice.kind}`),
    context: notice.date && countDaysUntil(notice.date) < 0 ? 'past' : undefined,
    when: notice.date && formatRelativeDay(notice.date),
  };
  return {
    icon: ICONS[notice.type],
    title: t(`notices.${notice.type}.title`, values),
    subtitle: t(`notices.${notice.type}.detail`, values),
  };
}

/** A newer server can send types that this version of the app has no text for. */
export const isKnownNotice = (notice) => notice.type in ICONS;
