import { countDaysUntil } from '../../../utils/dates';
import { getInspectionStatus } from '../../../utils/vehicles';

const STATUS_TONES = { scheduled: 'neutral', due: 'warning', grace_period: 'warning', overdue: 'danger' };

/**
 * @param {import('../../../utils/vehicles').Vehicle} vehicle
 * @param {import('../../../locales/useLocale').Localizer} localizer
 * @returns {{ tone: import('../../../theme/tones').Tone, label: string } | null} Props for a Pill; null without a date.
 */
export function describeInspection(vehicle, { t, formatShortDate }) {
  const status = getInspectionStatus(vehicle);
  if (status === 'none') {
    return null;
  }
  const count = countDaysUntil(vehicle.nextInspection);
  const labelKey = `vehicles.inspection.status.${count === 0 ? 'today' : status}`;
  return {
    tone: STATUS_TONES[status],
    label: t(labelKey, { count, deadline: formatShortDate(vehicle.inspectionDeadline) }),
  };
}
