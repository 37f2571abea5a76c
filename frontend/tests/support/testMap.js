import { Pressable, View } from 'react-native';

const formatPosition = ({ lat, lng }) => `${lat.toFixed(2)}, ${lng.toFixed(2)}`;

function MapView({ onTouch, children }) {
  return (
    <View testID="map" onTouchStart={onTouch}>
      {children}
    </View>
  );
}

/** Exposes its position as its accessibility value, such as "25.05, 121.52". */
function Marker({ position, label, onPress, children }) {
  return (
    <Pressable role="button" aria-label={label} aria-valuetext={formatPosition(position)} onPress={onPress}>
      {children}
    </Pressable>
  );
}

export const testMap = { MapView, Marker };
