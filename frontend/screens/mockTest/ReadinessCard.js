import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { RoadCard } from '../../components/RoadCard';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useMistakeCount, useMockHistoryStore } from '../../stores/mockHistoryStore';
import { assessReadiness, getPassMark, PASS_POINTS, TIME_LIMIT_MINUTES } from '../../utils/mockTest';
import { LICENCE_TEST_TYPES } from '../../utils/testEligibility';
import { openPractice } from './openPractice';

function describeReadiness(readiness, options, t) {
  if (!readiness) {
    const { questionCount } = options;
    const rules = { questionCount, passMark: getPassMark(questionCount), minutes: TIME_LIMIT_MINUTES };
    return {
      caption: t(`mockTest.testNames.${options.class}`),
      headline: t('mockTest.readiness.goal', { passPoints: PASS_POINTS }),
      message: t('mockTest.rules', rules),
    };
  }
  return {
    caption: t('mockTest.readiness.average', { count: readiness.attemptCount }),
    headline: t('mockTest.points', { points: readiness.averagePoints }),
    message: t(`mockTest.readiness.${readiness.level}`, { passPoints: PASS_POINTS }),
  };
}

/** The average of the latest tests against the pass mark, or the test's rules before the first one. */
export function ReadinessCard({ options, bank }) {
  const { t } = useLocale();
  const attempts = useMockHistoryStore((state) => state.attempts);
  const mistakeCount = useMistakeCount(options, bank);
  const readiness = assessReadiness(attempts, options.class);
  const { caption, headline, message } = describeReadiness(readiness, options, t);

  return (
    <>
      <RoadCard>
        <View accessible className="pr-12">
          <Text variant="small" color="onInverseMuted">
            {caption}
          </Text>
          <Text variant={readiness ? 'display' : 'headline'} color="onInverse" isTabular>
            {headline}
          </Text>
          <Text variant="small" color="onInverseMuted" className="pr-8">
            {message}
          </Text>
        </View>
        {mistakeCount > 0 && (
          <Button
            label={t('mockTest.practice.mistakes', { count: mistakeCount })}
            variant="accent"
            onPress={() => openPractice(options)}
            className="mt-3 self-start"
          />
        )}
      </RoadCard>
      {readiness?.level === 'ready' && (
        <ListCard>
          <ListRow
            icon="calendar-outline"
            tone="success"
            title={t('mockTest.readiness.book')}
            onPress={() => openScreen('Booking', { type: LICENCE_TEST_TYPES[options.class] })}
          />
        </ListCard>
      )}
    </>
  );
}
