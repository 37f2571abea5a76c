import { api } from './api';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/**
 * @param {Schemas['Credentials']} credentials
 * @returns {Promise<Schemas['Session']>}
 */
export const createSession = (credentials) => api.post('/session', credentials);

export const extendSession = () => api.post('/session/extend');

export const deleteSession = (token) => api.delete('/session', { headers: { Authorization: `Bearer ${token}` } });
