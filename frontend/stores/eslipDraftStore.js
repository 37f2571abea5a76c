import { createPersistedStore } from './createPersistedStore';

/** The address that the user has typed for an e-slip that is not sent yet. */
export const useEslipDraftStore = createPersistedStore({ name: 'eslipDraft', initialState: { email: '' } });

export function setEslipDraft(email) {
  useEslipDraftStore.setState({ email });
}
