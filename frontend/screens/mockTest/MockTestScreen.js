import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Footer } from '../../components/Footer';
import { CachedDataBanner } from '../../components/query/CachedDataBanner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useMockOptions, useQuestionBank, useStartAttempt } from '../../hooks/useMockTest';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useMockAttemptStore } from '../../stores/mockAttemptStore';
import { ActiveAttemptCard } from './ActiveAttemptCard';
import { BankDownload } from './BankDownload';
import { ReadinessCard } from './ReadinessCard';
import { RecentAttempts } from './RecentAttempts';
import { TestOptions } from './TestOptions';
import { TopicList } from './TopicList';

const openAttempt = (attemptId) => openScreen('MockAttempt', { attemptId });

export function MockTestScreen() {
  const { t } = useLocale();
  const options = useMockOptions();
  const bankQuery = useQuestionBank(options);
  const activeAttemptId = useMockAttemptStore((state) => state.attempt?.id);

  return (
    <Screen>
      <ScrollContent>
        {activeAttemptId ? (
          <ActiveAttemptCard />
        ) : (
          <>
            {bankQuery.data && <CachedDataBanner query={bankQuery} />}
            <TestOptions options={options} />
            <ReadinessCard options={options} bank={bankQuery.data} />
            {bankQuery.data ? (
              <TopicList bankKey={options} bank={bankQuery.data} />
            ) : (
              <BankDownload bankKey={options} hasFailed={bankQuery.isError} />
            )}
          </>
        )}
        <RecentAttempts vehicleKind={options.class} />
      </ScrollContent>
      <Footer>
        {activeAttemptId ? (
          <Button label={t('mockTest.active.resume')} onPress={() => openAttempt(activeAttemptId)} />
        ) : (
          <StartAction options={options} bankQuery={bankQuery} />
        )}
      </Footer>
    </Screen>
  );
}

function StartAction({ options, bankQuery }) {
  const { t } = useLocale();
  const startAttempt = useStartAttempt({ onSuccess: openAttempt });
  const bank = bankQuery.data;

  if (bank) {
    return (
      <>
        <ErrorBanner error={startAttempt.error} />
        <Button
          label={t('mockTest.start')}
          isLoading={startAttempt.isPending}
          onPress={() => startAttempt.mutate({ bank, options })}
        />
      </>
    );
  }
  if (bankQuery.isError) {
    return (
      <>
        <ErrorBanner error={bankQuery.error} />
        <Button label={t('mockTest.bank.retry')} icon="refresh" onPress={() => bankQuery.refetch()} />
      </>
    );
  }
  return <Button label={t('mockTest.bank.downloading')} isDisabled isLoading />;
}
