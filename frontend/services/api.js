import { create as createAxios } from 'axios';
import { expireSession, getSessionToken, setSessionExpiry } from '../stores/sessionStore';
import { ApiError } from './ApiError';
import { isUserActive } from './userActivity';

const REQUEST_TIMEOUT_MS = 15_000;

/** The one HTTP client. A call resolves to the response body and rejects with an ApiError. */
export const api = createAxios({ timeout: REQUEST_TIMEOUT_MS });

let writeAbortController = new AbortController();

export function setApiUrl(apiUrl) {
  api.defaults.baseURL = apiUrl;
}

/** Aborts every write in flight, so that its response cannot reach the next person. */
export function abortPendingWrites() {
  writeAbortController.abort();
  writeAbortController = new AbortController();
}

function prepareRequest(config) {
  const token = getSessionToken();
  if (token) {
    config.headers.Authorization ??= `Bearer ${token}`;
  }
  if (config.method !== 'get') {
    config.signal = writeAbortController.signal;
  } else if (!isUserActive()) {
    // A read that no touch caused is polling, which must not keep the session alive.
    config.headers['Background-Request'] = 'true';
  }
  return config;
}

function syncSession(response) {
  const isCurrentSession = response.config.headers.Authorization === `Bearer ${getSessionToken()}`;
  if (!isCurrentSession) {
    return;
  }
  if (response.data?.code === 'unauthorized') {
    expireSession();
  } else if (response.headers['session-expires-in']) {
    setSessionExpiry(Number(response.headers['session-expires-in']));
  }
}

api.interceptors.request.use(prepareRequest);
api.interceptors.response.use(
  (response) => {
    syncSession(response);
    return response.data;
  },
  (error) => {
    if (error.response) {
      syncSession(error.response);
    }
    throw new ApiError(error);
  },
);
