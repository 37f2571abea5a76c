import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * Creates a store that is saved in AsyncStorage. List it in `stores/index.js`, which loads and resets it.
 * When a released store changes shape, raise `version` and pass `migrate`.
 *
 * @param {{ name: string, initialState: object, version?: number, migrate?: Function }} options
 */
export function createPersistedStore({ name, initialState, version = 1, migrate }) {
  return create(
    persist(() => initialState, {
      name: `luban.${name}`,
      version,
      migrate,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
