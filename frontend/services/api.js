import { create as createAxios } from 'axios';
import { endRememberedDevice } from '../stores/rememberedDeviceStore';
import {
  expireSession,
  getSessionToken,
  setSessionExpiry,
  startSession,
  useSessionStore,
} from '../stores/sessionStore';
import { ApiError } from './ApiError';
import { isUserActive } from './userActivity';

const REQUEST_TIMEOUT_MS = 15_000;

/** The one HTTP client. A call resolves to the response body and rejects with an ApiError. */
export const api = createAxios({ timeout: REQUEST_TIMEOUT_MS });

let writeAbortController = new AbortController();
let pendingExchange = null;

export function setApiUrl(apiUrl) {
  api.defaults.baseURL = apiUrl;
}

/** Aborts every write in flight, so that its response cannot reach the next person. */
export function abortPendingWrites() {
  writeAbortController.abort();
  writeAbortController = new AbortController();
}

/** @returns {Promise<import('../stores/sessionStore').Session>} */
export function createDeviceSession(signInToken, requestConfig) {
  return api.post('/session', { mode: 'device', signInToken }, requestConfig);
}

/** Gives an offline session its token, unless that session ends first. */
async function exchangeSignInToken(signInToken) {
  const isStillPending = () => useSessionStore.getState().pendingSignInToken === signInToken;
  try {
    const session = await createDeviceSession(signInToken);
    if (isStillPending()) {
      startSession(session);
    }
  } catch (error) {
    if (error.code === 'device_revoked' && isStillPending()) {
      endRememberedDevice('revoked');
      expireSession();
    }
    throw error;
  } finally {
    pendingExchange = null;
  }
}

async function prepareRequest(config) {
  const { pendingSignInToken, expiresAtMs } = useSessionStore.getState();
  const hasOwnCredentials = config.url === '/session' || config.headers.has('Authorization');
  if (pendingSignInToken && expiresAtMs > Date.now() && !hasOwnCredentials) {
    pendingExchange ??= exchangeSignInToken(pendingSignInToken);
    await pendingExchange;
  }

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
    throw error instanceof ApiError ? error : new ApiError(error);
  },
);
