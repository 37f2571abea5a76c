import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { joinLabels } from '../../utils/formatters';
import { QuestionImage } from './QuestionImage';

/** A question with its right answer alone. The picture is that answer's, or else the question's first. */
export function QuestionCard({ question, images, locale, onPress }) {
  const { t } = useLocale();
  const { options, answerIndex, textAfterOptions, imageIds, optionImageIds } = question;
  const text = question.text || t('mockTest.question.imagePrompt', { lng: locale });
  const answerText = [options[answerIndex] || t('mockTest.browse.pictureAnswer'), textAfterOptions].join(' ').trim();
  const imageId = optionImageIds[answerIndex] ?? imageIds[0];

  return (
    <Pressable
      role="button"
      aria-label={joinLabels(text, t('mockTest.question.verdicts.correct'), answerText)}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-2xl border border-border bg-surface p-4 active:opacity-70"
    >
      {Boolean(imageId) && (
        <QuestionImage
          dataUri={images[imageId]}
          label={t('mockTest.question.image')}
          className="h-20 w-20 rounded-xl p-1"
        />
      )}
      <View className="flex-1 gap-1.5">
        <Text>{text}</Text>
        <View className="flex-row gap-1.5">
          <Icon name="checkmark-circle" size={20} color="success" />
          <Text variant="small" weight="bold" color="success" className="flex-1">
            {answerText}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
