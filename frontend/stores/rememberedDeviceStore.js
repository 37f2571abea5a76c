import { createPersistedStore } from './createPersistedStore';

/**
 * @typedef {import('../services/api-types').components['schemas']['Session']} Session
 * @typedef {{ id: string, person: Omit<Session, 'token' | 'expiresAt'> }} RememberedDevice
 * @typedef {'revoked' | 'screen_lock_removed'} EndReason
 */

/** Whether this phone is remembered, and for whom. The tokens are in the Keychain or Keystore, never here. */
export const useRememberedDeviceStore = createPersistedStore({
  name: 'rememberedDevice',
  initialState: { device: null, endReason: null, wasOffered: false, lastCheckAtMs: null },
});

/** @returns {RememberedDevice | null} */
export function useRememberedDevice() {
  return useRememberedDeviceStore((state) => state.device);
}

/** @returns {RememberedDevice | null} */
export function getRememberedDevice() {
  return useRememberedDeviceStore.getState().device;
}

/** @param {Session} session */
export function setRememberedDevice(id, { mode, userRef, isForeignOrEntity, name, maskedNationalId }) {
  const person = { mode, userRef, isForeignOrEntity, name, maskedNationalId };
  useRememberedDeviceStore.setState({ device: { id, person }, endReason: null, wasOffered: true, lastCheckAtMs: null });
}

/** @param {EndReason | null} endReason Null if the user chose it. Otherwise Sign in explains it, and offers it again. */
export function endRememberedDevice(endReason) {
  if (getRememberedDevice()) {
    useRememberedDeviceStore.setState({ device: null, endReason, wasOffered: endReason === null });
  }
}

export function acknowledgeDeviceEnd() {
  useRememberedDeviceStore.setState({ endReason: null });
}

/** Records the offer to remember this phone. Returns false if the person has already had it. */
export function claimRememberOffer() {
  const { wasOffered } = useRememberedDeviceStore.getState();
  useRememberedDeviceStore.setState({ wasOffered: true });
  return !wasOffered;
}

export function recordBackgroundCheck() {
  useRememberedDeviceStore.setState({ lastCheckAtMs: Date.now() });
}
