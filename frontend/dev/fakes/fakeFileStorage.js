const CACHE_NAME = 'luban-files';

const openCache = () => window.caches.open(CACHE_NAME);

/** Stores files with the Cache API, because localStorage is too small for the question banks. */
export const fakeFileStorage = {
  async readFile(fileName) {
    const response = await (await openCache()).match(`/${fileName}`);
    return response ? response.text() : null;
  },
  writeFile: async (fileName, text) => (await openCache()).put(`/${fileName}`, new Response(text)),
  deleteFile: async (fileName) => (await openCache()).delete(`/${fileName}`),
  deleteAllFiles: () => window.caches.delete(CACHE_NAME),
};
