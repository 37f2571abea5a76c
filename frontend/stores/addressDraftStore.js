import { createPersistedStore } from './createPersistedStore';

/** The addresses that the user has edited but neither saved nor discarded. */
export const useAddressDraftStore = createPersistedStore({
  name: 'addressDraft',
  initialState: {
    /** @type {Partial<import('../services/api-types').components['schemas']['Addresses']>} */
    draft: {},
  },
});

export function setAddressDraft(draft) {
  useAddressDraftStore.setState({ draft });
}

export function clearAddressDraft() {
  setAddressDraft({});
}
