import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SkeletonCards } from '../../components/Skeleton';
import { useLocale } from '../../locales/useLocale';
import { useMistakes } from '../../stores/mockHistoryStore';
import { formatNumber } from '../../utils/formatters';
import { openPractice } from './openPractice';

/** Says which questions are on the phone, and offers practice of those that the user got wrong. */
export function BankStatus({ bankKey, query }) {
  const { t } = useLocale();
  if (query.data) {
    return <BankRows bankKey={bankKey} bank={query.data} />;
  }
  if (query.isError) {
    return (
      <ListCard>
        <ListRow
          icon="cloud-download-outline"
          tone="warning"
          title={t('mockTest.bank.missing')}
          subtitle={t('mockTest.bank.missingHint')}
        />
      </ListCard>
    );
  }
  return <SkeletonCards count={1} />;
}

function BankRows({ bankKey, bank }) {
  const { t } = useLocale();
  const mistakeCount = useMistakes(bankKey, bank).length;
  return (
    <ListCard>
      {mistakeCount > 0 && (
        <ListRow
          icon="repeat"
          tone="accent"
          title={t('mockTest.practice.title')}
          subtitle={t('mockTest.practice.remaining', { count: mistakeCount })}
          onPress={() => openPractice(bankKey)}
        />
      )}
      <ListRow
        icon="cloud-done-outline"
        tone="success"
        title={t(`mockTest.bank.${bank.source}.title`, { questionCount: formatNumber(bank.items.length) })}
        subtitle={t(`mockTest.bank.${bank.source}.hint`)}
      />
    </ListCard>
  );
}
