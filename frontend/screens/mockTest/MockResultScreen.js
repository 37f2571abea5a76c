import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ResultScreen } from '../../components/ResultScreen';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useGradedAttempt } from '../../stores/mockHistoryStore';
import { formatCountdown, joinDetails } from '../../utils/formatters';
import { countAnswered, formatScore, getPassMark, getPoints, PASS_POINTS, TIME_LIMIT_MS } from '../../utils/mockTest';
import { describeVerdict } from './describeVerdict';
import { WeakTopics } from './WeakTopics';

export function MockResultScreen({ navigation, route }) {
  const { t } = useLocale();
  const { attemptId } = route.params;
  const attempt = useGradedAttempt(attemptId);
  // "Clear local data" can erase the attempt while this screen is lower in the stack.
  if (!attempt) {
    return null;
  }

  const passMark = getPassMark(attempt.answers.length);
  const { label, tone, icon } = describeVerdict(attempt, t);
  return (
    <ResultScreen
      icon={icon}
      tone={tone}
      title={label}
      message={
        attempt.passed
          ? t('mockTest.result.passedMessage', { passPoints: PASS_POINTS })
          : t('mockTest.result.failedMessage', { passPoints: PASS_POINTS, count: passMark - attempt.score })
      }
      figure={t('mockTest.points', { points: getPoints(attempt) })}
      actions={
        <View className="flex-row flex-wrap gap-2">
          <Button label={t('common.done')} variant="secondary" onPress={() => navigation.goBack()} className="grow" />
          <Button
            label={t('mockTest.review.title')}
            onPress={() => openScreen('MockReview', { attemptId })}
            className="grow-[4]"
          />
        </View>
      }
    >
      {attempt.durationMs === TIME_LIMIT_MS && (
        <Banner tone="warning" icon="time" message={t('mockTest.result.timedOut')} />
      )}
      <WeakTopics attempt={attempt} />
      <AttemptDetails attempt={attempt} />
    </ResultScreen>
  );
}

function AttemptDetails({ attempt }) {
  const { t, formatDateTime } = useLocale();
  const answeredCount = countAnswered(attempt.answers);
  return (
    <Card className="gap-3.5">
      <DetailRow label={t('mockTest.statuses.correct')} value={formatScore(attempt)} />
      <DetailRow label={t('mockTest.statuses.wrong')} value={String(answeredCount - attempt.score)} />
      <DetailRow label={t('mockTest.statuses.blank')} value={String(attempt.answers.length - answeredCount)} />
      <DetailRow label={t('mockTest.result.duration')} value={formatCountdown(attempt.durationMs)} />
      <DetailRow
        label={t('mockTest.result.test')}
        value={joinDetails(t(`common.vehicleKinds.${attempt.class}`), LANGUAGE_NAMES[attempt.locale])}
      />
      <DetailRow label={t('mockTest.result.startedAt')} value={formatDateTime(attempt.startedAt)} />
    </Card>
  );
}
