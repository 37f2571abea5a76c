import axios from 'axios';
import { createApiError } from '../utils/apiError.js';

// Covers the whole transfer, which the phone's connection can slow down.
const DEFAULT_TRANSFER_TIMEOUT_MS = 60_000;
const DEFAULT_RESPONSE_TIMEOUT_MS = 5000;
const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const CONTENT_TYPE_PATTERN = /^image\/(jpeg|png)(?=\s*(;|$))/i;

function createEvidenceError(reason, cause) {
  return createApiError(502, 'evidence_unavailable', `The evidence server ${reason}`, { cause });
}

function parsePhoto({ status, headers, data }) {
  if (status === 404) {
    throw createApiError(404, 'not_found', 'The evidence server has no such photo');
  }
  const [contentType] = CONTENT_TYPE_PATTERN.exec(headers['content-type']) ?? [];
  if (status !== 200 || !contentType) {
    throw createEvidenceError(`returned ${status} with "${headers['content-type']}"; expected a JPEG or a PNG`);
  }
  if (Number(headers['content-length']) > MAX_PHOTO_BYTES) {
    throw createEvidenceError(`returned ${headers['content-length']} bytes; expected at most ${MAX_PHOTO_BYTES}`);
  }
  return { contentType, stream: data };
}

/** The client of the photo contract in docs/tickets.md. */
export function createEvidenceGateway({
  url,
  apiKey,
  responseTimeoutMs = DEFAULT_RESPONSE_TIMEOUT_MS,
  transferTimeoutMs = DEFAULT_TRANSFER_TIMEOUT_MS,
}) {
  const httpClient = axios.create({
    baseURL: url,
    headers: { Authorization: `Bearer ${apiKey}`, Accept: 'image/jpeg, image/png' },
    responseType: 'stream',
    timeout: responseTimeoutMs,
    maxRedirects: 0,
    maxContentLength: MAX_PHOTO_BYTES,
    validateStatus: null,
  });

  return {
    /**
     * The stream fails once it exceeds the size limit or the timeout.
     *
     * @param {AbortSignal} signal The caller must abort it in the end, to close a response that was not read.
     * @returns {Promise<{ contentType: string, stream: import('node:stream').Readable }>}
     */
    async openPhoto(ticketNo, index, signal) {
      const response = await httpClient
        .get(`/tickets/${encodeURIComponent(ticketNo)}/photos/${index}`, {
          signal: AbortSignal.any([signal, AbortSignal.timeout(transferTimeoutMs)]),
        })
        .catch((error) => {
          throw createEvidenceError(`request failed with ${error.code}`, error);
        });
      return parsePhoto(response);
    },
  };
}
