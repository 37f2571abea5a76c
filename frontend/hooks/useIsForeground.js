import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False while the app is in the background, where timers and sockets must stop. */
export function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
