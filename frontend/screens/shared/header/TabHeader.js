import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { InboxButton } from './InboxButton';

// The header does not scroll, so a larger title would take the content's space.
const MAX_TITLE_SCALE = 1.3;

/** The large title of a tab and the bell. `children` are further IconButtons. */
export function TabHeader({ title, children }) {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={MAX_TITLE_SCALE} className="flex-1">
        {title}
      </Text>
      {children}
      <InboxButton />
    </View>
  );
}
