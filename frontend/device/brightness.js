import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

export const brightness = {
  /** @returns {Promise<() => Promise<void>>} Restores the brightness. */
  async maximizeBrightness() {
    const previousLevel = await getBrightnessAsync();
    await setBrightnessAsync(1);
    // On Android a level that the app has set overrides automatic brightness, so it must be removed, not replaced.
    return () => (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(previousLevel));
  },
};
