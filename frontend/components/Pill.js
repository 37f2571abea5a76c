import { View } from 'react-native';
import { TONES } from '../theme/tones';
import { Text } from './Text';

/** A status, in words as well as color. */
export function Pill({ label, tone = 'neutral' }) {
  const { background, color } = TONES[tone];
  return (
    <View className={`shrink rounded-xl px-2.5 py-1 ${background}`}>
      <Text variant="caption" weight="bold" color={color}>
        {label}
      </Text>
    </View>
  );
}
