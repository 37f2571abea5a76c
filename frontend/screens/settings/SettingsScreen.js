import Constants from 'expo-constants';
import { View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { AccountSettings } from './AccountSettings';
import { LanguageSettings } from './LanguageSettings';
import { NotificationSettings } from './NotificationSettings';

export function SettingsScreen() {
  const { t } = useLocale();
  return (
    <Screen>
      <ScrollContent>
        <LanguageSettings />
        <NotificationSettings />
        <AccountSettings />
        <View className="grow items-center justify-end gap-2 pt-6">
          <Logo size={40} />
          <Text variant="caption" color="muted">
            {t('settings.version', { version: Constants.expoConfig.version })}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}
