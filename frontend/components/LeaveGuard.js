import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before its screen closes: by a button, Android back, the iOS back gesture or a link.
 * Other props go to the ConfirmSheet.
 *
 * @param {{ isEnabled?: boolean, onLeave?: () => void }} props `onLeave` is called when the user confirms.
 */
export function LeaveGuard({ isEnabled = true, onLeave, ...sheetProps }) {
  const navigation = useNavigation();
  const route = useRoute();
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(isEnabled, ({ data }) => {
    // iOS does not present the modal of a screen that another screen covers.
    if (!navigation.isFocused()) {
      navigation.popTo(route.name, route.params);
    }
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  function leaveScreen() {
    setPendingAction(null);
    onLeave?.();
    navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmSheet
      isVisible={pendingAction !== null}
      onConfirm={leaveScreen}
      onClose={() => setPendingAction(null)}
      {...sheetProps}
    />
  );
}
