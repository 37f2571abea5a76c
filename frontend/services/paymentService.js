import { api } from './api';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/**
 * @param {Schemas['PaymentRequest']} paymentRequest
 * @returns {Promise<Schemas['Payment']>}
 */
export const createPayment = (paymentRequest) => api.post('/payments', paymentRequest);

/** @returns {Promise<Schemas['Payment']>} */
export const getPayment = (paymentId) => api.get(`/payments/${encodeURIComponent(paymentId)}`);

/** @returns {Promise<Schemas['Payment']>} */
export const cancelPayment = (paymentId) => api.post(`/payments/${encodeURIComponent(paymentId)}/cancel`);

/**
 * @param {import('./api-types').operations['listPayments']['parameters']['query']} params
 * @returns {Promise<Schemas['PaymentList']>}
 */
export const listPayments = (params) => api.get('/payments', { params });
