import { api } from './api';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LicenceList']>} */
export const listLicences = () => api.get('/licences');

/** @returns {Promise<Schemas['LicencePointsList']>} */
export const listPoints = () => api.get('/points');

/** @returns {Promise<Schemas['LearnerPermitList']>} */
export const listLearnerPermits = () => api.get('/learner-permits');
