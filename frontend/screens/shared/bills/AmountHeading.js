import { View } from 'react-native';
import { Text } from '../../../components/Text';

/** The first line of a bill's or a payment's card. `amount` is formatted, and wraps below a title that needs the space. */
export function AmountHeading({ title, amount }) {
  return (
    <View className="mb-0.5 flex-row flex-wrap justify-between gap-x-3">
      <Text weight="bold" numberOfLines={3} className="min-w-[45%] flex-1">
        {title}
      </Text>
      <Text variant="heading" isTabular>
        {amount}
      </Text>
    </View>
  );
}
