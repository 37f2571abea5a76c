import AsyncStorage from '@react-native-async-storage/async-storage';

// In UTF-16 code units, each at most 3 bytes in UTF-8. Android cannot read a value above about 2 MB.
export const CHUNK_LENGTH = 250_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

// The first chunk has the plain key, so a value that was stored whole reads as one chunk. The keys sort by index.
const getChunkKey = (key, index) => (index === 0 ? key : `${key}#${String(index).padStart(4, '0')}`);

async function listChunkKeys(key) {
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys.filter((storageKey) => storageKey.split('#')[0] === key).sort();
}

function splitIntoChunks(text) {
  const chunks = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + CHUNK_LENGTH;
    // Half of a surrogate pair has no UTF-8 encoding.
    if (text.codePointAt(endIndex - 1) > MAX_SINGLE_UNIT_CODE_POINT) {
      endIndex -= 1;
    }
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/** AsyncStorage for a value of any length. */
export const chunkedStorage = {
  async getItem(key) {
    const chunkKeys = await listChunkKeys(key);
    const chunks = await Promise.all(chunkKeys.map((chunkKey) => AsyncStorage.getItem(chunkKey)));
    return chunks.join('') || null;
  },

  /** One write stores the new chunks and empties the surplus ones, so that no reader joins old and new. */
  async setItem(key, value) {
    const emptyEntries = (await listChunkKeys(key)).map((chunkKey) => [chunkKey, '']);
    const chunkEntries = splitIntoChunks(value).map((chunk, index) => [getChunkKey(key, index), chunk]);
    await AsyncStorage.multiSet([...new Map([...emptyEntries, ...chunkEntries])]);
  },

  async removeItem(key) {
    const chunkKeys = await listChunkKeys(key);
    await Promise.all(chunkKeys.map((chunkKey) => AsyncStorage.removeItem(chunkKey)));
  },
};
