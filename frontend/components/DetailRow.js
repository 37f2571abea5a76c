import { View } from 'react-native';
import { joinLabels } from '../utils/formatters';
import { Text } from './Text';

/**
 * A label and its value, which wraps below the label if it is long. `note` is a second line of the value.
 * `children` replaces the value's text, and `spokenValue` what a screen reader says.
 */
export function DetailRow({ label, value, spokenValue = value, note, children }) {
  return (
    <View
      accessible
      aria-label={joinLabels(label, spokenValue, note)}
      className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1"
    >
      <Text variant="small" color="muted" className="shrink">
        {label}
      </Text>
      {children ?? (
        <View className="shrink items-end">
          <Text variant="small" weight="bold">
            {value}
          </Text>
          {Boolean(note) && (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
