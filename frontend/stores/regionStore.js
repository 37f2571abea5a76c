import { createPersistedStore } from './createPersistedStore';

/**
 * `regionNames` is the `{ city, district }` that the user chose. It stands in for the phone's position when there is
 * none, and replaces it while `isRegionPreferred`.
 */
export const useRegionStore = createPersistedStore({
  name: 'region',
  initialState: { regionNames: null, isRegionPreferred: false },
});
