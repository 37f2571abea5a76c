import { ErrorBanner } from '../../components/ErrorBanner';
import { QueryList } from '../../components/query/QueryList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import { useMarkAllMessagesRead, useMessages, useUnreadCount } from '../../hooks/useMessages';
import { useLocale } from '../../locales/useLocale';
import { useIsOnline } from '../../stores/connectivity';
import { MessageCard } from './MessageCard';

const renderMessage = ({ item }) => <MessageCard message={item} />;

export function MessagesScreen() {
  const { t } = useLocale();
  const query = useMessages();
  return (
    <Screen>
      <QueryList
        query={query}
        errorTitle={t('messages.loadError')}
        skeleton={<SkeletonCards count={5} />}
        header={query.data?.items.length > 0 && <InboxHeader />}
        empty={
          <StatusMessage
            icon="notifications-outline"
            title={t('messages.empty.title')}
            message={t('messages.empty.message')}
          />
        }
        renderItem={renderMessage}
      />
    </Screen>
  );
}

function InboxHeader() {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const unreadCount = useUnreadCount();
  const { mutate: markAllRead, error } = useMarkAllMessagesRead();
  if (unreadCount === 0) {
    return <SectionHeader title={t('messages.allMessages')} />;
  }
  return (
    <>
      <ErrorBanner error={error} />
      <SectionHeader
        title={t('messages.unreadCount', { unreadCount })}
        actionLabel={isOnline && t('messages.markAllRead')}
        onAction={() => markAllRead()}
      />
    </>
  );
}
