import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';

// On a shorter phone the logo would push the second field out of view.
const MIN_HEIGHT_FOR_LOGO = 720;

export function SignInHeader({ onClose }) {
  const { t } = useLocale();
  const hasLogo = useWindowDimensions().height >= MIN_HEIGHT_FOR_LOGO;
  return (
    <View className="gap-1 pb-2">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 pt-1">
          {hasLogo && (
            <View className="pb-4 pt-7">
              <Logo />
            </View>
          )}
          <Text role="heading" variant="headline">
            {t('signIn.title')}
          </Text>
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <Text color="muted">{t('signIn.tagline')}</Text>
    </View>
  );
}
