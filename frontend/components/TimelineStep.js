import { View } from 'react-native';
import { joinLabels } from '../utils/formatters';
import { Text } from './Text';

/** One row of a dated sequence, and one screen-reader item. An active step has a filled dot and bold text. */
export function TimelineStep({ title, subtitle, value, isActive }) {
  const textProps = { variant: 'small', weight: isActive ? 'bold' : 'normal', color: isActive ? 'primary' : 'muted' };
  return (
    <View accessible aria-label={joinLabels(title, subtitle, value)}>
      <View className="flex-row items-center gap-3">
        <View
          className={`h-3.5 w-3.5 rounded-full border-2 ${isActive ? 'border-primary bg-primary' : 'border-muted'}`}
        />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text {...textProps} className="min-w-[45%] flex-1">
            {title}
          </Text>
          {Boolean(value) && (
            <Text {...textProps} isTabular>
              {value}
            </Text>
          )}
        </View>
      </View>
      {Boolean(subtitle) && (
        <View className="pl-[26px]">
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        </View>
      )}
    </View>
  );
}
