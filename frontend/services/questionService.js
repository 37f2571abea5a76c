import { api } from './api';
import { ApiError } from './ApiError';

/** Phones report no total for a compressed response, and Android no byte count, so this measures the decoded text. */
function getReceivedFraction(xmlHttpRequest) {
  const jsonLength = Number(xmlHttpRequest?.getResponseHeader('Json-Length'));
  return jsonLength ? xmlHttpRequest.responseText.length / jsonLength : 0;
}

/**
 * A bank can take minutes on a slow connection, so the timeout restarts whenever data arrives.
 *
 * @param {import('./api-types').operations['getQuestionBank']['parameters']['query']} params
 * @param {{ signal: AbortSignal, onProgress: (fraction: number) => void }} options
 * @returns {Promise<import('./api-types').components['schemas']['QuestionBank'] | null>} Null if `version` is current.
 */
export async function getQuestionBank(params, { signal, onProgress }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal.addEventListener('abort', abortRequest);
  let timeoutId = setTimeout(abortRequest, api.defaults.timeout);

  function handleProgress({ event }) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(abortRequest, api.defaults.timeout);
    onProgress(getReceivedFraction(event.target));
  }

  try {
    const config = { params, signal: controller.signal, timeout: 0, onDownloadProgress: handleProgress };
    return (await api.get('/questions', config)) || null;
  } catch (error) {
    throw controller.signal.aborted ? new ApiError({ code: 'ETIMEDOUT' }) : error;
  } finally {
    clearTimeout(timeoutId);
  }
}
