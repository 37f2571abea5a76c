import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useScreenReaderMessage } from '../../components/useScreenReaderMessage';
import { useIsBackgroundTaskAvailable, useRememberDevice } from '../../hooks/useRememberedDevices';
import { useLocale } from '../../locales/useLocale';
import { showToast } from '../../stores/toastStore';
import { SignInStep } from './SignInStep';
import { useUnlockIcon } from './useUnlockIcon';

/** The step after a person's first sign-in on a phone with a screen lock. */
export function RememberOffer({ onClose }) {
  const { t } = useLocale();
  const icon = useUnlockIcon();
  const hasBackgroundChecks = useIsBackgroundTaskAvailable();
  const { mutate: rememberDevice, error, isPending } = useRememberDevice();
  useScreenReaderMessage(t('signIn.offer.title'));

  function confirmRemembered() {
    showToast(t('signIn.offer.done'));
    onClose();
  }

  return (
    <SignInStep
      error={error}
      footer={
        <>
          <Button
            label={t('signIn.offer.accept')}
            isLoading={isPending}
            onPress={() => rememberDevice(undefined, { onSuccess: confirmRemembered })}
          />
          <TextButton label={t('signIn.offer.decline')} className="-mb-2" onPress={onClose} />
        </>
      }
    >
      <View className="grow justify-center gap-4 pt-4">
        <View className="items-center gap-2">
          <IconBadge icon={icon} tone="accent" size="large" />
          <Text role="heading" variant="headline" className="pt-2 text-center">
            {t('signIn.offer.title')}
          </Text>
          <Text color="muted" className="text-center">
            {t('signIn.offer.caution')}
          </Text>
        </View>
        <View className="px-2">
          <BenefitRow icon="flash-outline" name="unlock" />
          {hasBackgroundChecks && <BenefitRow icon="notifications-outline" name="alerts" />}
          <BenefitRow icon="shield-checkmark-outline" name="privacy" />
        </View>
      </View>
    </SignInStep>
  );
}

function BenefitRow({ icon, name }) {
  const { t } = useLocale();
  return <ListRow icon={icon} title={t(`signIn.offer.${name}.title`)} subtitle={t(`signIn.offer.${name}.detail`)} />;
}
