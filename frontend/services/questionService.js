import { api } from './api';

/**
 * @param {import('./api-types').operations['getQuestionBank']['parameters']['query']} params
 * @param {AbortSignal} signal
 * @returns {Promise<import('./api-types').components['schemas']['QuestionBank'] | null>} Null if `version` is current.
 */
export async function getQuestionBank(params, signal) {
  return (await api.get('/questions', { params, signal })) || null;
}
