import { useWindowDimensions } from 'react-native';
import { Text } from './Text';

const DISPLAY_CHARACTER_WIDTH = 23;
const HORIZONTAL_INSETS = 72;

/** A headline amount or score. A number cannot wrap, so a long one is set smaller. */
export function Figure({ value, color }) {
  const { width } = useWindowDimensions();
  const fitsDisplaySize = value.length * DISPLAY_CHARACTER_WIDTH <= width - HORIZONTAL_INSETS;
  return (
    <Text
      variant={fitsDisplaySize ? 'display' : 'headline'}
      color={color}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {value}
    </Text>
  );
}
