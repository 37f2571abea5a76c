import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { SkeletonBlock, SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { formatNumber, joinDetails, joinLabels } from '../../utils/formatters';
import { compareReadings, MAX_KM_PER_DAY } from '../../utils/mileage';

/** @param {{ readings: import('../../utils/mileage').MileageReading[] }} props At most two, latest first. */
export function Readings({ readings: [latestReading, previousReading], anomalyAdvice }) {
  const { t } = useLocale();
  if (!latestReading) {
    return (
      <ListCard>
        <ListRow icon="analytics-outline" title={t('mileage.empty.title')} subtitle={t('mileage.empty.message')} />
      </ListCard>
    );
  }
  // Release 1.0 cached two readings of one day, which are one inspection.
  if (!previousReading || previousReading.readAt === latestReading.readAt) {
    return (
      <Card className="gap-3">
        <Reading name={t('mileage.latest')} reading={latestReading} />
        <Banner tone="neutral" message={t('mileage.singleReading')} />
      </Card>
    );
  }
  return (
    <ReadingComparison latestReading={latestReading} previousReading={previousReading} anomalyAdvice={anomalyAdvice} />
  );
}

function ReadingComparison({ latestReading, previousReading, anomalyAdvice }) {
  const { t } = useLocale();
  const { distanceKm, dayCount, kmPerDay, anomaly } = compareReadings(previousReading, latestReading);
  const maxKm = Math.max(latestReading.km, previousReading.km, 1);
  const textValues = {
    count: dayCount,
    distanceKm: formatNumber(Math.abs(distanceKm)),
    kmPerDay: formatNumber(Math.round(kmPerDay)),
    maxKmPerDay: formatNumber(MAX_KM_PER_DAY),
  };

  return (
    <>
      <Banner
        tone={anomaly ? 'danger' : 'success'}
        title={t(anomaly ? 'mileage.abnormal' : 'mileage.normal')}
        message={t(`mileage.changes.${anomaly ?? 'normal'}`, textValues)}
      />
      <Card className="gap-5">
        <Reading name={t('mileage.latest')} reading={latestReading}>
          <ProgressBar fraction={latestReading.km / maxKm} color={anomaly ? 'danger' : 'primary'} />
        </Reading>
        <Reading name={t('mileage.previous')} reading={previousReading}>
          <ProgressBar fraction={previousReading.km / maxKm} />
        </Reading>
        {anomaly && (
          <Text variant="small" color="muted">
            {anomalyAdvice}
          </Text>
        )}
      </Card>
    </>
  );
}

function Reading({ name, reading, children }) {
  const { t, formatDate, localizeField } = useLocale();
  const date = formatDate(reading.readAt);
  const km = formatNumber(reading.km);
  const source = localizeField(reading, 'source');

  return (
    <View accessible aria-label={joinLabels(name, `${km} ${t('mileage.km')}`, date, source)} className="gap-1.5">
      <Text variant="small" color="muted">
        {joinDetails(name, date)}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="title" isTabular>
          {km}
        </Text>
        <Text variant="small" color="muted" className="grow">
          {t('mileage.km')}
        </Text>
        <Text variant="caption" color="muted" className="shrink">
          {source}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function ReadingsSkeleton() {
  return (
    <SkeletonCards count={1}>
      {['latest', 'previous'].map((name) => (
        <View key={name} className="gap-2.5 py-1.5">
          <SkeletonBlock className="h-3.5 w-2/5" />
          <SkeletonBlock className="h-6 w-1/3" />
          <SkeletonBlock className="h-2.5 w-full" />
        </View>
      ))}
    </SkeletonCards>
  );
}
