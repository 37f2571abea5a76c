import { Image } from 'expo-image';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

const SVG_PREFIX = 'data:image/svg+xml;base64,';
const FULL_SIZE = { width: '100%', height: '100%' };

/**
 * Shows a data URI on white in both themes, because signs have black parts and JPEG images are opaque.
 * react-native-svg draws an SVG with one parser on both platforms; expo-image would use a different decoder on each.
 */
export function QuestionImage({ dataUri, label, className }) {
  return (
    <View accessible role="img" aria-label={label} className={`bg-imageBackground ${className}`}>
      {dataUri.startsWith(SVG_PREFIX) ? (
        <SvgXml xml={atob(dataUri.slice(SVG_PREFIX.length))} {...FULL_SIZE} />
      ) : (
        <Image source={{ uri: dataUri }} contentFit="contain" cachePolicy="memory" style={FULL_SIZE} />
      )}
    </View>
  );
}
