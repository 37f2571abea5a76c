import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Pill } from '../../components/Pill';
import { Plate } from '../../components/Plate';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonBlock, SkeletonCards } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useCoach } from '../../hooks/useCoaches';
import { useNow } from '../../hooks/useNow';
import { useLocale } from '../../locales/useLocale';
import { useIsLive } from '../../stores/connectivity';
import { detectLapse, isPositionStale } from '../../utils/coaches';
import { CoachMap } from './CoachMap';

const STALENESS_CHECK_INTERVAL_MS = 5000;
const SECOND_MS = 1000;

export function CoachDetailScreen({ navigation, route }) {
  const { t } = useLocale();
  const query = useCoach(route.params.plate);
  const nowMs = useNow(STALENESS_CHECK_INTERVAL_MS);
  const isStale = query.data !== undefined && isPositionStale(query.data, nowMs);
  const isLive = useIsLive(query) && !isStale;

  if (query.error?.code === 'not_found') {
    return <CoachNotFound onSearch={() => navigation.popTo('Coaches')} />;
  }

  // The map stays outside the scroll view, which would compete with it for drags.
  return (
    <Screen>
      {query.data && <CoachMap coach={query.data} isLive={isLive} />}
      <View className={query.data ? 'shrink' : 'flex-1'}>
        <QueryScrollView query={query} errorTitle={t('coaches.detail.loadError')} skeleton={<CoachSkeleton />}>
          {(coach) => (
            <>
              <LapseBanner lapse={detectLapse(coach)} />
              {isStale && (
                <Banner
                  tone="warning"
                  icon="time-outline"
                  title={t('coaches.detail.staleTitle')}
                  message={t('coaches.detail.staleMessage')}
                />
              )}
              <CoachCard coach={coach} isLive={isLive} />
            </>
          )}
        </QueryScrollView>
      </View>
    </Screen>
  );
}

function CoachNotFound({ onSearch }) {
  const { t } = useLocale();
  return (
    <Screen>
      <ScrollContent>
        <StatusMessage icon="bus-outline" title={t('coaches.emptyTitle')} message={t('coaches.detail.notFoundMessage')}>
          <Button label={t('coaches.detail.searchAgain')} icon="search-outline" onPress={onSearch} />
        </StatusMessage>
      </ScrollContent>
    </Screen>
  );
}

function LapseBanner({ lapse }) {
  const { t } = useLocale();
  return lapse && <Banner tone="danger" title={t(`coaches.lapses.${lapse}`)} message={t('coaches.lapseAdvice')} />;
}

function CoachCard({ coach, isLive }) {
  const { t, localizeField, formatDateTime } = useLocale();
  const ageSeconds = Math.floor((useNow(SECOND_MS) - Date.parse(coach.reportedAt)) / SECOND_MS);
  const age = ageSeconds > 0 ? t('coaches.detail.secondsAgo', { count: ageSeconds }) : t('coaches.detail.justNow');
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Plate plate={coach.plate} size="large" isCoach />
        <Pill
          tone={isLive ? 'success' : 'neutral'}
          label={t(isLive ? 'coaches.detail.live' : 'coaches.detail.notLive')}
        />
      </View>
      <Text weight="bold">{localizeField(coach, 'operator')}</Text>
      <Divider />
      <DetailRow
        label={t(isLive ? 'coaches.detail.speed' : 'coaches.detail.lastSpeed')}
        value={t('coaches.detail.speedValue', { speed: coach.speedKmh })}
      />
      <DetailRow label={t('coaches.detail.reportedAt')} value={isLive ? age : formatDateTime(coach.reportedAt)} />
      <ValidityRow label={t('coaches.detail.inspection')} isValid={coach.inspectionValid} />
      <ValidityRow label={t('coaches.detail.insurance')} isValid={coach.insuranceValid} />
    </Card>
  );
}

function ValidityRow({ label, isValid }) {
  const { t } = useLocale();
  const status = t(isValid ? 'coaches.detail.valid' : 'coaches.detail.lapsed');
  return (
    <DetailRow label={label} spokenValue={status}>
      <Pill tone={isValid ? 'success' : 'danger'} label={status} />
    </DetailRow>
  );
}

function CoachSkeleton() {
  return (
    <SkeletonCards count={1}>
      <SkeletonBlock className="mb-2 h-64" />
      <SkeletonBlock className="h-9 w-2/5" />
      <SkeletonBlock className="h-4 w-3/5" />
      <SkeletonBlock className="h-4 w-4/5" />
    </SkeletonCards>
  );
}
