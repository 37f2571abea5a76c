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
export const getAppointmentLink = (appointmentId) => `luban://appointments/${appointmentId}`;

/**
 * @param {Appointment} appointment
 * @param {Localizer} localizer
 * @returns {import('../../device/linkedEvents').CalendarEvent}
 */
export function buildAppointmentEvent(appointment, localizer) {
  const { t, localizeField } = localizer;
  const { id, referenceNo, type, slotStart, plate, office } = appointment;
  const reference = referenceNo && `${t('appointments.fields.referenceNo')} ${referenceNo}`;
  const requiredItems = [t('appointments.requiredItems'), ...listRequiredItems(type, localizer)].join('\n- ');
  return {
    link: getAppointmentLink(id),
    startAt: slotStart,
    title: joinDetails(t(`appointments.types.${type}.title`), plate, localizeField(office, 'name')),
    // Maps apps resolve the Chinese address most reliably.
    location: office.address,
    notes: [reference, requiredItems].filter(Boolean).join('\n\n'),
  };
}
