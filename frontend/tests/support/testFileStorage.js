/** An in-memory `fileStorage` adapter. `files` holds the text by file name. */
export function createTestFileStorage() {
  const files = new Map();
  return {
    files,
    readFile: async (fileName) => files.get(fileName) ?? null,
    writeFile: jest.fn(async (fileName, text) => files.set(fileName, text)),
    deleteFile: async (fileName) => files.delete(fileName),
    deleteAllFiles: async () => files.clear(),
  };
}
