import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

/** @typedef {'granted' | 'undecided' | 'denied' | 'blocked'} LocationPermission `blocked`: the system will not prompt again. */

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;

export const location = {
  /** @returns {Promise<LocationPermission>} */
  async getPermission() {
    const { granted, status, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted) {
      return 'granted';
    }
    if (status === Location.PermissionStatus.UNDETERMINED) {
      return 'undecided';
    }
    return canAskAgain ? 'denied' : 'blocked';
  },

  requestPermission: () => Location.requestForegroundPermissionsAsync(),

  isServiceEnabled: () => Location.hasServicesEnabledAsync(),

  /** @returns {Promise<import('../utils/geography').Position>} */
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },

  openAppSettings: () => Linking.openSettings(),

  // iOS has no public link to the Location Services switch.
  openServiceSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
