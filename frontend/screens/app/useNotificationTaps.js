import { useEffect } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { SUMMARY_QUERY } from '../../hooks/useSummary';
import { navigationRef, openScreen } from '../../navigation/navigationRef';
import { queryClient } from '../../services/queryClient';
import { useSession } from '../../stores/sessionStore';

function openNotificationTarget({ screen, params }) {
  const coveringRoute = navigationRef.getCurrentRoute();
  const isSigningIn = coveringRoute?.name === 'SignIn';
  if (isSigningIn) {
    navigationRef.goBack();
  }
  // The target's guard opens Sign in again, above the target, unless that guard is what opened it.
  const needsSignIn = isSigningIn && navigationRef.getCurrentRoute()?.name === screen;
  openScreen(screen, params);
  if (needsSignIn) {
    openScreen('SignIn', coveringRoute.params);
  }
}

/** Opens the newest record above a list that has the param `shouldOpenLatest`. Offline, the list stays. */
async function openLatestItem() {
  const listRoute = navigationRef.getCurrentRoute();
  if (!listRoute?.params?.shouldOpenLatest) {
    return;
  }
  navigationRef.setParams({ shouldOpenLatest: undefined });

  const summary = await queryClient.fetchQuery({ ...SUMMARY_QUERY, staleTime: 0 }).catch(() => null);
  if (navigationRef.getCurrentRoute()?.key !== listRoute.key) {
    return;
  }
  if (listRoute.name === 'Tickets' && summary?.latestTicket?.ticketNo) {
    openScreen('TicketDetail', { ticketNo: summary.latestTicket.ticketNo });
  } else if (listRoute.name === 'Messages' && summary?.latestMessage) {
    openScreen('MessageDetail', { messageId: summary.latestMessage.id });
  }
}

/** Opens what a tapped notification is about, through Sign in where needed. */
export function useNotificationTaps() {
  const { notifications } = useDevice();
  const hasSession = useSession() !== null;

  useEffect(() => notifications.subscribeToTaps(openNotificationTarget), [notifications]);
  useEffect(() => (hasSession ? navigationRef.addListener('state', openLatestItem) : undefined), [hasSession]);
}
