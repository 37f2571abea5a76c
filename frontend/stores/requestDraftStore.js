import { randomUUID } from 'expo-crypto';
import { createPersistedStore } from './createPersistedStore';

/**
 * @typedef {object} DraftPhoto
 * @property {string} fileName Its name in the device's `photoStorage`.
 * @property {string} [attachmentId] Set once it is uploaded.
 *
 * @typedef {object} RequestDraft
 * @property {string} id The ID of the request, which every retry repeats.
 * @property {object} values The form's values.
 * @property {DraftPhoto[]} photos
 */

const NO_PHOTOS = [];

/** No full ID number is stored on the phone, so a restart loses the driver's and a session timeout does not. */
function removeDriverId(draft) {
  if (!draft?.values.driver) {
    return draft;
  }
  return { ...draft, values: { ...draft.values, driver: { ...draft.values.driver, nationalId: '' } } };
}

/** The ticket requests that the user has started and not sent. */
export const useRequestDraftStore = createPersistedStore({
  name: 'requestDrafts',
  initialState: {
    /** @type {Record<string, RequestDraft | undefined>} By `getDraftKey`. */
    drafts: {},
  },
  partialize: ({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).map(([draftKey, draft]) => [draftKey, removeDriverId(draft)])),
  }),
});

export const getDraftKey = (ticketNo, type) => `${type}:${ticketNo}`;

/** @returns {RequestDraft | undefined} */
export const findDraft = (draftKey) => useRequestDraftStore.getState().drafts[draftKey];

export const useHasDraft = (draftKey) => useRequestDraftStore(({ drafts }) => Boolean(drafts[draftKey]));

/** @returns {DraftPhoto[]} */
export const useDraftPhotos = (draftKey) => useRequestDraftStore(({ drafts }) => drafts[draftKey]?.photos ?? NO_PHOTOS);

function setDraft(draftKey, draft) {
  useRequestDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: draft } }));
}

/** Creates the draft if there is none. */
export function updateDraft(draftKey, changes) {
  const draft = findDraft(draftKey) ?? { id: randomUUID(), values: {}, photos: NO_PHOTOS };
  setDraft(draftKey, { ...draft, ...changes });
}

export const deleteDraft = (draftKey) => setDraft(draftKey, undefined);

export function addDraftPhoto(draftKey, fileName) {
  updateDraft(draftKey, { photos: [...(findDraft(draftKey)?.photos ?? NO_PHOTOS), { fileName }] });
}

export function removeDraftPhoto(draftKey, fileName) {
  updateDraft(draftKey, { photos: findDraft(draftKey).photos.filter((photo) => photo.fileName !== fileName) });
}

/** Does nothing if the draft was discarded during the upload. */
export function setAttachmentId(draftKey, fileName, attachmentId) {
  const draft = findDraft(draftKey);
  if (draft) {
    const photos = draft.photos.map((photo) => (photo.fileName === fileName ? { fileName, attachmentId } : photo));
    updateDraft(draftKey, { photos });
  }
}

export function clearAttachmentIds(draftKey) {
  updateDraft(draftKey, { photos: findDraft(draftKey).photos.map(({ fileName }) => ({ fileName })) });
}

export const renewDraftId = (draftKey) => updateDraft(draftKey, { id: randomUUID() });
