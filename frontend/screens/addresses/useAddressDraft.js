import { useEffect, useState } from 'react';
import { setAddressDraft, useAddressDraftStore } from '../../stores/addressDraftStore';
import { listEditedAddresses } from './addressValues';

function storeEditedAddresses({ values, defaultValues }) {
  setAddressDraft(Object.fromEntries(listEditedAddresses(values, defaultValues)));
}

/**
 * Keeps the form's edits across a session timeout or a restart, both of which unmount it without a question.
 * Returns true if the form started from a draft.
 *
 * @param {import('react-hook-form').UseFormReturn} form
 */
export function useAddressDraft({ setValue, subscribe }) {
  const [draftEntries] = useState(() => Object.entries(useAddressDraftStore.getState().draft));

  useEffect(() => {
    draftEntries.forEach(([name, address]) => setValue(name, address, { shouldDirty: true }));
    return subscribe({ formState: { values: true }, callback: storeEditedAddresses });
  }, [draftEntries, setValue, subscribe]);

  return draftEntries.length > 0;
}
