import Constants from 'expo-constants';
import { View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useLocale } from '../../locales/useLocale';
import { openExternalUrl } from '../../navigation/openExternalUrl';
import { AccountSettings } from './AccountSettings';
import { DeviceList } from './DeviceList';
import { LanguageSettings } from './LanguageSettings';
import { NotificationSettings } from './NotificationSettings';
import { RememberSettings } from './RememberSettings';

const PRIVACY_POLICY_URL = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;

export function SettingsScreen() {
  const { t } = useLocale();
  return (
    <Screen>
      <ScrollContent>
        <LanguageSettings />
        <NotificationSettings />
        <RememberSettings />
        <DeviceList />
        <AccountSettings />
        <View className="grow items-center justify-end gap-2 pt-6">
          <Logo size={40} />
          <Text variant="caption" color="muted">
            {t('settings.version', { version: Constants.expoConfig.version })}
          </Text>
          {Boolean(PRIVACY_POLICY_URL) && (
            <TextButton label={t('settings.privacyPolicy')} onPress={() => openExternalUrl(PRIVACY_POLICY_URL)} />
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
}
