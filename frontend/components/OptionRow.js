import { Pressable, View } from 'react-native';
import { joinLabels } from '../utils/formatters';
import { Icon } from './Icon';
import { Text } from './Text';

/** One option of a single choice. */
export function OptionRow({ leading, title, subtitle, label = joinLabels(title, subtitle), isSelected, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-3 active:opacity-70"
    >
      {leading}
      <View className="flex-1">
        <Text weight={isSelected ? 'bold' : 'normal'}>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="checkmark" />}
    </Pressable>
  );
}
