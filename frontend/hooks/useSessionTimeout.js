import { useEffect } from 'react';
import { expireSession, useSessionStore } from '../stores/sessionStore';
import { useIsForeground } from './useIsForeground';

/** Ends the session when its idle time runs out, also offline. The timeout is recomputed on return to the foreground. */
export function useSessionTimeout() {
  const expiresAtMs = useSessionStore((state) => state.expiresAtMs);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!expiresAtMs || !isForeground) {
      return undefined;
    }
    const timeout = setTimeout(expireSession, Math.max(expiresAtMs - Date.now(), 0));
    return () => clearTimeout(timeout);
  }, [expiresAtMs, isForeground]);
}
