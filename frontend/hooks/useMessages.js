import { getMessage, listMessages, markAllMessagesRead, updateMessage } from '../services/messageService';
import { invalidatePersonalQueries, invalidateQueries, PERSONAL_SCOPE, queryClient } from '../services/queryClient';
import { getSummary } from '../services/summaryService';
import { useSession } from '../stores/sessionStore';
import { useListedItemQuery } from './useListedItemQuery';
import { usePagedScreenQuery, useScreenQuery } from './useScreenQuery';
import { SUMMARY_QUERY } from './useSummary';
import { useWriteMutation } from './useWriteMutation';

const INBOX_KEY = [PERSONAL_SCOPE, 'messages', 'inbox'];

const getMessageKey = (messageId) => [PERSONAL_SCOPE, 'messages', 'detail', messageId];

/** Shows a saved change in the inbox at once. The refetch brings the unread count and any newer message. */
function updateInbox(mapMessage) {
  queryClient.setQueryData(
    INBOX_KEY,
    (inbox) =>
      inbox && { ...inbox, pages: inbox.pages.map((page) => ({ ...page, items: page.items.map(mapMessage) })) },
  );
  invalidateQueries({ queryKey: INBOX_KEY });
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

export function useMessage(messageId) {
  return useListedItemQuery({
    queryKey: getMessageKey(messageId),
    queryFn: () => getMessage(messageId),
    listKey: INBOX_KEY,
    isMatch: ({ id }) => id === messageId,
  });
}

/** Takes `{ read }` or `{ addedToCalendar }`. */
export function useUpdateMessage(messageId) {
  const sendChanges = (changes) => updateMessage(messageId, changes);
  return useWriteMutation({
    mutationFn: sendChanges,
    findResult: sendChanges,
    onSuccess: (message) => {
      queryClient.setQueryData(getMessageKey(messageId), (cachedMessage) => cachedMessage && message);
      updateInbox((listedMessage) => (listedMessage.id === messageId ? message : listedMessage));
    },
  });
}

export function useMarkAllMessagesRead() {
  return useWriteMutation({
    mutationFn: markAllMessagesRead,
    findResult: async () => (await getSummary()).unreadCount === 0,
    onSuccess: () => updateInbox((message) => ({ ...message, read: true })),
  });
}
