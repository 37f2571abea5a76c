import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../locales/useLocale';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ENTER_OFFSET = 160;
const DISMISS_OFFSET = 80;
const SLIDE = { duration: 200 };
const SHEET_MARGIN = 16;

/**
 * Closes on Android back, on a tap outside and on a downward drag of its header, unless `isBusy`: a sheet that
 * has started a write stays open to show its result.
 * `onBack` replaces closing on Android back, for a sheet with steps.
 * Content that can be tall must be a ScrollView or a FlatList.
 */
export function BottomSheet({ isVisible, isBusy = false, title, onClose, onBack, children }) {
  // A Modal is above every screen, so it would cover one that an expired session or a notification opens.
  const isFocused = useIsFocused();
  const closeIfIdle = () => !isBusy && onClose();
  return (
    <Modal
      visible={isVisible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onBack ?? closeIfIdle}
    >
      <GestureHandlerRootView>
        <Pressable accessible={false} aria-hidden onPress={closeIfIdle} className="absolute inset-0 bg-scrim" />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'flex-end' }}
        >
          <SheetPanel title={title} isBusy={isBusy} onClose={closeIfIdle}>
            {children}
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({ title, isBusy, onClose, children }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTER_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = usePanGesture({
    enabled: !isBusy,
    runOnJS: true,
    onUpdate: (event) => offset.set(Math.max(event.translationY, 0)),
    onDeactivate: (event) => (event.translationY > DISMISS_OFFSET ? onClose() : offset.set(withTiming(0, SLIDE))),
  });

  useEffect(() => {
    offset.set(withTiming(0, SLIDE));
  }, [offset]);

  return (
    <Animated.View style={[{ flexShrink: 1, marginTop: insets.top + SHEET_MARGIN }, animatedStyle]}>
      <View
        onAccessibilityEscape={onClose}
        className="shrink rounded-t-3xl bg-surface px-4"
        style={{ paddingBottom: insets.bottom + SHEET_MARGIN }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="gap-1 py-2">
            <View className="h-1 w-10 self-center rounded-full bg-border" />
            <View className="flex-row items-center gap-3">
              <Text role="heading" variant="title" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} isDisabled={isBusy} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}
