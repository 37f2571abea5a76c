import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../device/DeviceContext';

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
    return (await refetch()).data;
  }

  // Android also reports a prompt that was dismissed with Back as blocked, so the prompt is always tried first.
  async function requestPermission() {
    if ((await promptForPermission()) === 'blocked' && permission === 'blocked') {
      await notifications.openAppSettings();
      await refetch();
    }
  }

  return { permission, promptForPermission, requestPermission };
}
