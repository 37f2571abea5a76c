import { loadWithNativeModules } from '../tests/support/nativeModules';
import { createNativePermission } from '../tests/support/nativePermission';
import { testPermissionCases } from '../tests/support/permissionCases';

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

// It has no stand-in, because its libraries also work in a browser.
function loadAdapter({ permission, result }) {
  const { getPermissionsAsync, requestPermissionsAsync } = createNativePermission(permission);
  const nativeModules = {
    ExponentImagePicker: {
      getCameraPermissionsAsync: getPermissionsAsync,
      requestCameraPermissionsAsync: requestPermissionsAsync,
      launchCameraAsync: async () => result,
      launchImageLibraryAsync: async () => result,
    },
    ExpoImageManipulator: { manipulate: createNativeContext },
  };
  return loadWithNativeModules(nativeModules, () => require('./photoPicker')).photoPicker;
}

testPermissionCases((permission) => loadAdapter({ permission }));

it.each([
  [[4032, 3024], { width: 1600 }],
  [[3024, 4032], { height: 1600 }],
  [[800, 600], undefined],
])('converts a photo of %j to a JPEG, resized to %j', async (dimensions, size) => {
  const photoPicker = loadAdapter({ result: createResult(dimensions) });

  expect(await photoPicker.pickFromCamera()).toEqual([{ uri: 'file:///0.heic', size, format: 'jpeg' }]);
});

it('keeps to maxCount when the system picker ignores it', async () => {
  const photoPicker = loadAdapter({ result: createResult([1, 1], [1, 1], [1, 1]) });

  expect(await photoPicker.pickFromLibrary(2)).toHaveLength(2);
});

it('returns no photos when the user cancels', async () => {
  const photoPicker = loadAdapter({ result: { canceled: true, assets: null } });

  expect(await photoPicker.pickFromLibrary(5)).toEqual([]);
});
