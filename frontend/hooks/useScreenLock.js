import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../device/DeviceContext';

/** Returns how the phone unlocks, or undefined until that is known. It is read again on each return to the foreground. */
export function useScreenLockMethod() {
  const { screenLock } = useDevice();
  return useQuery({
    queryKey: ['screenLockMethod'],
    queryFn: () => screenLock.getMethod(),
    staleTime: 0,
    meta: { isMemoryOnly: true },
  }).data;
}

/** Returns a function that shows the system's prompt. It rejects with a `code` of errors.json unless the owner passes it. */
export function useVerifyOwner() {
  const { screenLock } = useDevice();

  return async function verifyOwner() {
    const outcome = await screenLock.authenticateOwner();
    if (outcome !== 'unlocked') {
      const error = new Error(`The screen lock prompt had outcome "${outcome}"; expected "unlocked"`);
      throw Object.assign(error, { code: `unlock_${outcome}` });
    }
  };
}
