import { api } from './api';
import { openSocket } from './socket';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CoachList']>} */
export const searchCoaches = (plate) => api.get('/coaches', { params: { plate } });

/** @returns {Promise<Schemas['Coach']>} */
export const getCoach = (plate) => api.get(`/coaches/${encodeURIComponent(plate)}`);

/**
 * @param {(coach: Schemas['Coach']) => void} onReport
 * @returns {() => void} Unsubscribes.
 */
export const subscribeToCoach = (plate, onReport) => openSocket('/coaches', { plate }, { coach: onReport });
