import { View } from 'react-native';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useScreenReaderMessage } from '../../components/useScreenReaderMessage';
import { useLocale } from '../../locales/useLocale';

/** `error` is the cause of the failure, where it is still known. */
export function QuestionBubble({ text, hasFailed, error, onRetry }) {
  const { t, describeError } = useLocale();
  const errorMessage = error ? describeError(error) : null;
  useScreenReaderMessage(errorMessage);

  return (
    <View className="items-end gap-1">
      <View className="max-w-[85%] rounded-2xl rounded-br bg-primary px-4 py-3">
        <Text selectable color="onPrimary" aria-label={t('assistant.questionLabel', { text })}>
          {text}
        </Text>
      </View>
      {hasFailed && (
        <View className="max-w-[85%] flex-row flex-wrap items-center justify-end gap-x-3">
          <Text variant="small" color="danger" className="shrink text-right">
            {errorMessage ?? t('assistant.notSent')}
          </Text>
          <View>
            <TextButton label={t('common.retry')} onPress={onRetry} />
          </View>
        </View>
      )}
    </View>
  );
}
