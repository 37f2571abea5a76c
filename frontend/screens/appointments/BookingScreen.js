import { useLayoutEffect } from 'react';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../locales/useLocale';
import { BookingFlow } from './BookingFlow';

/** Books the licence test or the training that the route parameter `type` names. */
export function BookingScreen({ navigation, route }) {
  const { t } = useLocale();
  const { type } = route.params;
  const title = t(`appointments.types.${type}.title`);

  useLayoutEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <Screen>
      <BookingFlow type={type} />
    </Screen>
  );
}
