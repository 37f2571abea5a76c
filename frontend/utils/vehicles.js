import { countDaysUntil } from './dates';

/** @typedef {import('../services/api-types').components['schemas']['Vehicle']} Vehicle */

const INSPECTION_WARNING_DAY_COUNT = 30;

export const VEHICLE_ICONS = { car: 'car-outline', motorcycle: 'bicycle-outline' };

/** A car and a motorcycle can share a plate. */
export const getVehicleKey = ({ kind, plate }) => `${kind}:${plate}`;

export const isSameVehicle = (left, right) => getVehicleKey(left) === getVehicleKey(right);

/**
 * Returns the vehicle that a route's `{ plate, kind }` names, else the first one.
 *
 * @param {Vehicle[]} vehicles
 * @returns {Vehicle | undefined}
 */
export function getSelectedVehicle(vehicles, { plate, kind } = {}) {
  return vehicles.find((vehicle) => vehicle.plate === plate && (!kind || vehicle.kind === kind)) ?? vehicles[0];
}

/**
 * `grace_period` runs from the day after the inspection date to the deadline.
 *
 * @param {Vehicle} vehicle
 * @returns {'none' | 'scheduled' | 'due' | 'grace_period' | 'overdue'}
 */
export function getInspectionStatus({ nextInspection, inspectionDeadline }) {
  if (!nextInspection) {
    return 'none';
  }
  const dayCount = countDaysUntil(nextInspection);
  if (dayCount >= 0) {
    return dayCount <= INSPECTION_WARNING_DAY_COUNT ? 'due' : 'scheduled';
  }
  return countDaysUntil(inspectionDeadline) >= 0 ? 'grace_period' : 'overdue';
}
