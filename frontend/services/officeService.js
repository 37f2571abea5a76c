import { roundPosition } from '../utils/geography';
import { api } from './api';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/** @returns {Promise<Schemas['OfficeList']>} */
export const listOffices = () => api.get('/offices');

/**
 * @param {import('../utils/geography').Position} position Leaves the phone only rounded.
 * @returns {Promise<Schemas['AnnouncementList']>}
 */
export const listAnnouncements = (position) => api.get('/announcements', { params: roundPosition(position) });
