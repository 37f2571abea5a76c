import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonCards } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import { useAttemptQuestions } from '../../hooks/useMockTest';
import { useLocale } from '../../locales/useLocale';

/** Calls `children` with an attempt's stored questions. They are local, so there is no offline state. */
export function AttemptQuestions({ attemptId, children }) {
  const { t } = useLocale();
  const { data: questionSet, isPending } = useAttemptQuestions(attemptId);
  if (questionSet) {
    return children(questionSet);
  }
  return (
    <ScrollContent>
      {isPending ? (
        <SkeletonCards />
      ) : (
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title={t('mockTest.unreadable.title')}
          message={t('mockTest.unreadable.message')}
        />
      )}
    </ScrollContent>
  );
}
