import { useEffect } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useScreenReaderMessage } from '../../components/useScreenReaderMessage';
import { useNow } from '../../hooks/useNow';
import { useLocale } from '../../locales/useLocale';
import { useColors } from '../../theme/useColors';
import { formatCountdown } from '../../utils/formatters';
import { getElapsedMs, TIME_LIMIT_MS } from '../../utils/mockTest';

const SIZE = 56;
const CENTER = SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: 26, strokeWidth: 4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const WARNING_MINUTES = 5;

/** Counts down from `startedAt`. The tick is its own state, so no other component renders each second. */
export function TimerRing({ startedAt, onTimeout }) {
  const { t } = useLocale();
  const colors = useColors();
  const remainingMs = TIME_LIMIT_MS - getElapsedMs(startedAt, useNow(1000));
  const remainingMinutes = Math.ceil(remainingMs / 60_000);
  const isEnding = remainingMinutes <= WARNING_MINUTES;
  const color = isEnding ? 'danger' : 'primary';
  const label = t('mockTest.attempt.minutesLeft', { count: remainingMinutes });
  useScreenReaderMessage(isEnding && remainingMs > 0 ? label : null);

  useEffect(() => {
    if (remainingMs === 0) {
      onTimeout();
    }
  }, [remainingMs, onTimeout]);

  return (
    <View accessible role="timer" aria-label={label}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / TIME_LIMIT_MS)}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="caption" weight="bold" color={color} isTabular maxFontSizeMultiplier={1.2}>
          {formatCountdown(remainingMs)}
        </Text>
      </View>
    </View>
  );
}
