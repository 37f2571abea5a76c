import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const MOVE_DURATION_MS = 800;

/** Returns a position that moves smoothly to each new `{ lat, lng }`. */
export function useAnimatedPosition({ lat, lng }) {
  const [position, setPosition] = useState({ lat, lng });
  const [animatedValue] = useState(() => new Animated.ValueXY({ x: lng, y: lat }));
  const duration = useReducedMotion() ? 0 : MOVE_DURATION_MS;

  useEffect(() => {
    const listenerId = animatedValue.addListener(({ x, y }) => setPosition({ lat: y, lng: x }));
    const animation = Animated.timing(animatedValue, { toValue: { x: lng, y: lat }, duration, useNativeDriver: false });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, lat, lng, duration]);

  return position;
}
