import { api } from './api';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/** @returns {Promise<Schemas['VehicleList']>} */
export const listVehicles = () => api.get('/vehicles');

/** @returns {Promise<Schemas['Mileage']>} */
export const getMileage = ({ kind, plate }) =>
  api.get(`/vehicles/${encodeURIComponent(plate)}/mileage`, { params: { kind } });

/**
 * @param {Schemas['MileageLookupRequest']} lookupRequest
 * @returns {Promise<Schemas['MileageLookup']>}
 */
export const lookUpMileage = (lookupRequest) => api.post('/mileage-lookups', lookupRequest);

/**
 * @param {Schemas['EslipRequest']} eslipRequest
 * @returns {Promise<Schemas['Eslip']>}
 */
export const createEslip = (eslipRequest) => api.post('/eslip', eslipRequest);
