import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The part of the bottom safe area that no tab bar covers. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return isAboveTabBar ? 0 : insets.bottom;
}

/** The root of every screen. It clears the status bar where there is no native header, and shrinks above the keyboard. */
export function Screen({ className = 'bg-background', children }) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const headerHeight = use(HeaderHeightContext) ?? 0;

  // The keyboard covers the bottom inset, so the content needs to shrink by that much less.
  return (
    <View className={`flex-1 ${className}`} style={{ paddingTop: headerHeight > 0 ? 0 : insets.top }}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight - bottomInset} style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
