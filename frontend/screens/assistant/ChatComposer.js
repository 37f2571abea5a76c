import { useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { useLocale } from '../../locales/useLocale';
import { useColors } from '../../theme/useColors';
import { MAX_QUESTION_LENGTH } from '../../utils/chatText';

/** `isDisabled` stops sending, not typing. */
export function ChatComposer({ isDisabled, onSend }) {
  const { t } = useLocale();
  const colors = useColors();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const isTooLong = text.length > MAX_QUESTION_LENGTH;
  const canSend = !isDisabled && !isTooLong && text.length > 0;

  function submitDraft() {
    if (canSend) {
      onSend({ text });
      setDraft('');
    }
  }

  // The input has no maxLength and its value is never rewritten: either breaks Zhuyin composition on iOS.
  return (
    <>
      {isTooLong && <FieldError message={t('assistant.tooLong', { maxLength: MAX_QUESTION_LENGTH })} />}
      <View className="flex-row items-end gap-3">
        <TextInput
          aria-label={t('assistant.inputLabel')}
          placeholder={t('assistant.inputLabel')}
          placeholderTextColor={colors.muted}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={submitDraft}
          multiline
          submitBehavior="submit"
          enterKeyHint="send"
          maxFontSizeMultiplier={2}
          className="max-h-32 min-h-12 flex-1 rounded-2xl border border-border bg-field px-4 py-3 text-[16px] text-primary"
        />
        <Pressable
          role="button"
          aria-label={t('assistant.send')}
          disabled={!canSend}
          onPress={submitDraft}
          className={`h-12 w-12 items-center justify-center rounded-full active:opacity-70 ${canSend ? 'bg-primary' : 'bg-surfaceSubtle'}`}
        >
          <Icon name="arrow-up" color={canSend ? 'onPrimary' : 'muted'} />
        </Pressable>
      </View>
    </>
  );
}
