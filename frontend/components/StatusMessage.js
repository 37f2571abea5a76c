import { View } from 'react-native';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

/** A large icon, a title and a message: an empty list, an error or a result. `children` follows the message. */
export function StatusMessage({
  icon,
  tone = 'info',
  title,
  message,
  className = 'grow justify-center py-8',
  children,
}) {
  return (
    <View className={`items-center gap-2 px-4 ${className}`}>
      <IconBadge icon={icon} tone={tone} size="large" />
      <Text role="heading" variant="title" className="mt-3 text-center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="muted" className="mb-3 text-center">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}
