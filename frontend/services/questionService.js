import { api } from './api';

// An official bank is over 1 MB, which a slow connection cannot deliver within the default timeout.
const DOWNLOAD_TIMEOUT_MS = 60_000;

/**
 * @param {import('./api-types').operations['getQuestionBank']['parameters']['query']} params
 * @param {AbortSignal} signal
 * @returns {Promise<import('./api-types').components['schemas']['QuestionBank'] | null>} Null if `version` is current.
 */
export async function getQuestionBank(params, signal) {
  return (await api.get('/questions', { params, signal, timeout: DOWNLOAD_TIMEOUT_MS })) || null;
}
