import { createContext, use } from 'react';

export const DeviceContext = createContext(null);

/** @returns {import('./createDevice').Device} The adapters that the entry point handed to App. */
export function useDevice() {
  return use(DeviceContext);
}
