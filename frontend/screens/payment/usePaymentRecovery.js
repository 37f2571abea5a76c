import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { setPendingPaymentId, usePendingPaymentStore } from '../../stores/pendingPaymentStore';
import { useSession } from '../../stores/sessionStore';

/** If the app was killed with a payment page open, shows that payment as soon as its payer has a session. */
export function usePaymentRecovery() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const session = useSession();
  const hasChecked = useRef(false);

  useEffect(() => {
    if (!session || !isFocused || hasChecked.current) {
      return;
    }
    hasChecked.current = true;
    const { paymentId } = usePendingPaymentStore.getState();
    if (paymentId) {
      setPendingPaymentId(null);
      navigation.navigate('Payment', { paymentId });
    }
  }, [session, isFocused, navigation]);
}
