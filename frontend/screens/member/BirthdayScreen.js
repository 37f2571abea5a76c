import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { useSession } from '../../stores/sessionStore';
import { getGreetingName } from '../../utils/greeting';
import { Confetti } from './Confetti';

export function BirthdayScreen({ navigation }) {
  const { t } = useLocale();
  const session = useSession();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!session && isFocused) {
      navigation.goBack();
    }
  }, [session, isFocused, navigation]);

  if (!session) {
    return null;
  }
  return (
    <Screen className="bg-onAccent">
      {isFocused && <StatusBar style="light" />}
      <ScrollContent alwaysBounceVertical={false}>
        <View className="-mx-4 min-h-24 flex-1">
          <Confetti />
        </View>
        <View className="items-center gap-3">
          <View className="mb-3 h-32 w-32 items-center justify-center rounded-full bg-accent">
            <Icon name="gift-outline" size={60} color="onAccent" />
          </View>
          <Text role="heading" variant="display" color="onInverse" className="text-center">
            {t('member.birthday.headline', { name: getGreetingName(session.name) })}
          </Text>
          <Text color="onInverseMuted" className="text-center">
            {t('member.birthday.wish')}
          </Text>
        </View>
        <View className="flex-1" />
        <Button label={t('member.birthday.dismiss')} variant="accent" onPress={() => navigation.goBack()} />
      </ScrollContent>
    </Screen>
  );
}
