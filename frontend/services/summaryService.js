import { api } from './api';

/** @returns {Promise<import('./api-types').components['schemas']['Summary']>} */
export const getSummary = () => api.get('/summary');
