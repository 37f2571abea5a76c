import { View } from 'react-native';
import { spellOut } from '../utils/formatters';
import { Text } from './Text';

const SIZES = {
  small: { frameClass: 'rounded-md border px-1.5', variant: 'small' },
  large: { frameClass: 'rounded-lg border-2 px-3 py-0.5', variant: 'title' },
};

/** A number plate: black on white, or white on red for a tour coach. */
export function Plate({ plate, size = 'small', isCoach = false }) {
  const { frameClass, variant } = SIZES[size];
  return (
    <View className={`${frameClass} ${isCoach ? 'border-signal bg-signal' : 'border-onPlate bg-plate'}`}>
      <Text
        variant={variant}
        weight="extrabold"
        color={isCoach ? 'onSignal' : 'onPlate'}
        aria-label={spellOut(plate)}
        className="tracking-wide"
      >
        {plate}
      </Text>
    </View>
  );
}
