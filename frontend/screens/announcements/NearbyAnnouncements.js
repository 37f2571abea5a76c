import { View } from 'react-native';
import { QueryState } from '../../components/query/QueryState';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAnnouncements } from '../../hooks/useAnnouncements';
import { useOrigin } from '../../hooks/useOrigin';
import { useLocale } from '../../locales/useLocale';
import { useIsOnline } from '../../stores/connectivity';
import { LocationPrompt } from '../shared/location/LocationPrompt';
import { OriginButton } from '../shared/location/OriginButton';
import { AnnouncementList } from './AnnouncementList';

export function NearbyAnnouncements() {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const origin = useOrigin();
  const query = useAnnouncements(origin);
  if (origin.locationStatus === 'checking') {
    return null;
  }

  // Offline, a newly chosen region could not be loaded, so the cached list is of more use than the picker.
  const hasOfflineCopy = !isOnline && query.data !== undefined;
  const hasList = Boolean(origin.position) || origin.locationStatus === 'locating' || hasOfflineCopy;

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading" className="shrink">
          {t('announcements.nearby')}
        </Text>
        <OriginButton origin={origin} />
      </View>
      <View className="gap-3">
        {hasList ? (
          <QueryState
            isSection
            query={query}
            errorTitle={t('announcements.loadError')}
            skeleton={<SkeletonCards count={1} />}
          >
            {({ items, nearestOffice }) => <AnnouncementList announcements={items} nearestOffice={nearestOffice} />}
          </QueryState>
        ) : (
          <LocationPrompt origin={origin} />
        )}
      </View>
    </View>
  );
}
