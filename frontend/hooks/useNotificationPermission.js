import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../device/DeviceContext';

/**
 * Reading never prompts, and is repeated on each return to the foreground. `permission` is undefined until it is known.
 * `requestPermission` shows the system's prompt, or the phone's settings where the system will not prompt again.
 */
export function useNotificationPermission() {
  const { notifications } = useDevice();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
    meta: { isMemoryOnly: true },
  });

  async function requestPermission() {
    await (permission === 'blocked' ? notifications.openAppSettings() : notifications.requestPermission());
    await refetch();
  }

  return { permission, requestPermission };
}
