import { File, Paths } from 'expo-file-system';
import { createTestPhotoStorage } from '../tests/support/testPhotos';
import { photoStorage } from './photoStorage';

const CONTENT = btoa('photo');

async function readFileUri(uri) {
  const file = new File(uri);
  return file.exists ? file.base64() : '';
}

const readDataUri = async (uri) => uri.split(',')[1];

afterEach(() => photoStorage.deleteAllPhotos());

describe.each([
  ['photoStorage', () => photoStorage, readFileUri],
  ['fakePhotoStorage', createTestPhotoStorage, readDataUri],
])('%s', (_name, createStorage, readUri) => {
  let storage;

  const readPhotos = () => Promise.all(['a.jpg', 'b.jpg'].map((fileName) => readUri(storage.getUri(fileName))));

  beforeEach(async () => {
    storage = createStorage();
    await storage.savePhoto('a.jpg', CONTENT);
    await storage.savePhoto('b.jpg', CONTENT);
  });

  it('has each saved photo at its URI', async () => {
    expect(await readPhotos()).toEqual([CONTENT, CONTENT]);
  });

  it('gives a form part the type of a JPEG', () => {
    expect(storage.getFormPart('a.jpg').type).toBe('image/jpeg');
  });

  it('deletes one photo, even twice', async () => {
    await storage.deletePhoto('a.jpg');
    await storage.deletePhoto('a.jpg');

    expect(await readPhotos()).toEqual(['', CONTENT]);
  });

  it('deletes all photos', async () => {
    await storage.deleteAllPhotos();

    expect(await readPhotos()).toEqual(['', '']);
  });
});

it("deletes the picker's own copies with all photos", async () => {
  const pickerCopy = new File(Paths.cache, 'ImagePicker', 'original.jpg');
  pickerCopy.create({ intermediates: true });

  await photoStorage.deleteAllPhotos();

  expect(pickerCopy.exists).toBe(false);
});
