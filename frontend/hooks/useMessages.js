import { useMutation } from '@tanstack/react-query';
import { getMessage, listMessages, markAllMessagesRead, updateMessage } from '../services/messageService';
import { invalidatePersonalQueries, PERSONAL_SCOPE, queryClient } from '../services/queryClient';
import { useSession } from '../stores/sessionStore';
import { usePagedScreenQuery, useScreenQuery } from './useScreenQuery';
import { SUMMARY_QUERY } from './useSummary';

const INBOX_KEY = [PERSONAL_SCOPE, 'messages', 'inbox'];

const getMessageKey = (messageId) => [PERSONAL_SCOPE, 'messages', 'detail', messageId];

function findListedMessage(messageId) {
  const pages = queryClient.getQueryData(INBOX_KEY)?.pages ?? [];
  return pages.flatMap((page) => page.items).find(({ id }) => id === messageId);
}

/** Shows a saved change in the inbox at once. The refetch brings the unread count and any newer message. */
function updateInbox(mapMessage) {
  queryClient.setQueryData(
    INBOX_KEY,
    (inbox) =>
      inbox && { ...inbox, pages: inbox.pages.map((page) => ({ ...page, items: page.items.map(mapMessage) })) },
  );
  queryClient.invalidateQueries({ queryKey: INBOX_KEY });
  invalidatePersonalQueries('summary');
}

/** Zero for anyone but a member. */
export function useUnreadCount() {
  const isMember = useSession()?.mode === 'member';
  return useScreenQuery({ ...SUMMARY_QUERY, enabled: isMember }).data?.unreadCount ?? 0;
}

export function useMessages() {
  return usePagedScreenQuery({ queryKey: INBOX_KEY, fetchPage: listMessages });
}

/** Starts from the inbox's copy, so that the detail screen does not wait. */
export function useMessage(messageId) {
  return useScreenQuery({
    queryKey: getMessageKey(messageId),
    queryFn: () => getMessage(messageId),
    initialData: () => findListedMessage(messageId),
    initialDataUpdatedAt: () => queryClient.getQueryState(INBOX_KEY)?.dataUpdatedAt,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

/** Takes `{ read }` or `{ addedToCalendar }`. */
export function useUpdateMessage(messageId) {
  return useMutation({
    mutationFn: (changes) => updateMessage(messageId, changes),
    onSuccess: (message) => {
      queryClient.setQueryData(getMessageKey(messageId), (cachedMessage) => cachedMessage && message);
      updateInbox((listedMessage) => (listedMessage.id === messageId ? message : listedMessage));
    },
  });
}

export function useMarkAllMessagesRead() {
  return useMutation({
    mutationFn: markAllMessagesRead,
    onSuccess: () => updateInbox((message) => ({ ...message, read: true })),
  });
}
