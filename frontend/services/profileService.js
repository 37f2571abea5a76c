import { api } from './api';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/** The profile is cached, and a birth date is half of a guest's credentials. The app needs only the birthday. */
const maskBirthYear = (profile) => ({ ...profile, birthDate: profile.birthDate?.replace(/^\d{4}/, '****') });

/** @returns {Promise<Schemas['Profile']>} */
export const getProfile = () => api.get('/profile').then(maskBirthYear);

/**
 * @param {Schemas['AddressChanges']} changes
 * @returns {Promise<Schemas['Profile']>}
 */
export const updateAddresses = (changes) => api.patch('/profile/addresses', changes).then(maskBirthYear);

/**
 * @param {Schemas['PreferenceChanges']} changes
 * @returns {Promise<Schemas['Profile']>}
 */
export const updatePreferences = (changes) => api.patch('/profile/preferences', changes);
