import { IDLE_TIMEOUT_MS, setSessionExpiry, useSessionStore } from '../stores/sessionStore';
import { extendSession } from './sessionService';

const EXTENSION_INTERVAL_MS = 2 * 60 * 1000;

let isExtending = false;

/** Keeps the session of a user who is active without causing a request, for example while filling in a form. */
export async function extendSessionIfDue() {
  const { session, expiresAtMs } = useSessionStore.getState();
  const elapsedMs = IDLE_TIMEOUT_MS - (expiresAtMs - Date.now());
  if (!session || isExtending || elapsedMs < EXTENSION_INTERVAL_MS) {
    return;
  }
  if (session.token === null) {
    // The server does not know an offline session.
    setSessionExpiry(IDLE_TIMEOUT_MS / 1000);
    return;
  }
  isExtending = true;
  // After a failure, the next touch tries again.
  await extendSession().catch(() => {});
  isExtending = false;
}
