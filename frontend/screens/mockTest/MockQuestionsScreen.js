import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, Keyboard, ScrollView, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Screen } from '../../components/Screen';
import { useContentStyle } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useMockOptions } from '../../hooks/useMockTest';
import { useLocale } from '../../locales/useLocale';
import { useLatestResults } from '../../stores/mockHistoryStore';
import { buildQuestionIndex, searchQuestions } from '../../utils/questionSearch';
import { BankQuestions } from './BankQuestions';
import { describeTopic } from './describeTopic';
import { QuestionCard } from './QuestionCard';
import { filterQuestions, NO_FILTERS, QuestionFilters } from './QuestionFilters';
import { QuestionView } from './QuestionView';

/** Every question of the chosen bank, with its answer. */
export function MockQuestionsScreen() {
  const bankKey = useMockOptions();
  return <BankQuestions bankKey={bankKey}>{(bank) => <QuestionBrowser bankKey={bankKey} bank={bank} />}</BankQuestions>;
}

/** The index is built at the first search, so that opening the screen does not wait for it. */
function useQuestionSearch(bank, searchText) {
  const isSearching = searchText !== '';
  const questionIndex = useMemo(() => isSearching && buildQuestionIndex(bank.items), [bank, isSearching]);
  return isSearching ? searchQuestions(questionIndex, searchText) : bank.items;
}

function QuestionBrowser({ bankKey, bank }) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [openQuestion, setOpenQuestion] = useState(null);
  const appliedSearchText = useDeferredValue(searchText);
  const questions = filterQuestions(useQuestionSearch(bank, appliedSearchText), filters, useLatestResults(bankKey));
  const questionProps = { images: bank.images, locale: bankKey.locale };

  function showQuestion(question) {
    Keyboard.dismiss();
    setOpenQuestion(question);
  }

  return (
    <Screen>
      <View className="px-4 pt-1.5">
        <SearchField label={t('mockTest.browse.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <QuestionFilters bank={bank} filters={filters} onChange={setFilters} />
      <FlatList
        // New results start at the top.
        key={`${filters.kind}:${filters.topic}:${appliedSearchText}`}
        data={questions}
        renderItem={({ item }) => (
          <QuestionCard {...questionProps} question={item} onPress={() => showQuestion(item)} />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={useContentStyle()}
        ListHeaderComponent={
          <Text variant="small" color="muted" aria-live="polite">
            {t('mockTest.questionCount', { count: questions.length })}
          </Text>
        }
        ListEmptyComponent={
          <StatusMessage
            icon="search-outline"
            title={t('mockTest.browse.empty')}
            message={t('mockTest.browse.emptyHint')}
          />
        }
      />
      {openQuestion && (
        <BottomSheet isVisible title={describeTopic(openQuestion.topic, t).title} onClose={() => setOpenQuestion(null)}>
          <ScrollView alwaysBounceVertical={false}>
            <QuestionView {...questionProps} question={openQuestion} answer={null} isRevealed />
          </ScrollView>
        </BottomSheet>
      )}
    </Screen>
  );
}
