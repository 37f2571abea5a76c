import { api, createDeviceSession } from './api';
import { deleteSession } from './sessionService';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/**
 * @param {Schemas['DeviceRequest']} device
 * @returns {Promise<Schemas['DeviceTokens']>}
 */
export const createDevice = (device) => api.post('/devices', device);

/** @returns {Promise<Schemas['DeviceList']>} */
export const listDevices = () => api.get('/devices');

/** Also succeeds if the device has already ended. */
export async function deleteDevice(deviceId) {
  try {
    await api.delete(`/devices/${deviceId}`);
  } catch (error) {
    if (error.code !== 'not_found') {
      throw error;
    }
  }
}

/** Ends a device without the user's session: a sign-out also ends the device that its session came from. */
export async function revokeSignInToken(signInToken) {
  const { token } = await createDeviceSession(signInToken);
  await deleteSession(token);
}

/** @returns {Promise<Schemas['DeviceUpdates']>} */
export const getDeviceUpdates = (pollToken) =>
  api.get('/device-updates', { headers: { Authorization: `Bearer ${pollToken}` } });
