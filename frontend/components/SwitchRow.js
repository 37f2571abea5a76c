import { Pressable, Switch, View } from 'react-native';
import { useColors } from '../theme/useColors';
import { joinLabels } from '../utils/formatters';
import { Text } from './Text';

/** A setting that is on or off. The whole row is the control. */
export function SwitchRow({ title, subtitle, isOn, isDisabled = false, onChange }) {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-label={joinLabels(title, subtitle)}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="min-h-14 flex-row items-center gap-3 py-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        <Text variant="small" color="muted">
          {subtitle}
        </Text>
      </View>
      <View aria-hidden className={isDisabled ? 'opacity-40' : 'opacity-100'} style={{ pointerEvents: 'none' }}>
        <Switch
          value={isOn}
          trackColor={{ true: colors.success, false: colors.muted }}
          ios_backgroundColor={colors.muted}
          thumbColor={colors.onInverse}
        />
      </View>
    </Pressable>
  );
}
