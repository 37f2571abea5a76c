import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { RestrictionNoticeScreen } from '../screens/signIn/RestrictionNoticeScreen';
import { SignInPrompt } from '../screens/signIn/SignInPrompt';
import { useSession, useSessionStore } from '../stores/sessionStore';
import { getAccessDenial, getSignInMode } from '../utils/access';

/**
 * Renders a screen only for a session that may use it. The route stays in the navigation state while Sign in covers it,
 * so closing Sign in returns to the same screen with the same parameters.
 *
 * @param {{ access: import('../utils/access').AccessLevel, tabTitleKey?: string }} props A tab has no native
 *   header, so the sign-in prompt draws its title.
 */
export function AccessGuard({ access, tabTitleKey, navigation, children }) {
  const session = useSession();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const isFocused = useIsFocused();
  const hasOpenedSignIn = useRef(false);
  const denial = getAccessDenial(access, session);
  const signInMode = getSignInMode(access);
  const needsSignIn = denial === 'unauthorized' || (access !== 'public' && hasExpired);

  // Sign in opens by itself only once, so that the user can close it.
  useEffect(() => {
    if (!needsSignIn) {
      hasOpenedSignIn.current = false;
    } else if (isFocused && !hasOpenedSignIn.current) {
      hasOpenedSignIn.current = true;
      navigation.navigate('SignIn', { mode: signInMode });
    }
  }, [needsSignIn, isFocused, navigation, signInMode]);

  if (denial === 'restricted') {
    return <RestrictionNoticeScreen />;
  }
  return denial ? <SignInPrompt mode={signInMode} tabTitleKey={tabTitleKey} /> : children;
}
