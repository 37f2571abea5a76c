import { Platform } from 'react-native';

/** A link to directions in the phone's maps app. Pass the Chinese address: an office's coordinates are approximate. */
export function buildDirectionsUrl(address) {
  const destination = encodeURIComponent(address);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
