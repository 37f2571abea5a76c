import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseYaml } from 'yaml';
import { createOffenceTopic } from './offenceTopic.js';

/**
 * @typedef {{ zh: string, en: string }} LocalizedText
 *
 * @typedef {object} Topic
 * @property {string} id
 * @property {LocalizedText} question
 * @property {LocalizedText} [answer]
 * @property {LocalizedText} [nationalSteps] What follows `answer`: steps in the app that a restricted session lacks.
 * @property {Record<string, (string | number)[]>} [source] The articles behind the answer, by law.
 * @property {string[]} screens The links, best first.
 * @property {string} [records] The personal answer that replaces `answer` when there is a session.
 * @property {string} [relatedRecords] The personal answer that follows `answer` when the question says "my".
 * @property {boolean} [isGreeting] Its reply is shown without `question`.
 * @property {string[]} phrasings Both questions and the examples.
 */

const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../../../data/assistant');

const readDataFile = (...segments) => parseYaml(readFileSync(path.join(DATA_DIRECTORY, ...segments), 'utf8'));
const splitList = (list) => list.split(',').map((item) => item.trim());

/** @returns {Topic[]} */
export function loadTopics() {
  const fileNames = readdirSync(path.join(DATA_DIRECTORY, 'topics'));
  const entries = [
    ...fileNames.flatMap((fileName) => readDataFile('topics', fileName)),
    ...readDataFile('offences.yaml').map(createOffenceTopic),
  ];
  return entries.map(({ examples, screens = [], ...topic }) => ({
    ...topic,
    screens,
    phrasings: [...Object.values(topic.question), ...splitList(examples)],
  }));
}

/** @returns {{ concept: string, phrase: string }[]} */
export function loadVocabulary(category) {
  return Object.entries(readDataFile('vocabulary', `${category}.yaml`)).flatMap(([concept, phrases]) =>
    splitList(phrases).map((phrase) => ({ concept, phrase })),
  );
}
