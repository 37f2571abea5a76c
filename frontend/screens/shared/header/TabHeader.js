import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { InboxButton } from './InboxButton';

/** The large title of a tab and the bell. `children` are further IconButtons. */
export function TabHeader({ title, children }) {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {children}
      <InboxButton />
    </View>
  );
}
