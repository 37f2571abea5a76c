import { Pressable, View } from 'react-native';
import { Icon } from './Icon';

/** `label` is for screen readers; `children` is the visible label, if there is one. */
export function Checkbox({ label, isChecked, onToggle, className = '', children }) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onToggle}
      className={`min-h-11 min-w-11 flex-row gap-3 active:opacity-70 ${className}`}
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-lg border-[1.5px] ${isChecked ? 'border-primary bg-primary' : 'border-muted bg-transparent'}`}
      >
        {isChecked && <Icon name="checkmark" size={18} color="onPrimary" />}
      </View>
      {children}
    </Pressable>
  );
}
