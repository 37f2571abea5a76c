import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { createBank, createImage } from './questionBank.js';

const DATA_DIRECTORY = path.join(import.meta.dirname, '../../../data/questions');

const LAW_NAMES = {
  penaltyAct: { zh: '道路交通管理處罰條例', en: 'Road Traffic Management and Penalty Act' },
  penaltyStandards: { zh: '違反道路交通管理事件統一裁罰基準及處理細則', en: 'Uniform Traffic Penalty Standards' },
  safetyRules: { zh: '道路交通安全規則', en: 'Road Traffic Safety Rules' },
  signRules: { zh: '道路交通標誌標線號誌設置規則', en: 'Rules for Road Signs, Markings and Signals' },
};

/** In Chinese, the inserted article "63-1" is cited as 第 63 條之 1. */
export function formatArticle({ law, article }, locale) {
  const lawName = LAW_NAMES[law][locale];
  if (locale === 'en') {
    return `${lawName}, Article ${article}`;
  }
  const [number, subNumber] = article.split('-');
  return subNumber ? `${lawName}第 ${number} 條之 ${subNumber}` : `${lawName}第 ${number} 條`;
}

async function readTopicFile(fileName) {
  const entries = JSON.parse(await readFile(path.join(DATA_DIRECTORY, fileName), 'utf8'));
  return entries.map((entry) => ({ ...entry, topic: path.basename(fileName, '.json') }));
}

async function readSign(fileName) {
  return createImage(await readFile(path.join(DATA_DIRECTORY, 'signs', fileName)), 'image/svg+xml');
}

async function localizeEntry(entry, locale) {
  const { text, options, explanation } = entry[locale];
  return {
    id: entry.id,
    topic: entry.topic,
    text,
    options,
    textAfterOptions: null,
    answerIndex: entry.answerIndex,
    images: entry.image ? [await readSign(entry.image)] : [],
    optionImages: [],
    explanation,
    article: formatArticle(entry, locale),
  };
}

/** @param {import('./questionBank.js').BankKey} bankKey */
export async function readBuiltInBank(bankKey) {
  const fileNames = (await readdir(DATA_DIRECTORY)).filter((fileName) => fileName.endsWith('.json')).toSorted();
  const entries = (await Promise.all(fileNames.map(readTopicFile))).flat();
  const classEntries = entries.filter((entry) => entry.classes.includes(bankKey.class));
  return createBank(await Promise.all(classEntries.map((entry) => localizeEntry(entry, bankKey.locale))));
}
