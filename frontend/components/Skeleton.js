import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useLocale } from '../locales/useLocale';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** Pulses its placeholder shapes. Reanimated skips the animation under the reduced-motion setting. */
export function Skeleton({ children }) {
  const { t } = useLocale();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={animatedStyle}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

/** `className` sets the size. */
export function SkeletonBlock({ className }) {
  return <View className={`rounded-lg bg-border ${className}`} />;
}

/** `count` cards, each holding `children`: by default a title and two lines. */
export function SkeletonCards({ count = 3, children = <TextBlocks /> }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-2">
          {children}
        </Card>
      ))}
    </Skeleton>
  );
}

function TextBlocks() {
  return (
    <>
      <SkeletonBlock className="h-5 w-2/5" />
      <SkeletonBlock className="h-3.5 w-4/5" />
      <SkeletonBlock className="h-3.5 w-3/5" />
    </>
  );
}
