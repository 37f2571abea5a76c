import { View } from 'react-native';
import { joinLabels } from '../utils/formatters';
import { Text } from './Text';

/** A label and its value. `children` replaces the value's text, and `spokenValue` what a screen reader says. */
export function DetailRow({ label, value, spokenValue = value, children }) {
  return (
    <View
      accessible
      aria-label={joinLabels(label, spokenValue)}
      className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1"
    >
      <Text variant="small" color="muted" className="shrink">
        {label}
      </Text>
      {children ?? (
        <Text variant="small" weight="bold" className="shrink grow text-right">
          {value}
        </Text>
      )}
    </View>
  );
}
