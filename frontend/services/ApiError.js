const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** A failed request. It holds no part of the request, so it is safe to cache and to report. */
export class ApiError extends Error {
  /** @param {import('axios').AxiosError} axiosError */
  constructor({ code: transportCode, response }) {
    const code = getErrorCode(transportCode, response);
    super(`API request failed with code "${code}"`);
    this.name = 'ApiError';
    /** The server's `code`, or `timeout` or `network` when there was no response. */
    this.code = code;
    this.status = response?.status;
    /** The server's own reply did not arrive. A proxy's error page has no `code`. */
    this.isUnanswered = !response || (response.status >= 500 && !response.data?.code);
    this.retryAfterSeconds = Number(response?.headers['retry-after']) || undefined;
  }
}

function getErrorCode(transportCode, response) {
  if (response) {
    return response.data?.code ?? 'internal_error';
  }
  return TIMEOUT_CODES.includes(transportCode) ? 'timeout' : 'network';
}
