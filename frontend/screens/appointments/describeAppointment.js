import { getAppointmentState } from '../../utils/appointments';
import { joinDetails } from '../../utils/formatters';

/** @typedef {import('../../utils/appointments').Appointment} Appointment */
/** @typedef {import('../../locales/useLocale').Localizer} Localizer */

const STATE_TONES = {
  booked: 'info',
  elapsed: 'neutral',
  attended: 'success',
  no_show: 'warning',
  by_user: 'neutral',
  replaced: 'neutral',
  slot_withdrawn: 'danger',
  vehicle_removed: 'neutral',
};

/**
 * @param {Appointment} appointment
 * @param {number} nowMs
 * @param {Localizer} localizer
 */
export function describeState(appointment, nowMs, { t }) {
  const state = getAppointmentState(appointment, nowMs);
  return { state, tone: STATE_TONES[state], label: t(`appointments.states.${state}.label`) };
}

/** @returns {string[]} What to bring to an appointment of `type`. */
export const listRequiredItems = (type, { t }) =>
  t(`appointments.types.${type}.requiredItems`, { returnObjects: true });

/** Identifies the appointment's event in the phone's calendar. */
export const getCalendarEventKey = ({ id, slotStart }) => ({ link: `luban://appointments/${id}`, startAt: slotStart });

/**
 * @param {Appointment} appointment
 * @param {Localizer} localizer
 * @returns {import('../../hooks/useCalendar').CalendarEvent}
 */
export function buildCalendarEvent(appointment, localizer) {
  const { t, localizeField } = localizer;
  const { type, plate, office } = appointment;
  return {
    ...getCalendarEventKey(appointment),
    title: joinDetails(t(`appointments.types.${type}.title`), plate, localizeField(office, 'name')),
    // Maps apps resolve the Chinese address most reliably.
    location: office.address,
    notes: [t('appointments.requiredItems'), ...listRequiredItems(type, localizer)].join('\n- '),
  };
}
