import zxing from '@zxing/library';
import sharp from 'sharp';

/** Returns a sharp instance, whose output format the caller chooses. */
export const createImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export async function decodeCode39(imageContent) {
  const { data, info } = await sharp(imageContent)
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const luminances = new zxing.RGBLuminanceSource(new Uint8ClampedArray(data), info.width, info.height);
  return new zxing.Code39Reader().decode(new zxing.BinaryBitmap(new zxing.HybridBinarizer(luminances))).getText();
}
