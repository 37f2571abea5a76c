import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** False when the query's data is only a cached copy. Actions that depend on it are then disabled. */
export function useIsLive(query) {
  return useIsOnline() && !query.isError;
}
