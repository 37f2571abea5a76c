import { api } from './api';

/**
 * @param {import('./api-types').components['schemas']['AssistantQuestion']} question
 * @returns {Promise<import('./api-types').components['schemas']['AssistantAnswer']>}
 */
export const askAssistant = (question) => api.post('/assistant', question);
