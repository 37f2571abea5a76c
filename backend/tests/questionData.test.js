import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

const QUESTION_DIRECTORY = new URL('../data/questions/', import.meta.url);
const IMAGE_DIRECTORY = new URL('signs/', QUESTION_DIRECTORY);
const LICENCE_CLASSES = ['car', 'motorcycle'];
const LOCALES = ['zh', 'en'];
const LAWS = ['penaltyAct', 'penaltyStandards', 'safetyRules', 'signRules'];
const ANSWER_INDEXES = [0, 1, 2];
const SVG_ELEMENTS = ['svg', 'g', 'path', 'circle', 'rect'];
const SCRIPT_PATTERNS = { zh: /\p{Script=Han}/u, en: /[a-z]{2} [a-z]/i };
const MIN_QUESTION_COUNT = 150;
const MIN_SIGN_COUNT = 30;
const MAX_ANSWER_SHARE_DEVIATION = 0.03;

const readTopic = (fileName) => JSON.parse(readFileSync(new URL(fileName, QUESTION_DIRECTORY), 'utf8'));
const readImage = (fileName) => readFileSync(new URL(fileName, IMAGE_DIRECTORY), 'utf8');
const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

const imageNames = readdirSync(IMAGE_DIRECTORY);
const questions = readdirSync(QUESTION_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .flatMap(readTopic);

const findInvalidIds = (isValid) => questions.filter((question) => !isValid(question)).map(({ id }) => id);

describe('practice questions', () => {
  it('have unique IDs', () => {
    expect(findDuplicates(questions.map(({ id }) => id))).toEqual([]);
  });

  it('belong to one or more known licence classes', () => {
    const hasKnownClasses = ({ classes }) =>
      classes.length > 0 && classes.every((licenceClass) => LICENCE_CLASSES.includes(licenceClass));

    expect(findInvalidIds(hasKnownClasses)).toEqual([]);
  });

  it('have an answerIndex within the options', () => {
    expect(findInvalidIds(({ answerIndex }) => ANSWER_INDEXES.includes(answerIndex))).toEqual([]);
  });

  it('cite an article of a known law', () => {
    expect(findInvalidIds(({ law, article }) => LAWS.includes(law) && /^\d+(-\d+)?$/.test(article))).toEqual([]);
  });
});

describe.each(LOCALES)('practice questions in locale %s', (locale) => {
  it.each(['text', 'explanation'])('have their %s in that language', (field) => {
    expect(findInvalidIds((question) => SCRIPT_PATTERNS[locale].test(question[locale][field]))).toEqual([]);
  });

  it('have three distinct, non-empty options', () => {
    const hasValidOptions = ({ [locale]: { options } }) =>
      options.length === ANSWER_INDEXES.length && new Set(options.filter(Boolean)).size === options.length;

    expect(findInvalidIds(hasValidOptions)).toEqual([]);
  });

  it('have unique texts', () => {
    expect(findDuplicates(questions.map((question) => question[locale].text))).toEqual([]);
  });
});

describe.each(LICENCE_CLASSES)('practice questions of class %s', (licenceClass) => {
  const isInClass = ({ classes }) => classes.includes(licenceClass);
  const classQuestions = questions.filter(isInClass);

  it(`number at least ${MIN_QUESTION_COUNT}`, () => {
    expect(classQuestions.length).toBeGreaterThanOrEqual(MIN_QUESTION_COUNT);
  });

  it(`show at least ${MIN_SIGN_COUNT} road signs`, () => {
    const signQuestions = readTopic('signs.json').filter((question) => isInClass(question) && question.image);

    expect(signQuestions.length).toBeGreaterThanOrEqual(MIN_SIGN_COUNT);
  });

  it.each(ANSWER_INDEXES)('have a third of their answers at index %i', (index) => {
    const answerShare =
      classQuestions.filter(({ answerIndex }) => answerIndex === index).length / classQuestions.length;

    expect(Math.abs(answerShare - 1 / ANSWER_INDEXES.length)).toBeLessThan(MAX_ANSWER_SHARE_DEVIATION);
  });
});

describe('practice question images', () => {
  it('exist for every question that names one', () => {
    expect(findInvalidIds(({ image }) => image === undefined || imageNames.includes(image))).toEqual([]);
  });

  it('are each used by a question', () => {
    expect(imageNames.filter((name) => !questions.some(({ image }) => image === name))).toEqual([]);
  });

  it('declare the SVG namespace and a square viewBox', () => {
    const rootPattern = /^<svg xmlns="http:\/\/www\.w3\.org\/2000\/svg" viewBox="0 0 (\d+) \1">/;

    expect(imageNames.filter((name) => !rootPattern.test(readImage(name)))).toEqual([]);
  });

  it('contain only shape elements', () => {
    const elementNames = imageNames.flatMap((name) => readImage(name).match(/(?<=<)\w+/g));

    expect(elementNames.filter((name) => !SVG_ELEMENTS.includes(name))).toEqual([]);
  });
});
