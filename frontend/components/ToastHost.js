import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../stores/toastStore';
import { Text } from './Text';
import { useScreenReaderMessage } from './useScreenReaderMessage';

const TOAST_DURATION_MS = 4000;
// Clears the tab bar and a footer with one button.
const BOTTOM_OFFSET = 152;

/** Renders the message of `showToast` above every screen. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  useScreenReaderMessage(toast?.message);

  useEffect(() => {
    const timeout = toast && setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <Animated.View entering={FadeInDown.duration(180)}>
        <View className="rounded-2xl bg-primary px-4 py-3">
          <Text role="alert" variant="small" weight="bold" color="onPrimary" className="text-center">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
