import { createContext, use } from 'react';
import { useSession } from '../stores/sessionStore';
import { getAccessDenial } from '../utils/access';

/** Gives the tabs the stack's route table. routes.js imports every screen, so a screen cannot import it. */
export const RouteContext = createContext(null);

/** Returns a function from a stack screen's name to the session's `getAccessDenial` for it. */
export function useGetScreenDenial() {
  const routes = use(RouteContext);
  const session = useSession();
  return (screenName) => getAccessDenial(routes[screenName].access, session);
}
