import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_BADGE_COUNT = 99;

/** A round header button. `label` is for screen readers, and should include the badge's count. */
export function IconButton({ icon, label, badgeCount = 0, isDisabled = false, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center rounded-full border border-border bg-surface active:opacity-70"
    >
      <Icon name={icon} color={isDisabled ? 'border' : 'primary'} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-signal px-1">
          <Text variant="caption" weight="bold" color="onSignal" maxFontSizeMultiplier={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
