import { useEffect, useState } from 'react';
import { useIsForeground } from './useIsForeground';

/** The current time in milliseconds, updated every `intervalMs` while the app is in the foreground. */
export function useNow(intervalMs) {
  const [nowMs, setNowMs] = useState(Date.now);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const updateNow = () => setNowMs(Date.now());
    updateNow();
    const interval = setInterval(updateNow, intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs, isForeground]);

  return nowMs;
}
