import { Platform, Pressable, View } from 'react-native';
import { Text } from './Text';

// VoiceOver has no trait for the tab role, and would not announce a segment as a control.
export const SEGMENT_ROLE = Platform.select({ ios: 'button', default: 'tab' });

/** @param {{ options: { value: string, label: string }[], value: string, onChange: (value: string) => void }} props */
export function SegmentedTabs({ options, value, onChange, className = '' }) {
  return (
    <View role="tablist" className={`flex-row gap-2 ${className}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={SEGMENT_ROLE}
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 items-center justify-center rounded-xl border px-2 py-1 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
          >
            <Text variant="small" weight="bold" color={isSelected ? 'onPrimary' : 'primary'} className="text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
