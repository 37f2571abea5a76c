import { Directory, File, Paths } from 'expo-file-system';
import { deleteEntry } from './fileStorage';

const getPhotoDirectory = () => new Directory(Paths.document, 'photos');
const getPhotoFile = (fileName) => new File(getPhotoDirectory(), fileName);

// Where expo-image-picker and expo-image-manipulator leave their copies.
const LIBRARY_CACHE_NAMES = ['ImagePicker', 'ImageManipulator'];

/** The photos of drafts. A draft stores file names, because on iOS an app update changes every URI. */
export const photoStorage = {
  async savePhoto(fileName, base64) {
    const file = getPhotoFile(fileName);
    file.create({ intermediates: true });
    await file.write(base64, { encoding: 'base64' });
  },

  getUri: (fileName) => getPhotoFile(fileName).uri,

  /** The value to append to a FormData. */
  getFormPart: (fileName) => ({ uri: getPhotoFile(fileName).uri, name: fileName, type: 'image/jpeg' }),

  deletePhoto: async (fileName) => deleteEntry(getPhotoFile(fileName)),

  async deleteAllPhotos() {
    deleteEntry(getPhotoDirectory());
    LIBRARY_CACHE_NAMES.forEach((name) => deleteEntry(new Directory(Paths.cache, name)));
  },
};
