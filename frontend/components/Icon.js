import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../theme/useColors';
import { MotorcycleIcon } from './MotorcycleIcon';

/** Decorative: the control around it carries the label. `color` is a palette color name. */
export function Icon({ name, size = 22, color = 'primary' }) {
  const colors = useColors();
  if (name === 'motorcycle-outline') {
    return <MotorcycleIcon size={size} color={colors[color]} />;
  }
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
