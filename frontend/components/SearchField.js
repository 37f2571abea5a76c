import { useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import { useLocale } from '../locales/useLocale';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';

/** `label` is also the placeholder. Other props go to the TextInput. */
export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useLocale();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        enterKeyHint="search"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        className={`min-h-12 rounded-2xl border bg-surface py-2 pl-11 text-[16px] text-primary ${value === '' ? 'pr-3' : 'pr-11'} ${isFocused ? 'border-primary' : 'border-border'}`}
        {...inputProps}
      />
      <View pointerEvents="none" className="absolute left-4">
        <Icon name="search-outline" size={20} color="muted" />
      </View>
      {value !== '' && (
        <Pressable
          role="button"
          aria-label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          className="absolute right-0.5 h-11 w-11 items-center justify-center active:opacity-70"
        >
          <Icon name="close-circle" size={20} color="muted" />
        </Pressable>
      )}
    </View>
  );
}
