import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useUnlock } from '../../hooks/useUnlock';
import { useLocale } from '../../locales/useLocale';
import { SignInStep } from './SignInStep';
import { useUnlockIcon } from './useUnlockIcon';

/** Sign in on a remembered phone. `shouldPrompt` starts at once, for a user who has already pressed an unlock button. */
export function UnlockView({ person, shouldPrompt, onSwitchPerson, onClose }) {
  const { t } = useLocale();
  const icon = useUnlockIcon();
  const { mutate, error, isPending } = useUnlock();
  const unlock = () => mutate(undefined, { onSuccess: (isSignedIn) => isSignedIn && onClose() });

  const unlockOnOpen = useEffectEvent(unlock);
  useEffect(() => {
    if (shouldPrompt) {
      unlockOnOpen();
    }
  }, [shouldPrompt]);

  return (
    <SignInStep
      error={error}
      footer={
        <>
          <Button label={t('signIn.unlock.action')} icon={icon} isLoading={isPending} onPress={unlock} />
          <TextButton label={t('signIn.unlock.switchPerson')} className="-mb-2" onPress={onSwitchPerson} />
        </>
      }
    >
      <View className="items-end">
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <View className="grow items-center justify-center gap-3 pb-12">
        <Logo />
        <Text role="heading" variant="headline" className="text-center">
          {t('signIn.unlock.title')}
        </Text>
        <Text color="muted">{person.maskedNationalId}</Text>
      </View>
    </SignInStep>
  );
}
