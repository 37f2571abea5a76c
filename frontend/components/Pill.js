import { View } from 'react-native';
import { getBorderClass, TONES } from '../theme/tones';
import { Text } from './Text';

/** A status, in words as well as color. */
export function Pill({ label, tone = 'neutral' }) {
  const { background, color } = TONES[tone];
  return (
    <View className={`shrink rounded-xl border px-[9px] py-[3px] ${background} ${getBorderClass(tone)}`}>
      <Text variant="caption" weight="bold" color={color}>
        {label}
      </Text>
    </View>
  );
}
