import { useMutation } from '@tanstack/react-query';
import { invalidatePersonalQueries } from '../services/queryClient';
import { createSession, deleteSession } from '../services/sessionService';
import { endSession, getSessionToken, isCacheOwner, startSession } from '../stores/sessionStore';
import { useClearPersonalData } from './useClearPersonalData';

export function useSignOut() {
  const clearPersonalData = useClearPersonalData();

  return async function signOut() {
    const token = getSessionToken();
    endSession();
    await clearPersonalData();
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
        await signOut();
      }
      startSession(session);
    },
  });
}
