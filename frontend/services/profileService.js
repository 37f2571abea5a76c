import { api } from './api';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Profile']>} */
export const getProfile = () => api.get('/profile');

/**
 * @param {Schemas['Addresses']} addresses
 * @returns {Promise<Schemas['Profile']>}
 */
export const putAddresses = (addresses) => api.put('/profile/addresses', addresses);

/**
 * @param {Schemas['PreferenceChanges']} changes
 * @returns {Promise<Schemas['Profile']>}
 */
export const updatePreferences = (changes) => api.patch('/profile/preferences', changes);
