import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * One option of a single choice, in a row with the role `radiogroup`. With `hasMenu` it is a button that opens a sheet.
 * `spokenLabel` replaces what a screen reader says.
 */
export function Chip({ label, spokenLabel = label, isSelected, hasMenu = false, onPress }) {
  const color = isSelected ? 'onPrimary' : 'primary';
  return (
    <Pressable
      role={hasMenu ? 'button' : 'radio'}
      aria-label={spokenLabel}
      aria-checked={hasMenu ? undefined : isSelected}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center gap-1 rounded-3xl border px-4 py-1 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
    >
      <Text variant="small" weight="bold" color={color} isTabular className="shrink">
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
    </Pressable>
  );
}
