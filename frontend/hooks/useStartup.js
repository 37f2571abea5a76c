import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { setApiUrl } from '../services/api';
import { persistQueries } from '../services/queryClient';
import { hydrateStores } from '../stores';
import { persistSessionChanges, restoreSession } from '../stores/sessionStore';

/**
 * iOS launches the app for its background task while the phone is locked, when the session cannot be read. Loading the
 * stores then would also cancel the task's own loading of them.
 */
function waitUntilForeground() {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') {
      resolve();
      return;
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** Loads what is stored on the phone and connects the query cache to the phone's state. Returns true when done. */
export function useStartup({ apiUrl, device }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    setApiUrl(apiUrl);
    const [stopPersistingQueries, queriesRestored] = persistQueries();
    const stopPersistingSession = persistSessionChanges(device.tokenStorage);
    const stopWatchingNetwork = device.network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
    const appStateSubscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState !== 'background'),
    );

    const foregroundReached = waitUntilForeground();
    // An unreadable store starts the app signed out or with an empty cache, instead of leaving it on the splash screen.
    Promise.allSettled([
      queriesRestored,
      foregroundReached.then(hydrateStores),
      foregroundReached.then(() => restoreSession(device.tokenStorage)),
      loadAsync(Ionicons.font),
    ]).then(() => setIsReady(true));

    return () => {
      stopPersistingQueries();
      stopPersistingSession();
      stopWatchingNetwork();
      appStateSubscription.remove();
    };
  }, [apiUrl, device]);

  return isReady;
}
