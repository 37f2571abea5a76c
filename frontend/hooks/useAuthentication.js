import { useMutation } from '@tanstack/react-query';
import { invalidatePersonalQueries } from '../services/queryClient';
import { createSession, deleteSession } from '../services/sessionService';
import { useChatStore } from '../stores/chatStore';
import { endSession, getSessionToken, isCacheOwner, startSession, useSessionStore } from '../stores/sessionStore';
import { clearLocaleChoice } from '../stores/settingsStore';
import { useClearPersonalData } from './useClearPersonalData';

/** What was entered before anyone signed in belongs to the person who then does. */
function listUnownedStores() {
  const hasOwner =
    useSessionStore.getState().cacheOwner || useChatStore.getState().turns.some((turn) => turn.isPrivate);
  return hasOwner ? [] : [useChatStore];
}

export function useSignOut() {
  const clearPersonalData = useClearPersonalData();

  return async function signOut({ keptStores } = {}) {
    const token = getSessionToken();
    if (useSessionStore.getState().cacheOwner) {
      clearLocaleChoice();
    }
    endSession();
    await clearPersonalData(keptStores);
    if (token) {
      // Sign-out works offline: the phone has dropped the token, and the server ends an idle session by itself.
      deleteSession(token).catch(() => {});
    }
  };
}

export function useSignIn() {
  const signOut = useSignOut();

  return useMutation({
    mutationFn: createSession,
    onSuccess: async (session) => {
      if (isCacheOwner(session)) {
        invalidatePersonalQueries();
      } else {
        await signOut({ keptStores: listUnownedStores() });
      }
      startSession(session);
    },
  });
}
