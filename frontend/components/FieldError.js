import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useScreenReaderMessage } from './useScreenReaderMessage';

export function FieldError({ message }) {
  useScreenReaderMessage(message);
  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle" size={18} color="danger" />
      <Text role="alert" variant="small" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
