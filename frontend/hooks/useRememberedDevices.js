import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../device/DeviceContext';
import { createDevice, deleteDevice, listDevices, revokeSignInToken } from '../services/deviceService';
import { invalidatePersonalQueries, PERSONAL_SCOPE } from '../services/queryClient';
import {
  endRememberedDevice,
  getRememberedDevice,
  setRememberedDevice,
  useRememberedDevice,
} from '../stores/rememberedDeviceStore';
import { useSession } from '../stores/sessionStore';
import { useNotificationPermission } from './useNotificationPermission';
import { useScreenLockMethod, useVerifyOwner } from './useScreenLock';
import { useScreenQuery } from './useScreenQuery';
import { useWriteMutation } from './useWriteMutation';

export const SIGN_IN_TOKEN_KEY = 'luban.signInToken';

export function useDeviceList() {
  return useScreenQuery({ queryKey: [PERSONAL_SCOPE, 'devices'], queryFn: listDevices });
}

/** Undefined until it is known. It is read again on each return to the foreground. */
export function useIsBackgroundTaskAvailable() {
  const { backgroundTask } = useDevice();
  return useQuery({
    queryKey: ['isBackgroundTaskAvailable'],
    queryFn: () => backgroundTask.isAvailable(),
    staleTime: 0,
    meta: { isMemoryOnly: true },
  }).data;
}

/** Remembers this phone for the signed-in person, once its owner has passed the screen lock. */
export function useRememberDevice() {
  const { hardware, pushGateway, tokenStorage } = useDevice();
  const session = useSession();
  const verifyOwner = useVerifyOwner();
  const { promptForPermission } = useNotificationPermission();
  // A retry after a lost reply sends the same ID, so that the list gets no second entry.
  const [deviceId] = useState(() => randomUUID());

  async function rememberDevice() {
    await verifyOwner();
    const { id, signInToken, pollToken } = await createDevice({ id: deviceId, name: hardware.getModelName() });
    await tokenStorage.setItem(SIGN_IN_TOKEN_KEY, signInToken);
    await pushGateway.startBackgroundChecks(pollToken);
    setRememberedDevice(id, session);
    invalidatePersonalQueries('devices');
    await promptForPermission();
  }

  return useMutation({ mutationFn: rememberDevice });
}

/** Returns a function that erases this phone's tokens, also offline, and revokes them if the server can be reached. */
export function useForgetDevice() {
  const { crashReporter, pushGateway, tokenStorage } = useDevice();

  async function eraseTokens() {
    const signInToken = await tokenStorage.getItem(SIGN_IN_TOKEN_KEY);
    if (signInToken) {
      revokeSignInToken(signInToken).catch(() => {});
    }
    await Promise.all([tokenStorage.removeItem(SIGN_IN_TOKEN_KEY), pushGateway.stopBackgroundChecks()]);
  }

  /** @param {import('../stores/rememberedDeviceStore').EndReason} [endReason] */
  return async function forgetDevice(endReason = null) {
    endRememberedDevice(endReason);
    // Nothing reads the tokens once the device has ended, so a Keychain failure need not stop a sign-out.
    await eraseTokens().catch(crashReporter.reportError);
  };
}

/** Takes the ID of any of the person's devices, this phone's included. */
export function useDeleteDevice() {
  const forgetDevice = useForgetDevice();
  return useWriteMutation({
    mutationFn: deleteDevice,
    findResult: (deviceId) => deleteDevice(deviceId).then(() => true),
    onSuccess: async (result, deviceId) => {
      if (deviceId === getRememberedDevice()?.id) {
        await forgetDevice();
      }
      await invalidatePersonalQueries('devices');
    },
  });
}

/** Follows what the user changes in the phone's settings while this phone is remembered. */
export function useRememberedDeviceSync() {
  const { backgroundTask, crashReporter } = useDevice();
  const isRemembered = useRememberedDevice() !== null;
  const screenLockMethod = useScreenLockMethod();
  const isTaskAvailable = useIsBackgroundTaskAvailable();
  const forgetDevice = useEffectEvent(useForgetDevice());

  useEffect(() => {
    if (isRemembered && screenLockMethod === 'none') {
      forgetDevice('screen_lock_removed');
    }
  }, [isRemembered, screenLockMethod]);

  useEffect(() => {
    if (isRemembered && isTaskAvailable) {
      backgroundTask.registerTask().catch(crashReporter.reportError);
    }
  }, [backgroundTask, crashReporter, isRemembered, isTaskAvailable]);
}
