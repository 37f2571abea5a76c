import { describeValue, FieldError } from '../errors.js';
import { readImageFile } from './readImageFile.js';

const OPTION_COUNT = 3;
const MAX_IMAGE_COUNT = 3;
const MAX_TEXT_LENGTH = 1000;
const DEFAULT_TOPIC = 'general';
// The official files start the text with the captions of its images. The app shows each caption under its image.
const CAPTIONS_PATTERN = /^((Figure|圖) ?\d\s+){2,}/;

function parseOptionalText(value) {
  const text = value ?? '';
  if (typeof text !== 'string' || text.length > MAX_TEXT_LENGTH || text.includes('\0')) {
    throw new FieldError(`expected a string of at most ${MAX_TEXT_LENGTH} characters, without NUL`);
  }
  return text.trim();
}

function parseOptions(value) {
  if (!Array.isArray(value) || value.length !== OPTION_COUNT) {
    throw new FieldError(`expected an array of ${OPTION_COUNT} strings`);
  }
  return value.map(parseOptionalText);
}

function parseAnswerIndex(value) {
  if (!Number.isInteger(value) || value < 0 || value >= OPTION_COUNT) {
    throw new FieldError(`expected an integer from 0 to ${OPTION_COUNT - 1}`);
  }
  return value;
}

function readImages(value, baseDirectory) {
  const imagePaths = value ?? [];
  if (!Array.isArray(imagePaths) || imagePaths.length > MAX_IMAGE_COUNT) {
    throw new FieldError(`expected an array of at most ${MAX_IMAGE_COUNT} paths`);
  }
  return Promise.all(imagePaths.map(parseOptionalText).map((imagePath) => readImageFile(baseDirectory, imagePath)));
}

function assertComplete({ id, text, options, images, optionImages }) {
  if (!id) {
    throw new FieldError('a value is required', 'id');
  }
  if (!text && images.length === 0) {
    throw new FieldError('a value is required when images is empty', 'text');
  }
  if (optionImages.length > 0 && optionImages.length !== OPTION_COUNT) {
    throw new FieldError(`expected 0 or ${OPTION_COUNT} paths; received ${optionImages.length}`, 'optionImages');
  }
  if (optionImages.length === 0 && options.includes('')) {
    throw new FieldError('every option requires text when optionImages is empty', 'options');
  }
}

/** Converts one row of an official bank. Image paths are relative to `baseDirectory`. Throws a FieldError. */
export async function parseQuestion(values, baseDirectory) {
  async function parseField(field, parse) {
    try {
      return await parse(values[field], baseDirectory);
    } catch (error) {
      throw error instanceof FieldError ? new FieldError(error.message + describeValue(values[field]), field) : error;
    }
  }

  const question = {
    id: await parseField('id', parseOptionalText),
    topic: (await parseField('topic', parseOptionalText)) || DEFAULT_TOPIC,
    text: (await parseField('text', parseOptionalText)).replace(CAPTIONS_PATTERN, ''),
    options: await parseField('options', parseOptions),
    textAfterOptions: (await parseField('textAfterOptions', parseOptionalText)) || null,
    answerIndex: await parseField('answerIndex', parseAnswerIndex),
    images: await parseField('images', readImages),
    optionImages: await parseField('optionImages', readImages),
    explanation: (await parseField('explanation', parseOptionalText)) || null,
    article: (await parseField('article', parseOptionalText)) || null,
  };
  assertComplete(question);
  return question;
}
