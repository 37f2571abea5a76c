import { yupResolver } from '@hookform/resolvers/yup';
import { useCallback, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../device/DeviceContext';
import { deleteDraft, findDraft, getDraftKey, updateDraft } from '../../stores/requestDraftStore';
import { REQUEST_FORMS } from '../../utils/requestSchemas';

/** A form that starts from its draft and saves every edit, since a timeout or a restart unmounts it without a question. */
export function useRequestForm(ticket, type) {
  const draftKey = getDraftKey(ticket.ticketNo, type);
  const { schema, defaultValues } = REQUEST_FORMS[type];
  const form = useForm({
    resolver: yupResolver(schema),
    context: ticket,
    defaultValues: { ...defaultValues, ...findDraft(draftKey)?.values },
  });
  const { subscribe } = form;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => updateDraft(draftKey, { values }) }),
    [draftKey, subscribe],
  );

  return form;
}

/** Returns a function that erases a draft and its photos. */
export function useEraseDraft() {
  const { photoStorage } = useDevice();
  return useCallback(
    (draftKey) => {
      findDraft(draftKey)?.photos.forEach(({ fileName }) => photoStorage.deletePhoto(fileName));
      deleteDraft(draftKey);
    },
    [photoStorage],
  );
}
