import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SkeletonBlock, SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { joinLabels } from '../../utils/formatters';
import { getPointLevel, SUSPENSION_POINTS } from '../../utils/points';

const FILL_CLASSES = { normal: 'bg-primary', warning: 'bg-accent', suspension: 'bg-danger' };

/** @param {{ licence: import('../../services/api-types').components['schemas']['LicencePoints'] }} props */
export function PointsCard({ licence }) {
  const { t, localizeField } = useLocale();
  const { totalPoints } = licence;
  const title = localizeField(licence, 'class');
  return (
    <Card accessible aria-label={joinLabels(title, t('points.spokenTotal', { totalPoints }))} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="bold" className="min-w-[45%] flex-1">
          {title}
        </Text>
        <View className="flex-row items-baseline gap-1">
          <Text variant="title" isTabular>
            {totalPoints}
          </Text>
          <Text variant="small" color="muted">
            {t('points.limit')}
          </Text>
        </View>
      </View>
      <PointsGauge totalPoints={totalPoints} />
    </Card>
  );
}

function PointsGauge({ totalPoints }) {
  const fillClass = FILL_CLASSES[getPointLevel(totalPoints)];
  return (
    <View className="flex-row gap-1">
      {Array.from({ length: SUSPENSION_POINTS }, (_, index) => (
        <View key={index} className={`h-2.5 flex-1 rounded ${index < totalPoints ? fillClass : 'bg-border'}`} />
      ))}
    </View>
  );
}

export function PointsSkeleton() {
  return (
    <SkeletonCards count={2}>
      <View className="flex-row justify-between py-1">
        <SkeletonBlock className="h-5 w-2/5" />
        <SkeletonBlock className="h-5 w-1/5" />
      </View>
      <PointsGauge totalPoints={0} />
    </SkeletonCards>
  );
}
