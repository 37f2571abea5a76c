import { useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Footer } from '../../components/Footer';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useMessage, useUpdateMessage } from '../../hooks/useMessages';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useIsOnline } from '../../stores/connectivity';
import { joinDetails } from '../../utils/formatters';
import { AddToCalendarButton } from '../shared/calendar/AddToCalendarButton';
import { describeMessage, getMessageEventKey } from './describeMessage';

export function MessageDetailScreen({ route }) {
  const localizer = useLocale();
  const { t } = localizer;
  const query = useMessage(route.params.messageId);
  const actionLabel = query.data && describeMessage(query.data, localizer).actionLabel;

  return (
    <Screen>
      <QueryScrollView query={query} errorTitle={t('messages.detail.loadError')} skeleton={<SkeletonCards count={1} />}>
        {(message) => <MessageContent key={message.id} message={message} />}
      </QueryScrollView>
      {Boolean(actionLabel) && (
        <Footer>
          <Button
            label={actionLabel}
            onPress={() => openScreen(query.data.screen, { requestId: query.data.requestId })}
          />
        </Footer>
      )}
    </Screen>
  );
}

/** After a failure the message stays unread, and is marked on reconnection or at the next visit. */
function useMarkAsRead({ id, read }) {
  const { mutate: updateMessage } = useUpdateMessage(id);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!read && isOnline) {
      updateMessage({ read: true });
    }
  }, [read, isOnline, updateMessage]);
}

function MessageContent({ message }) {
  const localizer = useLocale();
  const { icon, tone, title, body } = describeMessage(message, localizer);
  useMarkAsRead(message);

  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconBadge icon={icon} tone={tone} />
          <Text variant="small" color="muted" className="flex-1">
            {localizer.formatDateTime(message.receivedAt)}
          </Text>
        </View>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Divider />
        <Text selectable>{body}</Text>
      </Card>
      {message.eventStart !== null && <EventCard message={message} />}
    </>
  );
}

function EventCard({ message }) {
  const localizer = useLocale();
  const { id, eventStart } = message;
  const { title, body, eventName } = describeMessage(message, localizer);
  const { mutate: updateMessage, error } = useUpdateMessage(id);
  const event = { ...getMessageEventKey(message), title: eventName ?? title, notes: body };

  return (
    <Card className="gap-2 pt-1">
      <ListRow
        icon="time-outline"
        title={localizer.formatWeekdayDateTime(eventStart)}
        subtitle={joinDetails(eventName, localizer.formatRelativeDay(eventStart))}
      />
      <ErrorBanner error={error} />
      <AddToCalendarButton event={event} onAdded={() => updateMessage({ addedToCalendar: true })} />
    </Card>
  );
}
