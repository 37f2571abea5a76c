import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ResultScreen } from '../../components/ResultScreen';
import { useLocale } from '../../locales/useLocale';
import { useLatestResults, useMistakeCount } from '../../stores/mockHistoryStore';

/** The score of a practice round, and how many questions of its `topic`, or how many mistakes, are left. */
export function RoundResult({ bankKey, bank, topic, score, questionCount, onContinue }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const latestResults = useLatestResults(bankKey);
  const mistakeCount = useMistakeCount(bankKey, bank);
  const remainingCount = topic
    ? bank.items.filter((question) => question.topic === topic && latestResults.get(question.id) !== 'correct').length
    : mistakeCount;
  const hasRemaining = remainingCount > 0;
  const clearedKey = topic ? 'mockTest.practice.topicCleared' : 'mockTest.practice.cleared';

  return (
    <ResultScreen
      icon={hasRemaining ? 'repeat' : 'checkmark'}
      tone={hasRemaining ? 'info' : 'success'}
      title={t('mockTest.practice.finished')}
      message={hasRemaining ? t('mockTest.practice.remaining', { count: remainingCount }) : t(clearedKey)}
      figure={questionCount > 0 && `${score} / ${questionCount}`}
      actions={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('common.done')}
            variant={hasRemaining ? 'secondary' : 'primary'}
            onPress={() => navigation.goBack()}
            className="grow"
          />
          {hasRemaining && <Button label={t('mockTest.practice.continue')} onPress={onContinue} className="grow-[4]" />}
        </View>
      }
    />
  );
}
