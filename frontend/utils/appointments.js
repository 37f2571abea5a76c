import { subMonths } from 'date-fns/subMonths';
import { getTaipeiDate, toTaipeiTime } from './dates';

/** @typedef {import('../services/api-types').components['schemas']['Appointment']} Appointment */

const CANCELLATION_NOTICE_MS = 24 * 60 * 60 * 1000;

/** How often a screen checks whether a start or a cancellation deadline has passed. */
export const DEADLINE_CHECK_INTERVAL_MS = 15_000;

export const APPOINTMENT_ICONS = {
  licence_car: 'car-outline',
  licence_moto: 'motorcycle-outline',
  bus_training: 'bus-outline',
  inspection: 'construct-outline',
};

export const hasStarted = ({ slotStart }, nowMs) => Date.parse(slotStart) <= nowMs;

export const getCancellationDeadline = ({ slotStart }) => Date.parse(slotStart) - CANCELLATION_NOTICE_MS;

export const isBeforeCancellationDeadline = (slot, nowMs) => nowMs <= getCancellationDeadline(slot);

/**
 * `elapsed`: the time has passed, and the office has not reported attendance yet.
 *
 * @param {Appointment} appointment
 * @returns {'booked' | 'elapsed' | 'attended' | 'no_show' | Appointment['cancellationReason']}
 */
export function getAppointmentState(appointment, nowMs) {
  if (appointment.status === 'booked' && hasStarted(appointment, nowMs)) {
    return 'elapsed';
  }
  return appointment.cancellationReason ?? appointment.status;
}

/**
 * A periodic inspection is due from one month before the vehicle's date until its deadline.
 *
 * @param {import('./vehicles').Vehicle} vehicle
 * @returns {'not_required' | 'early' | 'late' | null} Null when the slot is within that period.
 */
export function detectInspectionMismatch({ nextInspection, inspectionDeadline }, { slotStart }) {
  if (!nextInspection) {
    return 'not_required';
  }
  const slotDate = getTaipeiDate(slotStart);
  if (slotDate > inspectionDeadline) {
    return 'late';
  }
  return slotDate < getTaipeiDate(subMonths(toTaipeiTime(nextInspection), 1)) ? 'early' : null;
}
