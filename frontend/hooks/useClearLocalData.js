import AsyncStorage from '@react-native-async-storage/async-storage';
import { useDevice } from '../device/DeviceContext';
import { queryClient } from '../services/queryClient';
import { deviceStores, resetStores } from '../stores';
import { useSettingsStore } from '../stores/settingsStore';
import { useSignOut } from './useAuthentication';

/** Returns a function that signs out and erases all that the app has stored, except the language. */
export function useClearLocalData() {
  const { fileStorage } = useDevice();
  const signOut = useSignOut();

  return async function clearLocalData() {
    await signOut();
    await resetStores(deviceStores);
    queryClient.resetQueries();
    await fileStorage.deleteAllFiles();
    const settingsKey = useSettingsStore.persist.getOptions().name;
    const storageKeys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(storageKeys.filter((key) => key !== settingsKey));
  };
}
