import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useLatestResults } from '../../stores/mockHistoryStore';
import { useOpenRounds } from '../../stores/mockPracticeStore';
import { formatNumber, joinDetails } from '../../utils/formatters';
import { listTopicProgress } from '../../utils/study';
import { describeTopic } from './describeTopic';
import { openPractice } from './openPractice';
import { TopicRow } from './TopicRow';

/** The latest open round, the progress in each topic, and where the questions come from. */
export function TopicList({ bankKey, bank }) {
  const { t } = useLocale();
  const latestResults = useLatestResults(bankKey);
  const [latestRound] = useOpenRounds(bankKey, bank);

  return (
    <>
      <SectionHeader
        title={t('mockTest.topics.title')}
        actionLabel={t('mockTest.browse.action')}
        onAction={() => openScreen('MockQuestions')}
      />
      <ListCard>
        {latestRound && <OpenRoundRow bankKey={bankKey} round={latestRound} />}
        {listTopicProgress(bank, latestResults).map((topicScore) => (
          <TopicRow key={topicScore.topic} bankKey={bankKey} topicScore={topicScore} />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="cloud-done-outline"
          tone="success"
          title={t(`mockTest.bank.${bank.source}.title`, { questionCount: formatNumber(bank.items.length) })}
          subtitle={t(`mockTest.bank.${bank.source}.hint`)}
        />
      </ListCard>
    </>
  );
}

function OpenRoundRow({ bankKey, round: { topic, questionIndex, questionIds } }) {
  const { t } = useLocale();
  const position = t('mockTest.question.position', { number: questionIndex + 1, questionCount: questionIds.length });
  return (
    <ListRow
      icon="play"
      tone="accent"
      title={t('mockTest.practice.resume')}
      subtitle={joinDetails(describeTopic(topic, t).title, position)}
      onPress={() => openPractice(bankKey, topic)}
    />
  );
}
