import { api } from './api';

/** @typedef {import('./api-types').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MS = 120_000;

/** @returns {Promise<Schemas['TicketRequestList']>} */
export const listTicketRequests = (cursor) => api.get('/ticket-requests', { params: { cursor } });

/** @returns {Promise<Schemas['TicketRequest']>} */
export const getTicketRequest = (requestId) => api.get(`/ticket-requests/${encodeURIComponent(requestId)}`);

/**
 * @param {Schemas['TicketRequestInput']} request
 * @returns {Promise<Schemas['TicketRequest']>}
 */
export const createTicketRequest = (request) => api.post('/ticket-requests', request);

/** @returns {Promise<Schemas['TicketRequest']>} */
export const withdrawTicketRequest = (requestId) => api.delete(`/ticket-requests/${requestId}`);

/**
 * @param {(fraction: number) => void} onProgress
 * @returns {Promise<{ id: string }>}
 */
export function createAttachment(formPart, onProgress) {
  const formData = new FormData();
  formData.append('file', formPart);
  return api.postForm('/attachments', formData, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
