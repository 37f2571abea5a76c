import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { useColors } from '../../theme/useColors';
import { joinLabels } from '../../utils/formatters';
import { getPoints, PASS_POINTS } from '../../utils/mockTest';

const MAX_POINT_COUNT = 8;
const CHART_HEIGHT = 140;
const CHART_PADDING = 28;
const LABEL_GAP = 7;

/** One class's latest scores, in points. It needs two attempts. */
export function ScoreTrend({ attempts, vehicleKind }) {
  const { t } = useLocale();
  const scores = attempts
    .filter((attempt) => attempt.class === vehicleKind)
    .slice(0, MAX_POINT_COUNT)
    .map(getPoints)
    .reverse();
  if (scores.length < 2) {
    return null;
  }

  const title = t(`mockTest.history.trends.${vehicleKind}`);
  return (
    <Card accessible aria-label={joinLabels(title, ...scores.map(String))} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="bold">{title}</Text>
        <Text variant="caption" weight="bold" color="success">
          {t('mockTest.history.passLine', { passPoints: PASS_POINTS })}
        </Text>
      </View>
      <LineChart scores={scores} />
    </Card>
  );
}

function LineChart({ scores }) {
  const colors = useColors();
  const minScore = Math.min(...scores, PASS_POINTS - 10);
  const getY = (score) => CHART_PADDING + ((100 - score) / (100 - minScore)) * (CHART_HEIGHT - 2 * CHART_PADDING);
  const passY = getY(PASS_POINTS);
  const points = scores.map((score, index) => ({
    x: `${((index + 0.5) * 100) / scores.length}%`,
    y: getY(score),
    score,
    color: score >= PASS_POINTS ? colors.success : colors.danger,
  }));

  return (
    <View>
      <Svg width="100%" height={CHART_HEIGHT} strokeWidth={2}>
        <Line x1="0%" y1={passY} x2="100%" y2={passY} stroke={colors.success} strokeWidth={1} strokeDasharray="4 4" />
        {points.slice(1).map(({ x, y }, index) => (
          <Line key={x} x1={points[index].x} y1={points[index].y} x2={x} y2={y} stroke={colors.primary} />
        ))}
        {points.map(({ x, y, color }) => (
          <Circle key={x} cx={x} cy={y} r={6} fill={color} stroke={colors.surface} />
        ))}
      </Svg>
      <View className="absolute inset-0 flex-row">
        {points.map(({ x, y, score }) => (
          <ScoreLabel key={x} score={score} y={y} />
        ))}
      </View>
    </View>
  );
}

/** Sits on the side of its point that is away from the pass line. */
function ScoreLabel({ score, y }) {
  const position = score >= PASS_POINTS ? { bottom: CHART_HEIGHT - y + LABEL_GAP } : { top: y + LABEL_GAP };
  return (
    <View className="flex-1">
      <View className="absolute w-full" style={position}>
        <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.2} className="text-center">
          {score}
        </Text>
      </View>
    </View>
  );
}
