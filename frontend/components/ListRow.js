import { Pressable, View } from 'react-native';
import { joinLabels } from '../utils/formatters';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-3';

/**
 * One row, and one screen-reader item. It is a button with a chevron when it has `onPress`.
 * `leading` and `trailing` take any element, such as a Plate or a Pill; pass `label` to have them read out.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  label = joinLabels(title, subtitle),
  onPress,
}) {
  const content = (
    <>
      {icon ? <IconBadge icon={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} className={ROW_CLASS}>
        {content}
      </View>
    );
  }
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} className={`${ROW_CLASS} active:opacity-70`}>
      {content}
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  );
}
