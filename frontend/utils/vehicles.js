import { countDaysUntil } from './dates';
import { normalizeSearchText } from './searchText';

/** @typedef {import('../services/api-types').components['schemas']['Vehicle']} Vehicle */

export const VEHICLE_ICONS = { car: 'car-outline', motorcycle: 'motorcycle-outline' };

/** A car and a motorcycle can share a plate. */
export const getVehicleKey = ({ kind, plate }) => `${kind}:${plate}`;

export const isSameVehicle = (left, right) => getVehicleKey(left) === getVehicleKey(right);

/**
 * Returns the vehicle that a route's `{ plate, kind }` names. `kind` is optional.
 *
 * @param {Vehicle[]} vehicles
 * @returns {Vehicle | undefined}
 */
export function findVehicle(vehicles, { plate, kind } = {}) {
  return vehicles.find((vehicle) => vehicle.plate === plate && (!kind || vehicle.kind === kind));
}

export const getSelectedVehicle = (vehicles, routeParams) => findVehicle(vehicles, routeParams) ?? vehicles[0];

/** Returns the vehicles whose plate contains `searchText`, ignoring case, width, spaces and hyphens. */
export function searchVehicles(vehicles, searchText) {
  const plateText = normalizeSearchText(searchText).replace(/\s/g, '');
  return vehicles.filter(({ plate }) => normalizeSearchText(plate).includes(plateText));
}

/**
 * `grace_period` runs from the day after the inspection date to the deadline.
 *
 * @param {Vehicle} vehicle One that release 1.0 cached has no `inspectionNoticeDate`.
 * @returns {'none' | 'scheduled' | 'due' | 'grace_period' | 'overdue'}
 */
export function getInspectionStatus({ nextInspection, inspectionNoticeDate = nextInspection, inspectionDeadline }) {
  if (!nextInspection) {
    return 'none';
  }
  if (countDaysUntil(nextInspection) >= 0) {
    return countDaysUntil(inspectionNoticeDate) <= 0 ? 'due' : 'scheduled';
  }
  return countDaysUntil(inspectionDeadline) >= 0 ? 'grace_period' : 'overdue';
}
