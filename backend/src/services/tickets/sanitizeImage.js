import sharp from 'sharp';
import { createApiError } from '../../utils/apiError.js';
import { createBoundedQueue } from '../../utils/boundedQueue.js';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_SIDE = 10_000;
const MAX_INPUT_PIXELS = 50_000_000;
const MAX_OUTPUT_SIDE = 2048;

// sharp shares Node's four pool threads with password hashing, so a burst of uploads must not take them all.
const imageQueue = createBoundedQueue({ name: 'image', concurrency: 1, maxLength: 100, maxWaitMs: 30_000 });

const createImageError = (reason, cause) => createApiError(400, 'invalid_image', `The file ${reason}`, { cause });

function rejectUnreadableImage(error) {
  throw createImageError(`is not a complete image of at most ${MAX_INPUT_PIXELS} pixels`, error);
}

async function convertToJpeg(content) {
  const image = sharp(content, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(rejectUnreadableImage);
  if (!FORMATS.includes(format)) {
    throw createImageError(`has the format ${format}; expected one of ${FORMATS.join(', ')}`);
  }
  if (Math.max(width, height) > MAX_INPUT_SIDE) {
    throw createImageError(`is ${width}x${height} pixels; expected at most ${MAX_INPUT_SIDE} on each side`);
  }
  return image
    .resize(MAX_OUTPUT_SIDE, MAX_OUTPUT_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(rejectUnreadableImage);
}

/** Returns the pixels of `content` as a new, upright JPEG, so that no metadata or appended data remains. */
export function sanitizeImage(content) {
  if (content.length === 0) {
    throw createImageError('is empty');
  }
  return imageQueue.runTask(() => convertToJpeg(content));
}
