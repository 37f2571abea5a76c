import { create } from 'zustand';

/** @typedef {import('../services/api-types').components['schemas']['Session']} Session */

const STORAGE_KEY = 'luban.session';
export const IDLE_TIMEOUT_MS = 30 * 60 * 1000;
const EXPIRY_TOLERANCE_MS = 5000;

export const useSessionStore = create(() => ({
  /** @type {Session | null} Its `token` is null after an offline unlock. */
  session: null,
  /** After an offline unlock, what the next request exchanges for a session token. It is never stored. */
  pendingSignInToken: null,
  /** On the phone's clock, which can differ from the server's. */
  expiresAtMs: null,
  /** The person and mode whose data is cached on this phone. It outlives an expired session. */
  cacheOwner: null,
  /** True from an expiry until Sign in has explained it. */
  hasExpired: false,
}));

/** @returns {Session | null} */
export function useSession() {
  return useSessionStore((state) => state.session);
}

export function getSessionToken() {
  return useSessionStore.getState().session?.token;
}

/** @param {Session} session */
export function isCacheOwner(session) {
  const { cacheOwner } = useSessionStore.getState();
  return cacheOwner?.userRef === session.userRef && cacheOwner.mode === session.mode;
}

/** @param {Session} session */
export function startSession(session, pendingSignInToken = null) {
  useSessionStore.setState({
    session,
    pendingSignInToken,
    expiresAtMs: Date.now() + IDLE_TIMEOUT_MS,
    cacheOwner: { userRef: session.userRef, mode: session.mode },
    hasExpired: false,
  });
}

/** Shows the cached data of a remembered `person` while the server cannot be reached. */
export function startOfflineSession(person, signInToken) {
  startSession({ ...person, token: null }, signInToken);
}

/** Adopts the server's remaining time. Network jitter is ignored, since each change is a Keychain write. */
export function setSessionExpiry(remainingSeconds) {
  const expiresAtMs = Date.now() + remainingSeconds * 1000;
  if (Math.abs(expiresAtMs - useSessionStore.getState().expiresAtMs) > EXPIRY_TOLERANCE_MS) {
    useSessionStore.setState({ expiresAtMs });
  }
}

export function expireSession() {
  useSessionStore.setState({ session: null, pendingSignInToken: null, expiresAtMs: null, hasExpired: true });
}

export function acknowledgeExpiry() {
  useSessionStore.setState({ hasExpired: false });
}

export function endSession() {
  useSessionStore.setState(useSessionStore.getInitialState());
}

/** Loads the stored session, unless it has expired or has no token. */
export async function restoreSession(tokenStorage) {
  const storedValue = await tokenStorage.getItem(STORAGE_KEY);
  if (storedValue) {
    const { session, expiresAtMs, cacheOwner } = JSON.parse(storedValue);
    const isUsable = session?.token && expiresAtMs > Date.now();
    useSessionStore.setState(isUsable ? { session, expiresAtMs, cacheOwner } : { cacheOwner });
  }
}

/** @returns {() => void} Unsubscribes. */
export function persistSessionChanges(tokenStorage) {
  return useSessionStore.subscribe(({ session, expiresAtMs, cacheOwner }) =>
    tokenStorage.setItem(STORAGE_KEY, JSON.stringify({ session, expiresAtMs, cacheOwner })),
  );
}
