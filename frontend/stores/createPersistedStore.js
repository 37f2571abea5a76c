import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * Creates a store that is saved in AsyncStorage. List it in `stores/index.js`, which loads and resets it.
 * When a released store changes shape, raise `version` and pass `migrate`. `partialize` returns the state to save.
 *
 * @param {{ name: string, initialState: object, version?: number, migrate?: Function, partialize?: Function }} options
 */
export function createPersistedStore({ name, initialState, version = 1, migrate, partialize = (state) => state }) {
  return create(
    persist(() => initialState, {
      name: `luban.${name}`,
      version,
      migrate,
      partialize,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
