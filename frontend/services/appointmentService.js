import { api } from './api';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/**
 * @param {import('./api-types').operations['listSlots']['parameters']['query']} params
 * @returns {Promise<Schemas['SlotList']>}
 */
export const listSlots = (params) => api.get('/slots', { params });

/**
 * @param {import('./api-types').operations['listAppointments']['parameters']['query']} params
 * @returns {Promise<Schemas['AppointmentList']>}
 */
export const listAppointments = (params) => api.get('/appointments', { params });

/** @returns {Promise<Schemas['TestEligibility']>} */
export const getTestEligibility = () => api.get('/test-eligibility');

/** @returns {Promise<Schemas['Appointment']>} */
export const getAppointment = (appointmentId) => api.get(`/appointments/${encodeURIComponent(appointmentId)}`);

/**
 * @param {Schemas['AppointmentRequest']} appointmentRequest
 * @returns {Promise<Schemas['Appointment']>}
 */
export const createAppointment = (appointmentRequest) => api.post('/appointments', appointmentRequest);

/** @returns {Promise<Schemas['Appointment']>} */
export const cancelAppointment = (appointmentId) => api.delete(`/appointments/${encodeURIComponent(appointmentId)}`);
