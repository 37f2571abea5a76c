import { useDevice } from '../device/DeviceContext';
import { abortPendingWrites } from '../services/api';
import { removePersonalQueries } from '../services/queryClient';
import { personalStores, resetStores } from '../stores';

/** Returns the one function that erases everything the phone holds about a person. */
export function useClearPersonalData() {
  const { notifications, pdfSharer } = useDevice();

  return async function clearPersonalData(keptStores = []) {
    abortPendingWrites();
    await Promise.all([
      removePersonalQueries(),
      resetStores(personalStores.filter((store) => !keptStores.includes(store))),
      pdfSharer.deletePdfs(),
      notifications.clearNotifications(),
    ]);
  };
}
