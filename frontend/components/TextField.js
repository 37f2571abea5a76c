import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { useLocale } from '../locales/useLocale';
import { useColors } from '../theme/useColors';
import { FieldError } from './FieldError';
import { Text } from './Text';

function getBorderClass(hasError, isFocused) {
  if (hasError) {
    return 'border-danger';
  }
  return isFocused ? 'border-primary' : 'border-border';
}

/**
 * A labelled input bound to react-hook-form. The form's error messages are translation keys.
 * Other props go to the TextInput.
 *
 * @param {object} props
 * @param {(text: string) => string} [props.mask] Rewrites the text as it is typed. Only for fields with an ASCII or
 *   number keyboard: rewriting breaks Zhuyin composition on iOS.
 * @param {import('react').ReactNode} [props.labelAction] A TextButton at the end of the label's row.
 */
export function TextField({ control, name, label, labelAction, hint, mask, ...inputProps }) {
  const { t } = useLocale();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <View className="gap-2">
      <View className="-mb-3 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <Text variant="small" weight="bold" aria-hidden className="shrink py-2">
          {label}
        </Text>
        {labelAction}
      </View>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(mask ? mask(text) : text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        className={`min-h-14 rounded-2xl border bg-field px-4 py-2 text-[16px] text-primary ${getBorderClass(error, isFocused)}`}
        {...inputProps}
      />
      {error && <FieldError message={t(error.message)} />}
      {!error && Boolean(hint) && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
