import { loadWithNativeModules } from '../tests/support/nativeModules';

/** Its saved image's `base64` is a description of how the image was made. */
function createNativeContext(uri) {
  let size;
  const image = { saveAsync: async ({ format }) => ({ base64: { uri, size, format } }), release: () => {} };
  return { resize: (newSize) => (size = newSize), renderAsync: async () => image, release: () => {} };
}

const createResult = (...sizes) => ({
  canceled: false,
  assets: sizes.map(([width, height], index) => ({ uri: `file:///${index}.heic`, width, height })),
});

const nativePicker = {};
const { photoPicker } = loadWithNativeModules(
  { ExponentImagePicker: nativePicker, ExpoImageManipulator: { manipulate: createNativeContext } },
  () => jest.requireActual('./photoPicker'),
);

it.each([
  [[4032, 3024], { width: 1600 }],
  [[3024, 4032], { height: 1600 }],
  [[800, 600], undefined],
])('converts a photo of %j to a JPEG, resized to %j', async (dimensions, size) => {
  nativePicker.launchCameraAsync = async () => createResult(dimensions);

  expect(await photoPicker.pickFromCamera()).toEqual([{ uri: 'file:///0.heic', size, format: 'jpeg' }]);
});

it('keeps to maxCount when the system picker ignores it', async () => {
  nativePicker.launchImageLibraryAsync = async () => createResult([1, 1], [1, 1], [1, 1]);

  expect(await photoPicker.pickFromLibrary(2)).toHaveLength(2);
});

it('returns no photos when the user cancels', async () => {
  nativePicker.launchImageLibraryAsync = async () => ({ canceled: true, assets: null });

  expect(await photoPicker.pickFromLibrary(5)).toEqual([]);
});

it.each([
  ['granted', { granted: true }],
  ['denied', { granted: false, canAskAgain: true }],
  ['blocked', { granted: false, canAskAgain: false }],
])('reports the camera permission as %s', async (expectedPermission, response) => {
  nativePicker.requestCameraPermissionsAsync = async () => response;

  expect(await photoPicker.requestCameraPermission()).toBe(expectedPermission);
});
