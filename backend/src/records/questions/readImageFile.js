import { readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { createImage } from '../../services/questions/questionBank.js';
import { FieldError } from '../errors.js';

const MAX_IMAGE_BYTES = 200_000;
const IMAGE_FORMATS = [
  { mediaType: 'image/jpeg', signature: Buffer.from('ffd8ff', 'hex') },
  { mediaType: 'image/png', signature: Buffer.from('89504e47', 'hex') },
];

/** Symbolic links are resolved first, because the API publishes every file that this function accepts. */
async function resolveImagePath(baseDirectory, relativePath) {
  const filePath = await realpath(path.resolve(baseDirectory, relativePath)).catch((error) => {
    throw new FieldError(`cannot open the image (${error.code})`);
  });
  if (!filePath.startsWith(path.join(await realpath(baseDirectory), path.sep))) {
    throw new FieldError("expected a path inside the question file's directory");
  }
  return filePath;
}

/** @returns {Promise<import('../../services/questions/questionBank.js').QuestionImage>} */
export async function readImageFile(baseDirectory, relativePath) {
  const filePath = await resolveImagePath(baseDirectory, relativePath);
  const stats = await stat(filePath);
  if (!stats.isFile() || stats.size > MAX_IMAGE_BYTES) {
    throw new FieldError(`expected a file of at most ${MAX_IMAGE_BYTES} bytes`);
  }

  const bytes = await readFile(filePath);
  const format = IMAGE_FORMATS.find(({ signature }) => signature.equals(bytes.subarray(0, signature.length)));
  if (!format) {
    throw new FieldError('expected a JPEG or PNG image');
  }
  return createImage(bytes, format.mediaType);
}
