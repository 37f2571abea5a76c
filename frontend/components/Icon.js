import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../theme/useColors';

/** Decorative: the control around it carries the label. `color` is a palette color name. */
export function Icon({ name, size = 22, color = 'primary' }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
