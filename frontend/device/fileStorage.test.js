import { fakeFileStorage } from '../dev/fakes/fakeFileStorage';
import { installBrowserGlobals, removeBrowserGlobals } from '../tests/support/browserGlobals';
import { loadWithNativeModules } from '../tests/support/nativeModules';
import { createTestFileStorage } from '../tests/support/testFileStorage';

// jest-expo's native module for expo-file-system keeps files in memory.
const loadAdapter = () => loadWithNativeModules({}, () => require('./fileStorage')).fileStorage;

function loadFake() {
  installBrowserGlobals();
  return fakeFileStorage;
}

afterEach(removeBrowserGlobals);

describe.each([
  ['fileStorage', loadAdapter],
  ['fakeFileStorage', loadFake],
  ['testFileStorage', createTestFileStorage],
])('%s', (_name, loadStorage) => {
  let storage;

  const readFiles = () => Promise.all(['a.json', 'b.json'].map(storage.readFile));

  beforeEach(async () => {
    storage = loadStorage();
    await storage.writeFile('a.json', '機車');
    await storage.writeFile('b.json', '汽車');
  });

  it('reads what was written', async () => {
    expect(await readFiles()).toEqual(['機車', '汽車']);
  });

  it('replaces a file', async () => {
    await storage.writeFile('a.json', '新');

    expect(await readFiles()).toEqual(['新', '汽車']);
  });

  it('deletes one file, even twice', async () => {
    await storage.deleteFile('a.json');
    await storage.deleteFile('a.json');

    expect(await readFiles()).toEqual([null, '汽車']);
  });

  it('deletes all files, and writes again afterwards', async () => {
    await storage.deleteAllFiles();
    await storage.writeFile('b.json', '新');

    expect(await readFiles()).toEqual([null, '新']);
  });
});
