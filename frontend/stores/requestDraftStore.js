import { createPersistedStore } from './createPersistedStore';

/**
 * @typedef {object} DraftPhoto
 * @property {string} name Its name in the device's `photos` adapter.
 * @property {string} [attachmentId] Set once it is uploaded.
 *
 * @typedef {object} RequestDraft
 * @property {string} id The ID of the request, which every retry repeats.
 * @property {object} values The form's values, without the driver's ID number.
 * @property {DraftPhoto[]} photos
 */

/** The ticket requests that the user has started and not sent. */
export const useRequestDraftStore = createPersistedStore({
  name: 'requestDrafts',
  initialState: {
    /** @type {Record<string, RequestDraft | undefined>} By `getDraftKey`. */
    drafts: {},
  },
});

export const getDraftKey = (ticketNo, type) => `${type}:${ticketNo}`;

/** @returns {RequestDraft | undefined} */
export const findRequestDraft = (draftKey) => useRequestDraftStore.getState().drafts[draftKey];

/** @param {RequestDraft | undefined} draft Undefined deletes the draft. */
export function setRequestDraft(draftKey, draft) {
  useRequestDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: draft } }));
}
