import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDevice } from '../device/DeviceContext';
import { createAttachment } from '../services/ticketRequestService';
import { useIsOnline } from '../stores/connectivity';
import { setAttachmentId } from '../stores/requestDraftStore';

/**
 * Uploads a draft's photo whenever it has no `attachmentId` and the phone is online. An upload whose reply is lost is
 * simply repeated, because the server deletes the copy that no request uses.
 *
 * @param {import('../stores/requestDraftStore').DraftPhoto} photo
 */
export function usePhotoUpload(draftKey, { fileName, attachmentId }, { onError }) {
  const { photoStorage } = useDevice();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(0);
  const { mutate: startUpload, isError } = useMutation({
    mutationFn: () => createAttachment(photoStorage.getFormPart(fileName), setProgress),
    onMutate: () => setProgress(0),
    onSuccess: ({ id }) => setAttachmentId(draftKey, fileName, id),
    onError,
  });

  useEffect(() => {
    if (!attachmentId && isOnline) {
      startUpload();
    }
  }, [attachmentId, isOnline, startUpload]);

  return { progress, hasFailed: isError && !attachmentId, retry: () => startUpload() };
}
