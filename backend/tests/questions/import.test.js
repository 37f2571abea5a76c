import { symlinkSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { runScript, writeTemporaryFile } from '../support/processes.js';
import { buildJpeg, getBank, importCarBank, writeQuestionFile } from '../support/questions.js';
import { config } from '../support/testApp.js';

const IMAGE_FILES = { 'a.jpg': buildJpeg('a'), 'b.jpg': buildJpeg('b'), 'c.jpg': buildJpeg('c') };
const IMAGE_NAMES = Object.keys(IMAGE_FILES);
const DATA_URIS = Object.values(IMAGE_FILES).map((bytes) => `data:image/jpeg;base64,${bytes.toString('base64')}`);

const importFirstRow = (fields, files = IMAGE_FILES) =>
  importCarBank(writeQuestionFile({ overrides: [fields], files }));

describe('a valid file', () => {
  it('replaces only the bank of its class and language', async () => {
    await importCarBank(writeQuestionFile());

    const banks = await Promise.all([getBank(), getBank({ locale: 'en' }), getBank({ class: 'motorcycle' })]);

    expect(banks.map((bank) => bank.source)).toEqual(['official', 'practice', 'practice']);
  });

  it('is imported without its flagged rows', async () => {
    const result = await importFirstRow({ flags: ['duplicate'] });

    expect(result).toMatchObject({ questionCount: 51, skippedCount: 1 });
    expect((await getBank()).items[0].id).toBe('q1');
  });

  it('may have an image in place of the text', async () => {
    await importFirstRow({ text: '', images: ['a.jpg'] });

    const { items, images } = await getBank();

    expect(images[items[0].imageIds[0]]).toBe(DATA_URIS[0]);
  });

  it('may have images in place of the options', async () => {
    await importFirstRow({ options: ['', '', ''], optionImages: IMAGE_NAMES });

    const { items, images } = await getBank();

    expect(items[0].optionImageIds.map((id) => images[id])).toEqual(DATA_URIS);
  });

  it.each([
    ['no topic', { topic: null }, { topic: 'general' }],
    ['text after the options', { textAfterOptions: 'at night.' }, { textAfterOptions: 'at night.' }],
    ['captions in the text', { text: '圖 1 圖 2 圖 3 哪一個？', images: IMAGE_NAMES }, { text: '哪一個？' }],
  ])('may have %s', async (_description, fields, expectedFields) => {
    await importFirstRow(fields);

    expect((await getBank()).items[0]).toMatchObject(expectedFields);
  });
});

describe('an invalid file', () => {
  it.each([
    [{ answerIndex: 3 }, 'index 0, field answerIndex: expected an integer from 0 to 2; received 3'],
    [{ options: ['Yes', 'No'] }, 'field options: expected an array of 3 strings'],
    [{ options: ['Yes', 'No', ' '] }, 'field options: every option requires text'],
    [{ optionImages: ['a.jpg'] }, 'field optionImages: expected 0 or 3 paths'],
    [{ text: '' }, 'field text: a value is required'],
    [{ text: 'a\0b' }, 'field text: expected a string'],
    [{ id: null }, 'field id: a value is required'],
    [{ id: 'q1' }, 'index 1, field id: expected a unique value'],
    [{ images: ['missing.jpg'] }, 'field images: cannot open the image (ENOENT)'],
    [{ images: ['questions.json'] }, 'field images: expected a JPEG or PNG image'],
  ])('is rejected for %j', async (fields, expectedMessage) => {
    await expect(importFirstRow(fields)).rejects.toThrow(expectedMessage);
  });

  it('is rejected for an oversized image', async () => {
    const files = { 'large.jpg': buildJpeg('x'.repeat(200_000)) };

    await expect(importFirstRow({ images: ['large.jpg'] }, files)).rejects.toThrow('at most 200000 bytes');
  });

  it('is rejected for its total size', async () => {
    const files = { 'large.jpg': buildJpeg('x'.repeat(190_000)) };
    const filePath = writeQuestionFile({ overrides: Array(52).fill({ images: ['large.jpg'] }), files });

    await expect(importCarBank(filePath)).rejects.toThrow('exceed 10000000 bytes');
  });

  it('is rejected for having fewer questions than the longest test', async () => {
    await expect(importCarBank(writeQuestionFile({ rowCount: 49 }))).rejects.toThrow('received 49');
  });

  it('leaves the previous bank in place', async () => {
    await importFirstRow({ text: 'Previous' });

    await expect(importFirstRow({ answerIndex: 3 })).rejects.toThrow();

    expect((await getBank()).items[0].text).toBe('Previous');
  });
});

describe("an image outside the file's directory", () => {
  const EXPECTED_MESSAGE = "expected a path inside the question file's directory";
  const writeOutsideImage = () => writeTemporaryFile('outside.jpg', buildJpeg('outside'));

  it('is rejected by absolute path', async () => {
    await expect(importFirstRow({ images: [writeOutsideImage()] })).rejects.toThrow(EXPECTED_MESSAGE);
  });

  it('is rejected by relative path', async () => {
    const directoryName = path.basename(path.dirname(writeOutsideImage()));

    await expect(importFirstRow({ images: [`../${directoryName}/outside.jpg`] })).rejects.toThrow(EXPECTED_MESSAGE);
  });

  it('is rejected through a symbolic link', async () => {
    const filePath = writeQuestionFile({ overrides: [{ images: ['link.jpg'] }] });
    symlinkSync(writeOutsideImage(), path.join(path.dirname(filePath), 'link.jpg'));

    await expect(importCarBank(filePath)).rejects.toThrow(EXPECTED_MESSAGE);
  });
});

describe('the import command', () => {
  const runImport = (...options) =>
    runScript('src/commands/import.js', {
      args: ['questions', writeQuestionFile(), ...options],
      environment: { DATABASE_URL: config.databaseUrl },
    });

  it('imports the bank that --class and --locale name', async () => {
    const result = await runImport('--class', 'motorcycle', '--locale', 'en');

    expect(result).toEqual({ exitCode: 0, output: expect.stringContaining('52 stored') });
    expect((await getBank({ class: 'motorcycle', locale: 'en' })).source).toBe('official');
  });

  it('prints its usage without --locale', async () => {
    const result = await runImport('--class', 'car');

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('--locale zh|en') });
  });
});
