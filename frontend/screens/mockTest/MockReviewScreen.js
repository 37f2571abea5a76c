import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Screen } from '../../components/Screen';
import { useContentStyle } from '../../components/ScrollContent';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useQuestionBank } from '../../hooks/useMockTest';
import { useLocale } from '../../locales/useLocale';
import { useGradedAttempt, useMistakeCount } from '../../stores/mockHistoryStore';
import { AnswerPill } from './AnswerPill';
import { AttemptQuestions } from './AttemptQuestions';
import { openPractice } from './openPractice';
import { QuestionView } from './QuestionView';

export function MockReviewScreen({ route }) {
  const attempt = useGradedAttempt(route.params.attemptId);
  return (
    <Screen>
      {attempt && (
        <AttemptQuestions attemptId={attempt.id}>
          {(questionSet) => <ReviewList attempt={attempt} questionSet={questionSet} />}
        </AttemptQuestions>
      )}
    </Screen>
  );
}

function ReviewList({ attempt, questionSet: { items, images } }) {
  const { t } = useLocale();
  const contentStyle = useContentStyle();
  const hasMistakes = useMistakeCount(attempt, useQuestionBank(attempt).data) > 0;
  const allRows = items.map((question, index) => ({ question, number: index + 1, answer: attempt.answers[index] }));
  const rowsByFilter = { mistakes: allRows.filter((row) => row.answer !== row.question.answerIndex), all: allRows };
  const [filter, setFilter] = useState(rowsByFilter.mistakes.length > 0 ? 'mistakes' : 'all');
  const filterOptions = Object.entries(rowsByFilter).map(([value, rows]) => ({
    value,
    label: t(`mockTest.review.filters.${value}`, { questionCount: rows.length }),
  }));

  const renderRow = ({ item: { question, number, answer } }) => (
    <View className="gap-2 pb-6">
      <View accessible className="flex-row items-center justify-between gap-3">
        <Text variant="small" weight="bold" color="muted">
          {t('mockTest.question.number', { number })}
        </Text>
        <AnswerPill question={question} answer={answer} />
      </View>
      <QuestionView question={question} images={images} locale={attempt.locale} answer={answer} isRevealed />
    </View>
  );

  return (
    <>
      <SegmentedTabs options={filterOptions} value={filter} onChange={setFilter} className="px-4 pb-2 pt-1.5" />
      <FlatList
        key={filter}
        data={rowsByFilter[filter]}
        keyExtractor={(row) => row.question.id}
        renderItem={renderRow}
        initialNumToRender={3}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={<StatusMessage icon="checkmark" tone="success" title={t('mockTest.review.noMistakes')} />}
      />
      {hasMistakes && (
        <Footer>
          <Button label={t('mockTest.practice.title')} icon="repeat" onPress={() => openPractice(attempt)} />
        </Footer>
      )}
    </>
  );
}
