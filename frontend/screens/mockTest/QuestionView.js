import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { AnswerOption } from './AnswerOption';
import { QuestionImage } from './QuestionImage';

// A longer question is set smaller, so that its options stay on the screen.
const MAX_TITLE_LENGTHS = { zh: 30, en: 60 };
const SHORT_WINDOW_HEIGHT = 700;

/**
 * One question in any of its forms. `isRevealed` locks it, and shows the right answer and the explanation.
 *
 * @param {object} props
 * @param {import('../../services/api-types').components['schemas']['Question']} props.question
 * @param {Record<string, string>} props.images Data URIs by image ID.
 * @param {'zh' | 'en'} props.locale The question's language, which can differ from the app's.
 * @param {number | null} props.answer
 */
export function QuestionView({ question, images, locale, answer, isRevealed = false, onAnswer }) {
  const { t } = useLocale();
  const text = question.text || t('mockTest.question.imagePrompt', { lng: locale });
  const isLong = text.length > MAX_TITLE_LENGTHS[locale] || Boolean(question.textAfterOptions);

  function getVerdict(optionIndex) {
    if (optionIndex === question.answerIndex) {
      return 'correct';
    }
    return optionIndex === answer ? 'wrong' : undefined;
  }

  return (
    <View className="gap-3">
      {question.imageIds.length > 0 && <Figures dataUris={question.imageIds.map((id) => images[id])} locale={locale} />}
      <Text role="heading" variant={isLong ? 'heading' : 'title'} className="my-1">
        {text}
      </Text>
      <View role="radiogroup" className="gap-3">
        {question.options.map((optionText, index) => (
          <AnswerOption
            key={index}
            number={index + 1}
            text={optionText}
            imageUri={images[question.optionImageIds[index]]}
            isSelected={index === answer}
            verdict={isRevealed ? getVerdict(index) : undefined}
            onPress={isRevealed ? undefined : () => onAnswer(index)}
          />
        ))}
      </View>
      {Boolean(question.textAfterOptions) && <Text variant="heading">{question.textAfterOptions}</Text>}
      {isRevealed && Boolean(question.explanation) && <Explanation question={question} />}
    </View>
  );
}

function Figures({ dataUris, locale }) {
  const { t } = useLocale();
  const { height } = useWindowDimensions();
  const hasCaptions = dataUris.length > 1;
  const sizeClass = hasCaptions || height < SHORT_WINDOW_HEIGHT ? 'h-32 p-2' : 'h-52 p-6';

  return (
    <View className="flex-row gap-2">
      {dataUris.map((dataUri, index) => (
        <View key={index} className="flex-1 gap-1">
          <QuestionImage
            dataUri={dataUri}
            label={t('mockTest.question.image')}
            className={`rounded-2xl border border-border ${sizeClass}`}
          />
          {hasCaptions && (
            <Text variant="small" weight="bold" className="text-center">
              {t('mockTest.question.figure', { number: index + 1, lng: locale })}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

function Explanation({ question }) {
  const { t } = useLocale();
  return (
    <Card accessible className="gap-1">
      <Text variant="small" weight="bold" color="info">
        {t('mockTest.question.explanation')}
      </Text>
      <Text>{question.explanation}</Text>
      {Boolean(question.article) && (
        <Text variant="small" color="muted">
          {question.article}
        </Text>
      )}
    </Card>
  );
}
