import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useScreenReaderMessage } from '../../components/useScreenReaderMessage';
import { useLocale } from '../../locales/useLocale';
import { joinLabels } from '../../utils/formatters';
import { TimerRing } from './TimerRing';

// The header does not scroll, so a second line would take space from the question.
const MAX_TITLE_FONT_SCALE = 1.4;

export function AttemptHeader({ attempt, questionIndex, onOpenOverview, onTimeout }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const number = questionIndex + 1;
  const questionCount = attempt.answers.length;
  const title = t('mockTest.question.position', { number, questionCount });
  useScreenReaderMessage(title);

  return (
    <View className="gap-2 px-4 pb-1.5 pt-1">
      <View className="flex-row items-center gap-1">
        <View className="w-14">
          <IconButton icon="close" label={t('mockTest.leave.label')} onPress={() => navigation.goBack()} />
        </View>
        <Pressable
          role="button"
          aria-label={joinLabels(title, t('mockTest.overview.title'))}
          onPress={onOpenOverview}
          className="min-h-11 flex-1 items-center justify-center active:opacity-70"
        >
          <Text variant="heading" isTabular maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} className="text-center">
            {title}
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon name="grid-outline" size={12} color="link" />
            <Text variant="caption" weight="bold" color="link" className="shrink">
              {t('mockTest.overview.title')}
            </Text>
          </View>
        </Pressable>
        <TimerRing startedAt={attempt.startedAt} onTimeout={onTimeout} />
      </View>
      <ProgressBar fraction={number / questionCount} className="h-1" />
    </View>
  );
}
