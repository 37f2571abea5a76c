import { View } from 'react-native';
import { Text } from './Text';
import { TextButton } from './TextButton';

export function SectionHeader({ title, actionLabel, onAction }) {
  return (
    <View className="-mb-2 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {Boolean(actionLabel) && <TextButton label={actionLabel} onPress={onAction} />}
    </View>
  );
}
