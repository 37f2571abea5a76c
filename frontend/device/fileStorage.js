import { Directory, File, Paths } from 'expo-file-system';

// Not the cache directory, which the system may empty while the phone is offline.
const getStorageDirectory = () => new Directory(Paths.document, 'storage');

/** Text files, for values that are too large for AsyncStorage. */
export const fileStorage = {
  /** @returns {Promise<string | null>} Null if the file does not exist. */
  async readFile(fileName) {
    const file = new File(getStorageDirectory(), fileName);
    return file.exists ? file.text() : null;
  },

  /** Writes to a temporary file first, so that an interrupted write never leaves a partial `fileName`. */
  async writeFile(fileName, text) {
    const directory = getStorageDirectory();
    directory.create({ idempotent: true });
    const temporaryFile = new File(directory, `${fileName}.tmp`);
    temporaryFile.create({ overwrite: true });
    await temporaryFile.write(text);
    await temporaryFile.move(new File(directory, fileName), { overwrite: true });
  },

  deleteFile: async (fileName) => deleteEntry(new File(getStorageDirectory(), fileName)),

  deleteAllFiles: async () => deleteEntry(getStorageDirectory()),
};

/** @param {File | Directory} entry */
export function deleteEntry(entry) {
  if (entry.exists) {
    entry.delete();
  }
}
