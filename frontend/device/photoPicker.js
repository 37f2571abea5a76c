import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { createPermissionMethods } from './permissions';

// Enough to read a sign or a document, in about 300 kB.
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;

/** @param {import('expo-image-picker').ImagePickerAsset} asset */
async function shrinkAsset({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  context.release();
  image.release();
  return base64;
}

// One at a time, because a decoded camera photo takes about 50 MB of memory.
async function shrinkAssets(assets) {
  const photos = [];
  for (const asset of assets ?? []) {
    photos.push(await shrinkAsset(asset));
  }
  return photos;
}

/** Both pickers resolve to an array of JPEGs in base64, which is empty if the user cancels. The permission is the camera's. */
export const photoPicker = {
  ...createPermissionMethods(getCameraPermissionsAsync, requestCameraPermissionsAsync),

  async pickFromCamera() {
    const { assets } = await launchCameraAsync({ mediaTypes: ['images'] });
    return shrinkAssets(assets);
  },

  /** The system's picker needs no permission. Some Android pickers ignore `selectionLimit`. */
  async pickFromLibrary(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
    });
    return shrinkAssets(assets?.slice(0, maxCount));
  },
};
