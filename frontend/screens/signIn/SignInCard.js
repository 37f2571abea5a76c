import { View } from 'react-native';
import { Button } from '../../components/Button';
import { RoadCard } from '../../components/RoadCard';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useRememberedDevice } from '../../stores/rememberedDeviceStore';
import { useUnlockIcon } from './useUnlockIcon';

/** Heads Home and Me without a session. */
export function SignInCard() {
  const { t } = useLocale();
  const isRemembered = useRememberedDevice() !== null;
  const unlockIcon = useUnlockIcon();
  return (
    <RoadCard className="items-start gap-4">
      <View className="w-3/4 gap-1">
        <Text variant="title" color="onInverse">
          {t('signIn.card.title')}
        </Text>
        <Text variant="small" color="onInverseMuted">
          {t(isRemembered ? 'signIn.unlockPrompt.message' : 'signIn.card.message')}
        </Text>
      </View>
      {isRemembered ? (
        <Button
          label={t('signIn.card.unlockAction')}
          icon={unlockIcon}
          variant="accent"
          onPress={() => openScreen('SignIn', { shouldPrompt: true })}
        />
      ) : (
        <Button label={t('signIn.card.action')} variant="accent" onPress={() => openScreen('SignIn')} />
      )}
    </RoadCard>
  );
}
