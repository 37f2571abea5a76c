import { Pressable, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SkeletonBlock, SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { TONES } from '../../theme/tones';
import { joinDetails, joinLabels } from '../../utils/formatters';
import { formatDistance } from '../../utils/geography';
import { getLiveCount, getQueueLevel, QUEUE_TONES } from '../../utils/queues';
import { describeQueue } from './describeQueue';

const MIN_TILE_WIDTH = 76;

export function OfficeCard({ office, nowMs }) {
  const { t, localizeField } = useLocale();
  const name = localizeField(office, 'name');
  const details = joinDetails(
    formatDistance(office.distanceKm, t) ?? localizeField(office, 'city'),
    office.kind === 'adjudication' && t('offices.adjudication.label'),
    localizeField(office, 'hours'),
  );
  const queues = office.counters.map((counter) => ({
    id: counter.name,
    name: localizeField(counter, 'name'),
    count: getLiveCount(counter, nowMs),
  }));
  const hasLiveCount = queues.some((queue) => queue.count !== undefined);
  const queueLabels = hasLiveCount
    ? queues.map((queue) => `${queue.name} ${describeQueue(queue.count, t)}`)
    : [t('offices.noLiveCounts')];

  return (
    <Pressable
      role="button"
      aria-label={joinLabels(name, details, ...queueLabels)}
      onPress={() => openScreen('OfficeDetail', { officeId: office.id })}
      className="active:opacity-70"
    >
      <Card className="gap-2.5">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text weight="bold">{name}</Text>
            <Text variant="small" color="muted">
              {details}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
        {hasLiveCount ? (
          <View className="flex-row flex-wrap gap-2">
            {queues.map((queue) => (
              <QueueTile key={queue.id} name={queue.name} count={queue.count} />
            ))}
          </View>
        ) : (
          <View className="flex-row items-center gap-2 rounded-xl bg-surfaceSubtle px-3 py-2.5">
            <Icon name="time-outline" size={18} color="muted" />
            <Text variant="small" color="muted" className="flex-1">
              {t('offices.noLiveCounts')}
            </Text>
          </View>
        )}
      </Card>
    </Pressable>
  );
}

function QueueTile({ name, count }) {
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const { background, color } = TONES[QUEUE_TONES[getQueueLevel(count)]];
  return (
    <View className={`grow rounded-xl px-2.5 py-2 ${background}`} style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}>
      <Text variant="caption" color={color}>
        {name}
      </Text>
      <View className="grow flex-row items-center gap-1">
        {count === undefined ? (
          <Text variant="small" weight="bold" color={color}>
            {t('offices.levels.unavailable')}
          </Text>
        ) : (
          <>
            <Text variant="title" color={color} isTabular>
              {count}
            </Text>
            <Icon name="person" size={13} color={color} />
          </>
        )}
      </View>
    </View>
  );
}

export function OfficeSkeleton() {
  return (
    <SkeletonCards>
      <SkeletonBlock className="h-5 w-2/5" />
      <SkeletonBlock className="h-3.5 w-3/5" />
      <View className="flex-row gap-2">
        <SkeletonBlock className="h-16 flex-1" />
        <SkeletonBlock className="h-16 flex-1" />
        <SkeletonBlock className="h-16 flex-1" />
      </View>
    </SkeletonCards>
  );
}
