import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../device/DeviceContext';
import { createDeviceSession } from '../services/api';
import { invalidatePersonalQueries } from '../services/queryClient';
import { getRememberedDevice } from '../stores/rememberedDeviceStore';
import { startOfflineSession, startSession } from '../stores/sessionStore';
import { SIGN_IN_TOKEN_KEY, useForgetDevice } from './useRememberedDevices';
import { useVerifyOwner } from './useScreenLock';

// Short, because the cached data can be shown without the server.
const SIGN_IN_TIMEOUT_MS = 4000;

/** Signs the remembered person in after the screen lock. It resolves to false if the phone is no longer remembered. */
export function useUnlock() {
  const { screenLock, tokenStorage } = useDevice();
  const verifyOwner = useVerifyOwner();
  const forgetDevice = useForgetDevice();

  async function unlock() {
    if ((await screenLock.getMethod()) === 'none') {
      await forgetDevice('screen_lock_removed');
      return false;
    }
    await verifyOwner();

    // A backup that was restored to another phone has the device without its token.
    const signInToken = await tokenStorage.getItem(SIGN_IN_TOKEN_KEY);
    try {
      startSession(await createDeviceSession(signInToken, { timeout: SIGN_IN_TIMEOUT_MS }));
    } catch (error) {
      if (!signInToken || error.code === 'device_revoked') {
        await forgetDevice('revoked');
        return false;
      }
      startOfflineSession(getRememberedDevice().person, signInToken);
    }
    invalidatePersonalQueries();
    return true;
  }

  return useMutation({ mutationFn: unlock });
}
