import { createFakePhotoStorage } from '../../dev/fakes/fakePhotoStorage';
import { createTestPermissionMethods } from './testPermission';

// An image of 8 by 8 pixels.
const PHOTO =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAIAAABLbSncAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEElEQVQI12NgaGjAjoaWBADiMEABk634GAAAAABJRU5ErkJggg==';

/** The camera gives one photo, and the library as many as it may. */
export function createTestPhotoPicker() {
  return {
    ...createTestPermissionMethods('granted'),
    pickFromCamera: jest.fn(async () => [PHOTO]),
    pickFromLibrary: jest.fn(async (maxCount) => Array(maxCount).fill(PHOTO)),
  };
}

export function createTestPhotoStorage() {
  let storedValue = '{}';
  const storage = { getItem: () => storedValue, setItem: (key, value) => (storedValue = value) };
  return { ...createFakePhotoStorage(storage), countPhotos: () => Object.keys(JSON.parse(storedValue)).length };
}
