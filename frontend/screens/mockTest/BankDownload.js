import { View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { SkeletonCards } from '../../components/Skeleton';
import { useLocale } from '../../locales/useLocale';
import { useDownloadFraction } from '../../stores/bankDownloadStore';

/** The state of a bank that is not on the phone yet. */
export function BankDownload({ bankKey, hasFailed = false }) {
  const { t } = useLocale();
  const fraction = useDownloadFraction(bankKey);
  if (fraction === undefined) {
    return <SkeletonCards count={1} />;
  }
  return (
    <ListCard>
      <View>
        <ListRow
          icon="cloud-download-outline"
          tone={hasFailed ? 'warning' : 'info'}
          title={
            hasFailed
              ? t('mockTest.bank.missing')
              : t('mockTest.bank.progress', { percentage: Math.floor(fraction * 100) })
          }
          subtitle={t('mockTest.bank.missingHint')}
        />
        {!hasFailed && <ProgressBar fraction={fraction} className="mb-4 h-1.5" />}
      </View>
    </ListCard>
  );
}
