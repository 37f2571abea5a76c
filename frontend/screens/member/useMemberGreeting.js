import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useGreeting } from '../../hooks/useGreeting';
import { useNow } from '../../hooks/useNow';
import { useLocale } from '../../locales/useLocale';
import { claimBirthdayGreeting } from '../../stores/promptStore';
import { isBirthday } from '../../utils/birthday';
import { getTaipeiDate } from '../../utils/dates';
import { getGreetingName } from '../../utils/greeting';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Returns the member page's greeting. On the member's birthday it also opens the birthday screen, once. */
export function useMemberGreeting({ userRef, name }, birthDate) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const greeting = useGreeting(name);
  const today = getTaipeiDate(useNow(DATE_CHECK_INTERVAL_MS));
  const isBirthdayToday = Boolean(birthDate) && isBirthday(birthDate, today);

  useEffect(() => {
    if (isBirthdayToday && isFocused && claimBirthdayGreeting(userRef, today)) {
      navigation.navigate('Birthday');
    }
  }, [isBirthdayToday, isFocused, userRef, today, navigation]);

  return isBirthdayToday ? t('member.birthday.greeting', { name: getGreetingName(name) }) : greeting;
}
