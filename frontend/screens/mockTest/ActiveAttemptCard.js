import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useEndAttempt } from '../../hooks/useMockTest';
import { useLocale } from '../../locales/useLocale';
import { useMockAttemptStore } from '../../stores/mockAttemptStore';
import { joinDetails } from '../../utils/formatters';
import { countAnswered } from '../../utils/mockTest';
import { TimerRing } from './TimerRing';

/** A test that the user has left. Its time keeps running, so this card submits it too. */
export function ActiveAttemptCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const attempt = useMockAttemptStore((state) => state.attempt);
  const { submitAttempt, discardAttempt } = useEndAttempt();
  const [isConfirming, setIsConfirming] = useState(false);
  const answeredCount = countAnswered(attempt.answers);
  const questionCount = attempt.answers.length;

  function handleTimeout() {
    submitAttempt();
    // On a cold start this runs before the container's ref, which openScreen uses, is ready.
    navigation.navigate('MockResult', { attemptId: attempt.id });
  }

  return (
    <Card className="gap-3">
      <View className="min-h-14 flex-row items-center gap-3">
        <View accessible className="flex-1">
          <Text variant="title">{t('mockTest.active.title')}</Text>
          <Text variant="small" color="muted">
            {joinDetails(
              t(`common.vehicleKinds.${attempt.class}`),
              t('mockTest.answeredCount', { answeredCount, questionCount }),
            )}
          </Text>
        </View>
        {isFocused && <TimerRing startedAt={attempt.startedAt} onTimeout={handleTimeout} />}
      </View>
      <ProgressBar fraction={answeredCount / questionCount} className="h-1" />
      <Text variant="small" color="muted">
        {t('mockTest.active.hint')}
      </Text>
      <TextButton
        label={t('mockTest.discard.label')}
        className="-my-2 self-start"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('mockTest.discard.title')}
        message={t('mockTest.discard.message')}
        confirmLabel={t('mockTest.discard.confirm')}
        onConfirm={discardAttempt}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
