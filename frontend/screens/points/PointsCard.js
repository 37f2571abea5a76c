import { View } from 'react-native';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { SkeletonBlock, SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { joinLabels } from '../../utils/formatters';

const FILL_CLASSES = { normal: 'bg-primary', warning: 'bg-caution', suspension: 'bg-danger' };

/** @param {{ licence: import('../../services/api-types').components['schemas']['LicencePoints'] }} props */
export function PointsCard({ licence }) {
  const { t, localizeField } = useLocale();
  const { totalPoints, suspensionPoints } = licence;
  const title = localizeField(licence, 'class');
  // Points that release 1.0 cached have no `suspensionPoints`, and so no gauge.
  if (!suspensionPoints) {
    return (
      <Card>
        <DetailRow label={title} value={t('points.added', { count: totalPoints })} />
      </Card>
    );
  }

  const spokenTotal = t('points.spokenTotal', { totalPoints, suspensionPoints });
  return (
    <Card accessible aria-label={joinLabels(title, spokenTotal)} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="bold" className="min-w-[45%] flex-1">
          {title}
        </Text>
        <View className="flex-row items-baseline gap-1">
          <Text variant="title" isTabular>
            {totalPoints}
          </Text>
          <Text variant="small" color="muted">
            {t('points.limit', { suspensionPoints })}
          </Text>
        </View>
      </View>
      <PointsGauge licence={licence} />
    </Card>
  );
}

function PointsGauge({ licence: { totalPoints, suspensionPoints, level } }) {
  const fillClass = FILL_CLASSES[level];
  return (
    <View className="flex-row gap-1">
      {Array.from({ length: suspensionPoints }, (_, index) => (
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
      <SkeletonBlock className="h-2.5 w-full" />
    </SkeletonCards>
  );
}
