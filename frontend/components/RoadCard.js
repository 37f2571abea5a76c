import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme/useColors';

const ROAD_PATH = 'M120 -20 C135 50 105 80 75 110 S30 165 28 220';
// Larger text reaches the road, where yellow markings would make it hard to read.
const MAX_FONT_SCALE_FOR_MARKINGS = 1.2;

/** The dark headline card with the road. Its text uses the `onInverse` and `onInverseMuted` colors. */
export function RoadCard({ className = '', children, ...props }) {
  const colors = useColors();
  const hasLargeText = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_MARKINGS;
  return (
    <View className={`overflow-hidden rounded-3xl bg-surfaceInverse p-5 ${className}`} {...props}>
      <View aria-hidden className="absolute bottom-0 right-0 top-0 w-[45%]">
        <Svg width="100%" height="100%" viewBox="-4 0 160 180" preserveAspectRatio="xMinYMid slice">
          <Path d={ROAD_PATH} stroke={colors.road} strokeWidth={60} fill="none" />
          <Path
            d={ROAD_PATH}
            stroke={hasLargeText ? colors.road : colors.accent}
            strokeWidth={4}
            strokeDasharray="13 15"
            strokeLinecap="round"
            fill="none"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
