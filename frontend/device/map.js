import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, useColorScheme } from 'react-native';
import NativeMapView, { Marker as NativeMarker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

const CAMERA_DURATION_MS = 800;

/** Android reads a map's colour scheme and draws a marker's view only once, so a change needs a new native view. */
const getRemountKey = (appearance) => (Platform.OS === 'android' ? appearance : undefined);

/**
 * Fills its parent. `children` are Markers.
 *
 * @param {object} props
 * @param {import('../utils/geography').Viewport} props.viewport The map moves to each new value while `isFollowing`.
 * @param {() => void} [props.onTouch]
 * @param {(latSpan: number) => void} [props.onZoom] Receives the visible height in degrees.
 */
function MapView({ viewport: { lat, lng, latSpan, lngSpan }, isFollowing = true, onTouch, onZoom, children }) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const durationMs = useReducedMotion() ? 0 : CAMERA_DURATION_MS;
  const region = useMemo(
    () => ({ latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan }),
    [lat, lng, latSpan, lngSpan],
  );

  useEffect(() => {
    if (isReady && isFollowing) {
      mapRef.current.animateToRegion(region, durationMs);
    }
  }, [isReady, isFollowing, region, durationMs]);

  return (
    <NativeMapView
      key={getRemountKey(colorScheme)}
      ref={mapRef}
      style={{ flex: 1 }}
      initialRegion={region}
      userInterfaceStyle={colorScheme}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={({ latitudeDelta }) => onZoom?.(latitudeDelta)}
      onTouchStart={onTouch}
    >
      {children}
    </NativeMapView>
  );
}

/** Centres `children` on `position`. It is one element, whose props are primitives that decide what it shows. */
function Marker({ position, label, zIndex, onPress, children }) {
  return (
    <NativeMarker
      key={getRemountKey(JSON.stringify(children.props))}
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      // Screen readers read the title. `accessibilityLabel` stays on a view that is not part of the map.
      title={label}
      // On iOS a changed zIndex removes and adds every marker, which makes them blink.
      zIndex={Platform.OS === 'ios' ? undefined : zIndex}
      onPress={onPress}
    >
      {children}
    </NativeMarker>
  );
}

export const map = { MapView, Marker };
