import { api } from './api';

/** @typedef {import('./api-types').components['schemas']} Schemas */
/** @typedef {Schemas['Message']} Message */

const getMessagePath = (messageId) => `/messages/${encodeURIComponent(messageId)}`;

/** @returns {Promise<Schemas['MessageList']>} */
export const listMessages = (cursor) => api.get('/messages', { params: { cursor } });

/** @returns {Promise<Message>} */
export const getMessage = (messageId) => api.get(getMessagePath(messageId));

/**
 * @param {Schemas['MessageChanges']} changes
 * @returns {Promise<Message>}
 */
export const updateMessage = (messageId, changes) => api.patch(getMessagePath(messageId), changes);

export const markAllMessagesRead = () => api.post('/messages/read-all');
