import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { PickerChip } from '../../components/PickerChip';
import { useLocale } from '../../locales/useLocale';
import { describeTopic } from './describeTopic';

const ALL_TOPICS = '';
const KIND_PREDICATES = {
  all: () => true,
  signs: (question) => question.imageIds.length + question.optionImageIds.length > 0,
  mistakes: (question, latestResults) => latestResults.get(question.id) === 'missed',
};

export const NO_FILTERS = { kind: 'all', topic: ALL_TOPICS };

export function filterQuestions(questions, { kind, topic }, latestResults) {
  return questions.filter(
    (question) => KIND_PREDICATES[kind](question, latestResults) && (topic === ALL_TOPICS || question.topic === topic),
  );
}

export function QuestionFilters({ bank, filters, onChange }) {
  const { t } = useLocale();
  const topics = [...new Set(bank.items.map(({ topic }) => topic))];
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-2"
      >
        <View role="radiogroup" className="flex-row gap-2">
          {Object.keys(KIND_PREDICATES).map((kind) => (
            <Chip
              key={kind}
              label={t(`mockTest.browse.kinds.${kind}`)}
              isSelected={kind === filters.kind}
              onPress={() => onChange({ ...filters, kind })}
            />
          ))}
        </View>
        <PickerChip
          title={t('mockTest.browse.topic')}
          options={[
            { value: ALL_TOPICS, title: t('mockTest.browse.allTopics') },
            ...topics.map((topic) => ({ value: topic, ...describeTopic(topic, t) })),
          ]}
          value={filters.topic}
          isSelected={filters.topic !== ALL_TOPICS}
          onSelect={(topic) => onChange({ ...filters, topic })}
        />
      </ScrollView>
    </View>
  );
}
