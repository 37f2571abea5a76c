import { Pressable, ScrollView, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { joinLabels } from '../../utils/formatters';
import { countAnswered } from '../../utils/mockTest';

/**
 * The grid of questions. With `isConfirming` it lists only the blanks, if any, and asks whether to submit.
 * One sheet serves both steps, because iOS cannot present a modal while another is closing.
 */
export function OverviewSheet({ isVisible, isConfirming, answers, currentIndex, onSelect, onSubmit, onClose }) {
  const { t } = useLocale();
  const answeredCount = countAnswered(answers);
  const indexes = [...answers.keys()].filter((index) => !isConfirming || answers[index] === null);
  const confirmationGroup = answeredCount < answers.length ? 'mockTest.blanks' : 'mockTest.complete';
  const textGroup = isConfirming ? confirmationGroup : 'mockTest.overview';

  function selectQuestion(index) {
    onSelect(index);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={t(`${textGroup}.title`, { count: indexes.length })} onClose={onClose}>
      <ScrollView alwaysBounceVertical={false}>
        <Text color="muted" className="mb-2">
          {isConfirming
            ? t(`${textGroup}.message`)
            : t('mockTest.answeredCount', { answeredCount, questionCount: answers.length })}
        </Text>
        <View className="-mx-1 flex-row flex-wrap">
          {indexes.map((index) => (
            <QuestionCell
              key={index}
              number={index + 1}
              isAnswered={answers[index] !== null}
              isCurrent={index === currentIndex}
              onPress={() => selectQuestion(index)}
            />
          ))}
        </View>
      </ScrollView>
      <View className="gap-2 pt-3">
        <Button label={t(`${textGroup}.submit`)} onPress={onSubmit} />
        {isConfirming && <Button label={t('mockTest.attempt.keepAnswering')} variant="secondary" onPress={onClose} />}
      </View>
    </BottomSheet>
  );
}

function QuestionCell({ number, isAnswered, isCurrent, onPress }) {
  const { t } = useLocale();
  const status = t(isAnswered ? 'mockTest.statuses.answered' : 'mockTest.statuses.blank');
  const fillClass = isAnswered ? 'bg-primary' : 'bg-surfaceSubtle';
  const borderClass = isCurrent ? 'border-link' : 'border-transparent';
  return (
    <Pressable
      role="button"
      aria-label={joinLabels(t('mockTest.question.number', { number }), status)}
      aria-selected={isCurrent}
      onPress={onPress}
      className={`w-1/5 rounded-2xl border-2 p-0.5 active:opacity-70 ${borderClass}`}
    >
      <View className={`min-h-10 items-center justify-center rounded-xl ${fillClass}`}>
        <Text weight="bold" color={isAnswered ? 'onPrimary' : 'primary'} isTabular>
          {number}
        </Text>
      </View>
    </Pressable>
  );
}
