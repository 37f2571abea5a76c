import { useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Footer } from '../../components/Footer';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useCalendarStatus } from '../../hooks/useCalendar';
import { useMessage, useUpdateMessage } from '../../hooks/useMessages';
import { useNow } from '../../hooks/useNow';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useIsOnline } from '../../stores/connectivity';
import { DEADLINE_CHECK_INTERVAL_MS } from '../../utils/appointments';
import { countDaysUntil } from '../../utils/dates';
import { joinDetails } from '../../utils/formatters';
import { AddToCalendarButton } from '../shared/calendar/AddToCalendarButton';
import { buildMessageEvent, describeMessage } from './describeMessage';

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

/** Sets a message's flag while it `isPending`. A failure is silent, and is retried on reconnection or at the next visit. */
function useSetFlag(messageId, flagName, isPending) {
  const { mutate: updateMessage } = useUpdateMessage(messageId);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isPending && isOnline) {
      updateMessage({ [flagName]: true });
    }
  }, [flagName, isPending, isOnline, updateMessage]);
}

function MessageContent({ message }) {
  const localizer = useLocale();
  const { icon, tone, title, body } = describeMessage(message, localizer);
  const event = buildMessageEvent(message, localizer);
  useSetFlag(message.id, 'read', !message.read);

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
      {event && <EventCard message={message} event={event} />}
    </>
  );
}

function EventCard({ message, event }) {
  const localizer = useLocale();
  const { startAt, isAllDay } = event;
  const { eventName } = describeMessage(message, localizer);
  const nowMs = useNow(DEADLINE_CHECK_INTERVAL_MS);
  const isPast = isAllDay ? countDaysUntil(startAt, nowMs) < 0 : Date.parse(startAt) <= nowMs;
  const { isAdded } = useCalendarStatus(event);
  useSetFlag(message.id, 'addedToCalendar', isAdded && !message.addedToCalendar);

  return (
    <Card className={isPast ? 'py-1' : 'gap-2 pt-1'}>
      <ListRow
        icon="time-outline"
        title={isAllDay ? localizer.formatWeekdayDate(startAt) : localizer.formatWeekdayDateTime(startAt)}
        subtitle={joinDetails(eventName, localizer.formatRelativeDay(startAt))}
      />
      {!isPast && <AddToCalendarButton event={event} />}
    </Card>
  );
}
