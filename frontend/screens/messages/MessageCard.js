import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { countDaysUntil } from '../../utils/dates';
import { joinDetails, joinLabels } from '../../utils/formatters';
import { describeMessage } from './describeMessage';

export const MessageCard = memo(function MessageCard({ message }) {
  const localizer = useLocale();
  const { t, formatDate, formatTime } = localizer;
  const { icon, tone, title, body } = describeMessage(message, localizer);
  const { id, receivedAt, read, addedToCalendar, event } = message;
  const details = joinDetails(
    countDaysUntil(receivedAt) === 0 ? t('messages.today', { time: formatTime(receivedAt) }) : formatDate(receivedAt),
    addedToCalendar && event !== null && t('calendar.added'),
  );

  return (
    <Pressable
      role="button"
      aria-label={joinLabels(!read && t('messages.unread'), title, details)}
      onPress={() => openScreen('MessageDetail', { messageId: id })}
      className="flex-row gap-3 rounded-2xl border border-border bg-surface p-4 active:opacity-70"
    >
      <IconBadge icon={icon} tone={read ? 'neutral' : tone} />
      <View className="flex-1 gap-1">
        <Text weight={read ? 'normal' : 'bold'} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {body.replace(/\s+/g, ' ')}
        </Text>
        <Text variant="caption" color="muted">
          {details}
        </Text>
      </View>
      {!read && <View className="mt-2 h-2.5 w-2.5 rounded-full bg-signal" />}
    </Pressable>
  );
});
