import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { TONES } from '../../theme/tones';
import { joinDetails, joinLabels } from '../../utils/formatters';
import { getLiveCount, getMaxLiveCount, getQueueLevel, QUEUE_TONES } from '../../utils/queues';
import { describeQueue } from './describeQueue';

export function OfficeQueues({ counters, nowMs }) {
  const { t } = useLocale();
  return (
    <>
      <SectionHeader title={t('offices.detail.queues')} />
      {getMaxLiveCount(counters, nowMs) === undefined ? (
        <Banner
          tone="neutral"
          icon="time-outline"
          title={t('offices.noLiveCounts')}
          message={t('offices.detail.noLiveCountsAdvice')}
        />
      ) : (
        <ListCard>
          {counters.map((counter) => (
            <CounterRow key={counter.name} counter={counter} count={getLiveCount(counter, nowMs)} />
          ))}
        </ListCard>
      )}
    </>
  );
}

function CounterRow({ counter, count }) {
  const { t, localizeField, formatTime } = useLocale();
  const name = localizeField(counter, 'name');
  const level = getQueueLevel(count);
  const tone = QUEUE_TONES[level];
  return (
    <ListRow
      icon="people-outline"
      tone={tone}
      title={name}
      subtitle={joinDetails(t(`offices.levels.${level}`), count !== undefined && formatTime(counter.updatedAt))}
      label={joinLabels(name, describeQueue(count, t))}
      trailing={
        <Text variant="title" color={TONES[tone].color} isTabular>
          {count ?? '–'}
        </Text>
      }
    />
  );
}
