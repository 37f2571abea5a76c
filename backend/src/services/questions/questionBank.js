import { hash } from 'node:crypto';

/**
 * @typedef {{ id: string, dataUri: string }} QuestionImage
 * @typedef {{ class: 'car' | 'motorcycle', locale: 'zh' | 'en' }} BankKey
 */

const HASH_LENGTH = 16;

const hashContent = (content) => hash('sha256', content).slice(0, HASH_LENGTH);

/** @returns {QuestionImage} The ID is a hash of `bytes`, so a bank holds a repeated image once. */
export function createImage(bytes, mediaType) {
  return { id: hashContent(bytes), dataUri: `data:${mediaType};base64,${bytes.toString('base64')}` };
}

/**
 * Moves the questions' images into one table. `version` changes with any text, answer or image.
 *
 * @param {{ images: QuestionImage[], optionImages: QuestionImage[] }[]} questions
 */
export function createBank(questions) {
  const items = questions.map(({ images, optionImages, ...fields }) => ({
    ...fields,
    imageIds: images.map((image) => image.id),
    optionImageIds: optionImages.map((image) => image.id),
  }));
  const images = questions.flatMap((question) => [...question.images, ...question.optionImages]);
  return {
    version: hashContent(JSON.stringify(items)),
    items,
    images: Object.fromEntries(images.map((image) => [image.id, image.dataUri])),
  };
}
