import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/useColors';

export function Logo({ size = 56 }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 56 56" fill="none" strokeWidth={5} strokeLinecap="round" aria-hidden>
      <Rect width={56} height={56} rx={16} fill={colors.surfaceInverse} />
      <Path d="M29 12 C29 28 16 28 16 44" stroke={colors.onInverse} />
      <Path d="M40 12 C40 28 27 28 27 44" stroke={colors.accent} />
    </Svg>
  );
}
