import { api } from './api';

/** @typedef {import('./api-types').components['schemas']} Schemas */

const LIST_PATHS = { ticket: '/tickets', fuel_fee: '/fuel-fees' };

/**
 * @param {Schemas['PaymentItem']['type']} billType
 * @param {import('./api-types').operations['listTickets']['parameters']['query']} params
 * @returns {Promise<Schemas['TicketList'] | Schemas['FuelFeeList']>}
 */
export const listBills = (billType, params) => api.get(LIST_PATHS[billType], { params });

/**
 * @param {string} ticketNo
 * @param {import('./api-types').operations['getTicket']['parameters']['query']} [params]
 * @returns {Promise<Schemas['TicketDetail']>}
 */
export const getTicket = (ticketNo, params) => api.get(`/tickets/${encodeURIComponent(ticketNo)}`, { params });
