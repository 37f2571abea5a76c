import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { createPermissionMethods } from './permissions';

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;

export const location = {
  ...createPermissionMethods(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),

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

  // iOS has no public link to the Location Services switch.
  openServiceSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
