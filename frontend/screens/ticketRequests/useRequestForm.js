import { yupResolver } from '@hookform/resolvers/yup';
import { useCallback, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../device/DeviceContext';
import { clearDriverId, readDriverId, saveDriverId } from '../../stores/driverIdStorage';
import { deleteDraft, findDraft, getDraftKey, updateDraft } from '../../stores/requestDraftStore';
import { REQUEST_FORMS } from '../../utils/requestSchemas';

/** A form that starts from its draft and saves every edit, since a timeout or a restart unmounts it without a question. */
export function useRequestForm(ticket, type) {
  const { tokenStorage } = useDevice();
  const draftKey = getDraftKey(ticket.ticketNo, type);
  const { schema, defaultValues } = REQUEST_FORMS[type];
  const form = useForm({
    resolver: yupResolver(schema),
    context: ticket,
    defaultValues: { ...defaultValues, ...findDraft(draftKey)?.values },
  });
  const { setValue, subscribe } = form;

  useEffect(() => {
    function saveEdit({ name, values }) {
      const driver = values.driver && { ...values.driver, nationalId: '' };
      updateDraft(draftKey, { values: { ...values, driver } });
      if (name === 'driver.nationalId') {
        saveDriverId(tokenStorage, draftKey, values.driver.nationalId);
      }
    }

    if (findDraft(draftKey)?.values.driver) {
      readDriverId(tokenStorage, draftKey).then((nationalId) => setValue('driver.nationalId', nationalId));
    }
    return subscribe({ formState: { values: true }, callback: saveEdit });
  }, [draftKey, setValue, subscribe, tokenStorage]);

  return form;
}

/** Returns a function that erases a draft with its photos and its driver's ID number. */
export function useEraseDraft() {
  const { photoStorage, tokenStorage } = useDevice();
  return useCallback(
    (draftKey) => {
      const draft = findDraft(draftKey);
      deleteDraft(draftKey);
      draft?.photos.forEach(({ fileName }) => photoStorage.deletePhoto(fileName));
      if (draft?.values.driver) {
        clearDriverId(tokenStorage);
      }
    },
    [photoStorage, tokenStorage],
  );
}
