import { View } from 'react-native';
import { getBorderClass, TONES } from '../theme/tones';
import { joinLabels } from '../utils/formatters';
import { Icon } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS = {
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
  info: 'information-circle',
  neutral: 'information-circle-outline',
};

/** An inline notice with a `title`, a `message` or both. `children` is an optional action at its end. */
export function Banner({ tone = 'info', icon = DEFAULT_ICONS[tone], title, message, children }) {
  const { background, color } = TONES[tone];
  return (
    <View
      className={`flex-row items-center gap-3 rounded-2xl border px-3.5 py-3 ${background} ${getBorderClass(tone)}`}
    >
      <View accessible role="alert" aria-label={joinLabels(title, message)} className="flex-1 flex-row gap-2.5">
        <Icon name={icon} size={20} color={color} />
        <View className="flex-1">
          {Boolean(title) && (
            <Text variant="small" weight="bold" color={color}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="small" color={color}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}
