import { useEffect } from 'react';
import { useDevice } from '../device/DeviceContext';
import { invalidatePersonalQueries, PERSONAL_SCOPE, queryClient } from '../services/queryClient';
import { useIsForeground } from './useIsForeground';
import { SUMMARY_QUERY } from './useSummary';

const getCachedUnreadCount = () => queryClient.getQueryData(SUMMARY_QUERY.queryKey)?.unreadCount;

/** Keeps the push gateway registered while the app is in the foreground, and refreshes what a message can be about. */
export function usePushMessages({ token, isOptedIn }) {
  const { pushGateway } = useDevice();
  const isForeground = useIsForeground();

  useEffect(() => {
    pushGateway.setOptIn(isOptedIn);
  }, [pushGateway, isOptedIn]);

  useEffect(() => pushGateway.onMessage(() => invalidatePersonalQueries()), [pushGateway]);

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    // The summary may be refetched before the socket connects, which would hide that the other lists are outdated.
    let unreadCountAtRegistration = getCachedUnreadCount();

    function refetchIfMessagesMissed(unreadCount) {
      if (unreadCount !== (unreadCountAtRegistration ?? getCachedUnreadCount())) {
        queryClient.invalidateQueries({ queryKey: [PERSONAL_SCOPE] }, { cancelRefetch: false });
      }
      unreadCountAtRegistration = undefined;
    }

    return pushGateway.register({ token, onConnect: refetchIfMessagesMissed });
  }, [pushGateway, token, isForeground]);
}
