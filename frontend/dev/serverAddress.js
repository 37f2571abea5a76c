import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_URL = 'http://localhost:3000';

/** The computer that serves the bundle, which also runs the API server. */
function getDevHostname() {
  return Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
}

/** On a phone, localhost is the phone. */
export function replaceLocalhost(url) {
  return url.replace('//localhost', `//${getDevHostname()}`);
}

/** The browser tests set `LUBAN_API_URL`, because their server's port is not known when the bundle is built. */
export function getApiUrl() {
  return globalThis.LUBAN_API_URL ?? replaceLocalhost(process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL);
}
