import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSaveAddresses } from '../../hooks/useProfile';
import { useLocale } from '../../locales/useLocale';
import { setAddressDraft, useAddressDraftStore } from '../../stores/addressDraftStore';
import { showToast } from '../../stores/toastStore';
import { getFormValues, listEditedAddresses } from './addressValues';

const getDraft = () => useAddressDraftStore.getState().draft;

/**
 * Saves the form. The user can go on typing during a save, or leave: a toast then reports its result.
 *
 * @param {import('react-hook-form').UseFormReturn} form
 */
export function useAddressSave({ control, getValues, reset, setValue, formState: { isDirty } }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { mutateAsync, isPending, isSuccess, error } = useSaveAddresses();
  const [submittedValues, setSubmittedValues] = useState({});
  const values = useWatch({ control });

  function handleSaved(profile, savedValues) {
    const laterEdits = listEditedAddresses(getDraft(), savedValues);
    reset(getFormValues(profile), { keepDirtyValues: false });
    laterEdits.forEach(([name, address]) => setValue(name, address, { shouldDirty: true }));
    setAddressDraft(Object.fromEntries(laterEdits));
    showToast(t(laterEdits.length > 0 ? 'addresses.savedExceptLaterEdits' : 'addresses.saved'));
  }

  function handleFailure() {
    // Signing out aborts the save and erases the draft.
    if (!navigation.isFocused() && Object.keys(getDraft()).length > 0) {
      showToast(t('addresses.saveUnconfirmed'));
    }
  }

  function saveChanges(changes) {
    const savedValues = getFormValues(getValues());
    setSubmittedValues(savedValues);
    mutateAsync(changes).then((profile) => handleSaved(profile, savedValues), handleFailure);
  }

  const hasUnsentEdits = isPending ? listEditedAddresses(values, submittedValues).length > 0 : isDirty;
  return { saveChanges, hasUnsentEdits, isPending, isSuccess, error };
}
