import { View } from 'react-native';
import { useColors } from '../theme/useColors';

/** Decorative: the text beside it states the value. `fraction` is from 0 to 1, and `color` a palette color name. */
export function ProgressBar({ fraction, color = 'primary', className = 'h-2.5' }) {
  const colors = useColors();
  return (
    <View aria-hidden className={`overflow-hidden rounded-full bg-border ${className}`}>
      <View className="h-full rounded-full" style={{ width: `${fraction * 100}%`, backgroundColor: colors[color] }} />
    </View>
  );
}
