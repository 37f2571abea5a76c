import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { surfaceClass: 'border-primary bg-primary', color: 'onPrimary' },
  secondary: { surfaceClass: 'border-border bg-surface', color: 'primary' },
  accent: { surfaceClass: 'border-accent bg-accent', color: 'onAccent' },
  danger: { surfaceClass: 'border-dangerTint bg-dangerTint', color: 'danger' },
  // Not dimmed, because the label of a disabled button says why it is disabled.
  disabled: { surfaceClass: 'border-border bg-surfaceSubtle', color: 'muted' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  className = '',
}) {
  const colors = useColors();
  const { surfaceClass, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`min-h-14 flex-row items-center justify-center gap-2 rounded-2xl border px-5 py-2 active:opacity-70 ${surfaceClass} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <Text weight="bold" color={color} isTabular className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
