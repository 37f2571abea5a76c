import { View } from 'react-native';
import { useBottomInset } from './Screen';

const FOOTER_PADDING = 12;

/** Holds a screen's primary action above the safe area and the keyboard. It is the last child of Screen. */
export function Footer({ children }) {
  const bottomInset = useBottomInset();
  return (
    <View
      className="gap-2 border-t border-border bg-surface px-4 pt-3"
      style={{ paddingBottom: FOOTER_PADDING + bottomInset }}
    >
      {children}
    </View>
  );
}
