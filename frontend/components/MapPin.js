import { View } from 'react-native';
import { TONES } from '../theme/tones';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';

/** The face of a map marker. It shows `count` if there is one, and `icon` otherwise. */
export function MapPin({ icon, count, tone = 'accent', isSelected = false }) {
  const colors = useColors();
  const { background, color } = isSelected ? { background: 'bg-primary', color: 'onPrimary' } : TONES[tone];
  return (
    <View collapsable={false} className="h-11 w-11 items-center justify-center">
      <View
        className={`items-center justify-center rounded-full border-2 ${background} ${isSelected || tone === 'accent' ? 'h-11 w-11' : 'h-8 w-8'}`}
        style={{ borderColor: colors[color] }}
      >
        {count === undefined ? (
          <Icon name={icon} size={18} color={color} />
        ) : (
          <Text variant="small" weight="extrabold" color={color} isTabular maxFontSizeMultiplier={1}>
            {count}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A small marker face, for a scale at which pins would cover each other. */
export function MapDot({ tone }) {
  const colors = useColors();
  const { background, color } = TONES[tone];
  return (
    <View collapsable={false} className="h-11 w-11 items-center justify-center">
      <View className={`h-3.5 w-3.5 rounded-full border-[3px] ${background}`} style={{ borderColor: colors[color] }} />
    </View>
  );
}
