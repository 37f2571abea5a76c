import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../device/DeviceContext';
import { requestAccess } from '../device/permissions';

/**
 * Reading never prompts, and is repeated on each return to the foreground. `permission` is undefined until it is known.
 * `requestPermission` shows the system's prompt, or the phone's settings where the system will not prompt again.
 * `promptForPermission` never leaves the app.
 */
export function useNotificationPermission() {
  const { notifications } = useDevice();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
    meta: { isMemoryOnly: true },
  });

  async function promptForPermission() {
    await notifications.requestPermission();
    await refetch();
  }

  async function requestPermission() {
    await requestAccess(notifications);
    await refetch();
  }

  return { permission, promptForPermission, requestPermission };
}
