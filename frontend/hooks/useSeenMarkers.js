import { matchQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PERSONAL_SCOPE, queryClient } from '../services/queryClient';
import { recordSeenMarker } from '../stores/alertStore';
import { useRememberedDevice } from '../stores/rememberedDeviceStore';
import { useIsForeground } from './useIsForeground';
import { SUMMARY_QUERY } from './useSummary';

const UNPAID_TICKETS_FILTER = { queryKey: [PERSONAL_SCOPE, 'bills', 'ticket', 'unpaid'] };

/** Records the latest ticket and message that the app has shown, so that the background check stays silent about them. */
export function useSeenMarkers(summary) {
  const isRemembered = useRememberedDevice() !== null;
  const isForeground = useIsForeground();
  const ticketCount = summary?.ticketCount;

  // A reconnection also refetches in the background, where nobody sees the result.
  useEffect(() => {
    if (isForeground) {
      recordSeenMarker('ticket', summary?.latestTicket?.marker);
      recordSeenMarker('message', summary?.latestMessage?.marker);
    }
  }, [summary, isForeground]);

  // The ticket list can show a ticket before the summary, which holds its marker, is refetched.
  useEffect(() => {
    if (!isRemembered) {
      return undefined;
    }
    return queryClient.getQueryCache().subscribe(({ query, action }) => {
      const isTicketList = action?.type === 'success' && matchQuery(UNPAID_TICKETS_FILTER, query);
      if (isTicketList && action.data.items.length !== ticketCount) {
        queryClient.invalidateQueries({ queryKey: SUMMARY_QUERY.queryKey }, { cancelRefetch: false });
      }
    });
  }, [isRemembered, ticketCount]);
}
