import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { requestAccess } from '../../device/permissions';
import { addDraftPhoto } from '../../stores/requestDraftStore';

/** Adds up to `maxCount` photos to a draft. */
export function useAddPhotos(draftKey, maxCount) {
  const { photoPicker, photoStorage } = useDevice();
  const [isCameraBlocked, setIsCameraBlocked] = useState(false);

  async function pickFromCamera(permission) {
    setIsCameraBlocked(permission === 'blocked');
    return permission === 'granted' ? photoPicker.pickFromCamera() : [];
  }

  const { mutate, isPending, isError } = useMutation({
    async mutationFn(pickPhotos) {
      setIsCameraBlocked(false);
      for (const base64 of await pickPhotos()) {
        const fileName = `${randomUUID()}.jpg`;
        await photoStorage.savePhoto(fileName, base64);
        addDraftPhoto(draftKey, fileName);
      }
    },
  });

  return {
    addFromCamera: () => mutate(async () => pickFromCamera(await photoPicker.requestPermission())),
    unblockCamera: () => mutate(async () => pickFromCamera(await requestAccess(photoPicker))),
    addFromLibrary: () => mutate(() => photoPicker.pickFromLibrary(maxCount)),
    isPending,
    isError,
    isCameraBlocked,
  };
}
