import { getVehicleKey } from './vehicles';

/** @typedef {import('../services/api-types').components['schemas']['FuelFee']} FuelFee */

/**
 * Keeps the order of `fuelFees`, both among the vehicles and within each.
 *
 * @param {FuelFee[]} fuelFees
 * @returns {Map<string, FuelFee[]>} By `getVehicleKey`.
 */
export function groupFeesByVehicle(fuelFees) {
  const feesByVehicle = new Map(fuelFees.map((fuelFee) => [getVehicleKey(fuelFee), []]));
  fuelFees.forEach((fuelFee) => feesByVehicle.get(getVehicleKey(fuelFee)).push(fuelFee));
  return feesByVehicle;
}
