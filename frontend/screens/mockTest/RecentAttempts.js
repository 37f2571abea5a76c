import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useMockHistoryStore } from '../../stores/mockHistoryStore';
import { AttemptRow } from './AttemptRow';
import { ScoreTrend } from './ScoreTrend';

const RECENT_ATTEMPT_COUNT = 3;

export function RecentAttempts({ vehicleKind }) {
  const { t } = useLocale();
  const attempts = useMockHistoryStore((state) => state.attempts);
  return (
    <>
      <SectionHeader
        title={t('mockTest.history.title')}
        actionLabel={attempts.length > RECENT_ATTEMPT_COUNT && t('mockTest.history.viewAll')}
        onAction={() => openScreen('MockHistory')}
      />
      <ScoreTrend attempts={attempts} vehicleKind={vehicleKind} />
      <ListCard>
        {attempts.length === 0 && (
          <ListRow icon="trending-up" title={t('mockTest.history.empty')} subtitle={t('mockTest.history.emptyHint')} />
        )}
        {attempts.slice(0, RECENT_ATTEMPT_COUNT).map((attempt) => (
          <AttemptRow key={attempt.id} attempt={attempt} />
        ))}
      </ListCard>
    </>
  );
}
