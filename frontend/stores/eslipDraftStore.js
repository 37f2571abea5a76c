import { createPersistedStore } from './createPersistedStore';

/** The address that the user last typed for an e-slip. */
export const useEslipDraftStore = createPersistedStore({ name: 'eslipDraft', initialState: { email: '' } });

export function setEslipDraft(email) {
  useEslipDraftStore.setState({ email });
}
