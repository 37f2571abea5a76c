import { ListCard } from '../../components/ListCard';
import { SectionHeader } from '../../components/SectionHeader';
import { useAttemptQuestions, useQuestionBank } from '../../hooks/useMockTest';
import { useLocale } from '../../locales/useLocale';
import { findWeakestTopics } from '../../utils/study';
import { TopicRow } from './TopicRow';

/** The weakest topics of a graded `attempt`, except those that a newer bank no longer has. */
export function WeakTopics({ attempt }) {
  const { t } = useLocale();
  const { data: questionSet } = useAttemptQuestions(attempt.id);
  const { data: bank } = useQuestionBank(attempt);
  const topicScores = findWeakestTopics(questionSet?.items ?? [], attempt.answers).filter(({ topic }) =>
    bank?.items.some((question) => question.topic === topic),
  );
  if (topicScores.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('mockTest.result.weakTopics')} />
      <ListCard>
        {topicScores.map((topicScore) => (
          <TopicRow key={topicScore.topic} bankKey={attempt} topicScore={topicScore} />
        ))}
      </ListCard>
    </>
  );
}
