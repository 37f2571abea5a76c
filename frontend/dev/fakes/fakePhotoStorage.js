const STORAGE_KEY = 'luban.dev.photos';

/** @param {Pick<Storage, 'getItem' | 'setItem'>} storage Holds all the photos in one value. */
export function createFakePhotoStorage(storage) {
  const readPhotos = () => JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}');
  const writePhotos = async (photos) => storage.setItem(STORAGE_KEY, JSON.stringify(photos));

  return {
    savePhoto: (fileName, base64) => writePhotos({ ...readPhotos(), [fileName]: base64 }),
    getUri: (fileName) => `data:image/jpeg;base64,${readPhotos()[fileName] ?? ''}`,
    getFormPart(fileName) {
      const bytes = Uint8Array.from(atob(readPhotos()[fileName]), (character) => character.charCodeAt(0));
      return new Blob([bytes], { type: 'image/jpeg' });
    },
    deletePhoto: (fileName) => writePhotos({ ...readPhotos(), [fileName]: undefined }),
    deleteAllPhotos: () => writePhotos({}),
  };
}
