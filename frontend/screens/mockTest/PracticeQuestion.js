import { useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useScreenReaderMessage } from '../../components/useScreenReaderMessage';
import { useLocale } from '../../locales/useLocale';
import { AnswerPill } from './AnswerPill';
import { QuestionView } from './QuestionView';

/** Takes one answer, then reveals the right one. `answer` is null until then. */
export function PracticeQuestion({ question, images, locale, number, questionCount, answer, onAnswer, onNext }) {
  const { t } = useLocale();
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const isAnswered = answer !== null;
  const nextLabel = t(number === questionCount ? 'mockTest.practice.finish' : 'mockTest.attempt.next');
  useScreenReaderMessage(isAnswered && t(`mockTest.statuses.${answer === question.answerIndex ? 'correct' : 'wrong'}`));

  function scrollToExplanation() {
    if (isAnswered) {
      scrollRef.current.scrollToEnd({ animated: !isMotionReduced });
    }
  }

  return (
    <Screen>
      <View className="gap-2 px-4 pb-1.5">
        <View accessible className="min-h-6 flex-row items-center justify-between gap-3">
          <Text variant="small" weight="bold" color="muted" isTabular className="shrink">
            {t('mockTest.question.position', { number, questionCount })}
          </Text>
          {isAnswered && <AnswerPill question={question} answer={answer} />}
        </View>
        <ProgressBar fraction={number / questionCount} className="h-1" />
      </View>
      <ScrollContent ref={scrollRef} onContentSizeChange={scrollToExplanation}>
        <QuestionView
          question={question}
          images={images}
          locale={locale}
          answer={answer}
          isRevealed={isAnswered}
          onAnswer={onAnswer}
        />
      </ScrollContent>
      <Footer>
        <Button
          label={isAnswered ? nextLabel : t('mockTest.practice.chooseAnswer')}
          isDisabled={!isAnswered}
          onPress={onNext}
        />
      </Footer>
    </Screen>
  );
}
