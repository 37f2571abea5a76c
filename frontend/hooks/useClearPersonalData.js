import { useDevice } from '../device/DeviceContext';
import { abortPendingWrites } from '../services/api';
import { removePersonalQueries } from '../services/queryClient';
import { personalStores, resetStores } from '../stores';
import { eraseBirthdayGreetings } from '../stores/promptStore';
import { useForgetDevice } from './useRememberedDevices';

/** Returns the one function that erases everything the phone holds about a person. */
export function useClearPersonalData() {
  const { notifications, fileSharer, photoStorage } = useDevice();
  const forgetDevice = useForgetDevice();

  return async function clearPersonalData(keptStores = []) {
    abortPendingWrites();
    eraseBirthdayGreetings();
    await Promise.all([
      forgetDevice(),
      removePersonalQueries(),
      resetStores(personalStores.filter((store) => !keptStores.includes(store))),
      fileSharer.deleteFiles(),
      photoStorage.deleteAllPhotos(),
      notifications.clearNotifications(),
    ]);
  };
}
