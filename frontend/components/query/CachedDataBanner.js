import { ActivityIndicator } from 'react-native';
import { useLocale } from '../../locales/useLocale';
import { useIsLive, useIsOnline } from '../../stores/connectivity';
import { useColors } from '../../theme/useColors';
import { countDaysUntil } from '../../utils/dates';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';

/** Says when the data was fetched, while the phone is offline or the last refetch has failed. */
export function CachedDataBanner({ query }) {
  const { t, formatDateTime, formatTime } = useLocale();
  const colors = useColors();
  const isOnline = useIsOnline();
  const isLive = useIsLive(query);
  if (isLive) {
    return null;
  }

  const message =
    countDaysUntil(query.dataUpdatedAt) === 0
      ? t('common.updatedToday', { time: formatTime(query.dataUpdatedAt) })
      : t('common.updatedAt', { time: formatDateTime(query.dataUpdatedAt) });
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t(isOnline ? 'common.refreshFailed' : 'common.offline')}
      message={message}
    >
      {isOnline && query.isFetching && <ActivityIndicator color={colors.muted} />}
      {isOnline && !query.isFetching && (
        <IconButton icon="refresh" label={t('common.retry')} onPress={() => query.refetch()} />
      )}
    </Banner>
  );
}
