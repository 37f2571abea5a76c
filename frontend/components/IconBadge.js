import { View } from 'react-native';
import { TONES } from '../theme/tones';
import { Icon } from './Icon';

const SIZES = {
  small: { sizeClass: 'h-10 w-10', iconSize: 20 },
  large: { sizeClass: 'h-[88px] w-[88px]', iconSize: 44 },
};

/** An icon on a tinted circle. */
export function IconBadge({ icon, tone = 'plain', size = 'small' }) {
  const { background, color } = TONES[tone];
  const { sizeClass, iconSize } = SIZES[size];
  return (
    <View className={`items-center justify-center rounded-full ${sizeClass} ${background}`}>
      <Icon name={icon} size={iconSize} color={color} />
    </View>
  );
}
