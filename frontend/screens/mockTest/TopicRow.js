import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { joinLabels } from '../../utils/formatters';
import { PASS_POINTS } from '../../utils/mockTest';
import { getTopicPercentage } from '../../utils/study';
import { describeTopic } from './describeTopic';
import { openPractice } from './openPractice';

/**
 * A topic's score, which opens its practice.
 *
 * @param {{ topicScore: import('../../utils/study').TopicScore }} props
 */
export function TopicRow({ bankKey, topicScore }) {
  const { t } = useLocale();
  const { topic, correctCount, questionCount } = topicScore;
  const { title, subtitle } = describeTopic(topic, t);
  const percentage = getTopicPercentage(topicScore);

  return (
    <Pressable
      role="button"
      aria-label={joinLabels(title, subtitle, t('mockTest.history.score', { score: correctCount, questionCount }))}
      onPress={() => openPractice(bankKey, topic)}
      className="gap-2 py-3 active:opacity-70"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text weight="bold" className="shrink">
              {title}
            </Text>
            <Text variant="small" color="muted" isTabular>
              {correctCount} / {questionCount}
            </Text>
          </View>
          {Boolean(subtitle) && (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
      <ProgressBar
        fraction={percentage / 100}
        color={percentage >= PASS_POINTS ? 'success' : 'caution'}
        className="h-1.5"
      />
    </Pressable>
  );
}
