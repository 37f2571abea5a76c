import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { importQuestionBank } from '../../src/records/questions/importQuestionBank.js';
import { writeTemporaryFile } from './processes.js';
import { api, database } from './testApp.js';

const CAR_ZH = { class: 'car', locale: 'zh' };

export const buildJpeg = (content) => Buffer.concat([Buffer.from('ffd8ff', 'hex'), Buffer.from(content)]);

/** Writes a bank whose first rows have the fields of `overrides`. `files` are written beside it, by name. */
export function writeQuestionFile({ overrides = [], files = {}, rowCount = 52 } = {}) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    id: `q${index}`,
    topic: 'Lights',
    text: `Question ${index}`,
    options: ['Stop', 'Slow down', 'Go'],
    answerIndex: 1,
    flags: [],
    ...overrides[index],
  }));
  const filePath = writeTemporaryFile('questions.json', JSON.stringify(rows));
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(path.join(path.dirname(filePath), fileName), content);
  }
  return filePath;
}

export const importCarBank = (filePath) =>
  importQuestionBank({ database, bankKey: CAR_ZH, filePath, encoding: 'utf-8' });

export const requestBank = (query) => api.get('/questions').query({ ...CAR_ZH, ...query });

export const getBank = async (query) => (await requestBank(query).expect(200)).body;
