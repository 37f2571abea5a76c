import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { palettes } from '../../theme/palettes';

const WIDTH = 390;
const HEIGHT = 200;
const PIECE_COUNT = 38;
const FALL_DISTANCE = 70;
const FALL = { duration: 1200, easing: Easing.out(Easing.cubic) };
const { accent, success, danger, primary } = palettes.dark;
const COLORS = [accent, success, danger, primary];

// Multiples of irrational numbers scatter the pieces evenly, and the same way on each render.
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  x: ((index * Math.SQRT2) % 1) * WIDTH,
  y: 14 + ((index * index * Math.E) % 1) * (HEIGHT - 28),
  angle: index * 47,
  fill: COLORS[index % COLORS.length],
  opacity: 1 - (index % 3) * 0.28,
}));

/** Fills its parent and falls into position once. Reanimated skips that under the reduced-motion setting. */
export function Confetti() {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * FALL_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, FALL));
  }, [progress]);

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMax slice">
        {PIECES.map(({ x, y, angle, ...paint }, index) => (
          <Rect
            key={index}
            width={14}
            height={6}
            rx={3}
            transform={`translate(${x} ${y}) rotate(${angle})`}
            {...paint}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}
