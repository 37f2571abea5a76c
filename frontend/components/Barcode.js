import JsBarcode from 'jsbarcode';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useColors } from '../theme/useColors';
import { joinLabels, spellOut } from '../utils/formatters';
import { Text } from './Text';

const BAR_HEIGHT = 60;
// A module is the width of a narrow bar. A scanner needs ten blank ones on each side.
const QUIET_MODULE_COUNT = 12;
// The length of 16 characters. A shorter barcode is centred in it, so that its bars are no wider.
const MIN_MODULE_COUNT = 288;

/** Returns one character for each module: 1 for black, 0 for white. */
function encodeCode39(value) {
  const output = {};
  JsBarcode(output, value, { format: 'CODE39' });
  return output.encodings[0].data;
}

/** A Code 39 barcode that fills its container's width. It is black in both themes, so the container must be white. */
export function Barcode({ value, label }) {
  const colors = useColors();
  const modules = encodeCode39(value);
  const width = Math.max(modules.length, MIN_MODULE_COUNT) + 2 * QUIET_MODULE_COUNT;
  const offset = (width - modules.length) / 2;
  const bars = [...modules.matchAll(/1+/g)].map(
    ({ 0: { length }, index }) => `M${offset + index} 0h${length}v1h-${length}z`,
  );

  return (
    <View accessible role="img" aria-label={joinLabels(label, spellOut(value))} className="gap-1.5">
      <Svg width="100%" height={BAR_HEIGHT} viewBox={`0 0 ${width} 1`} preserveAspectRatio="none">
        <Path d={bars.join('')} fill={colors.onPlate} />
      </Svg>
      <Text variant="small" weight="bold" color="onPlate" isTabular className="text-center tracking-wider">
        {value}
      </Text>
    </View>
  );
}
