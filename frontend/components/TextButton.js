import { Pressable } from 'react-native';
import { Text } from './Text';

/** A secondary action in the link color, with a full-size touch target. */
export function TextButton({ label, onPress, className = '' }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-h-11 min-w-11 shrink items-center justify-center active:opacity-70 ${className}`}
    >
      <Text variant="small" weight="bold" color="link" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
