import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { joinLabels } from '../../utils/formatters';
import { QuestionImage } from './QuestionImage';

// The border and the padding add up to the same inset in every state.
const IDLE_CLASS = 'border border-border bg-surface p-[13px]';
const SELECTED_CLASS = 'border-2 border-primary bg-surface p-3';
const VERDICTS = {
  correct: { frameClass: 'border-2 border-success bg-successTint p-3', color: 'success', icon: 'checkmark-circle' },
  wrong: { frameClass: 'border-2 border-danger bg-dangerTint p-3', color: 'danger', icon: 'close-circle' },
};

/** @param {{ verdict?: 'correct' | 'wrong' }} props Without `onPress` the option is read-only. */
export function AnswerOption({ number, text, imageUri, isSelected, verdict, onPress }) {
  const { t } = useLocale();
  const verdictStyle = VERDICTS[verdict];
  const verdictLabel = verdict && t(`mockTest.question.verdicts.${verdict}`);
  const frameClass = verdictStyle?.frameClass ?? (isSelected ? SELECTED_CLASS : IDLE_CLASS);
  const imageLabel = t('mockTest.question.image');

  return (
    <Pressable
      role="radio"
      aria-label={joinLabels(number, text || imageLabel, verdictLabel)}
      aria-checked={isSelected}
      disabled={!onPress}
      onPress={onPress}
      className={`min-h-16 flex-row items-center gap-3 rounded-2xl active:opacity-70 ${frameClass}`}
    >
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-surfaceSubtle'}`}
      >
        <Text variant="small" weight="bold" color={isSelected ? 'onPrimary' : 'primary'} maxFontSizeMultiplier={1.4}>
          {number}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        {Boolean(imageUri) && (
          <QuestionImage dataUri={imageUri} label={imageLabel} className="h-24 w-32 rounded-xl p-1" />
        )}
        {Boolean(text) && <Text weight={isSelected ? 'bold' : 'normal'}>{text}</Text>}
        {verdictStyle && (
          <Text variant="caption" weight="bold" color={verdictStyle.color}>
            {verdictLabel}
          </Text>
        )}
      </View>
      {verdictStyle && <Icon name={verdictStyle.icon} color={verdictStyle.color} />}
    </Pressable>
  );
}
