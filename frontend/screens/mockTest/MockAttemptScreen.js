import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useEndAttempt } from '../../hooks/useMockTest';
import { useLocale } from '../../locales/useLocale';
import { answerCurrentQuestion, setQuestionIndex, useMockAttemptStore } from '../../stores/mockAttemptStore';
import { useGradedAttempt } from '../../stores/mockHistoryStore';
import { AttemptHeader } from './AttemptHeader';
import { AttemptQuestions } from './AttemptQuestions';
import { OverviewSheet } from './OverviewSheet';
import { QuestionView } from './QuestionView';

export function MockAttemptScreen({ navigation, route }) {
  const { attemptId } = route.params;
  const { attempt, questionIndex } = useMockAttemptStore();
  const isActive = attempt?.id === attemptId;
  const isGraded = Boolean(useGradedAttempt(attemptId));
  const isFocused = useIsFocused();

  // Waits for focus, because `replace` acts on the top screen, and a link can open one above the test.
  useEffect(() => {
    if (isActive || !isFocused) {
      return;
    }
    if (isGraded) {
      navigation.replace('MockResult', { attemptId });
    } else {
      navigation.goBack();
    }
  }, [isActive, isFocused, isGraded, attemptId, navigation]);

  return <Screen>{isActive && <ActiveAttempt attempt={attempt} questionIndex={questionIndex} />}</Screen>;
}

function ActiveAttempt({ attempt, questionIndex }) {
  const { t } = useLocale();
  const { submitAttempt } = useEndAttempt();
  const [sheet, setSheet] = useState({ isVisible: false, isConfirming: false });
  const answer = attempt.answers[questionIndex];
  const isLastQuestion = questionIndex === attempt.answers.length - 1;

  // Submit takes the position of Next, so it always asks: the second tap of a double tap must not grade the test.
  const requestSubmit = () => setSheet({ isVisible: true, isConfirming: true });

  return (
    <>
      <AttemptHeader
        attempt={attempt}
        questionIndex={questionIndex}
        onOpenOverview={() => setSheet({ isVisible: true, isConfirming: false })}
        onTimeout={submitAttempt}
      />
      <AttemptQuestions attemptId={attempt.id}>
        {({ items, images }) => (
          <ScrollContent key={questionIndex}>
            <QuestionView
              question={items[questionIndex]}
              images={images}
              locale={attempt.locale}
              answer={answer}
              onAnswer={answerCurrentQuestion}
            />
          </ScrollContent>
        )}
      </AttemptQuestions>
      <Footer>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('mockTest.attempt.previous')}
            variant="secondary"
            isDisabled={questionIndex === 0}
            onPress={() => setQuestionIndex(questionIndex - 1)}
          />
          {isLastQuestion ? (
            <Button label={t('mockTest.attempt.submit')} variant="accent" className="grow" onPress={requestSubmit} />
          ) : (
            <Button
              label={t(answer === null ? 'mockTest.attempt.skip' : 'mockTest.attempt.next')}
              variant={answer === null ? 'secondary' : 'primary'}
              className="grow"
              onPress={() => setQuestionIndex(questionIndex + 1)}
            />
          )}
        </View>
      </Footer>
      <OverviewSheet
        {...sheet}
        answers={attempt.answers}
        currentIndex={questionIndex}
        onSelect={setQuestionIndex}
        onSubmit={sheet.isConfirming || !attempt.answers.includes(null) ? submitAttempt : requestSubmit}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
      <LeaveGuard
        title={t('mockTest.leave.title')}
        message={t('mockTest.active.hint')}
        confirmLabel={t('mockTest.leave.confirm')}
        cancelLabel={t('mockTest.attempt.keepAnswering')}
      />
    </>
  );
}
