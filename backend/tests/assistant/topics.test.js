import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { parse as parseYaml } from 'yaml';
import { resources } from '../../src/locales/i18n.js';
import { PERSONAL_ANSWERS } from '../../src/services/assistant/personalAnswers.js';
import { detectLocale } from '../../src/services/assistant/questionText.js';
import { matchTopic, topics } from '../../src/services/assistant/topicMatcher.js';

const contract = parseYaml(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));

describe('the topic files', () => {
  it('give each topic its own id', () => {
    expect(new Set(topics.map((topic) => topic.id)).size).toBe(topics.length);
  });

  it('have each question and answer in both languages', () => {
    const texts = topics.flatMap((topic) => [topic.question, topic.answer ?? topic.nationalSteps]);

    expect(texts).toEqual(texts.map(() => ({ zh: expect.any(String), en: expect.any(String) })));
  });

  it('have questions that are answered in their own language', () => {
    const questions = topics.flatMap((topic) => Object.entries(topic.question));

    expect(questions.filter(([locale, text]) => detectLocale(text) !== locale)).toEqual([]);
  });

  it('cite only laws that have a name', () => {
    const laws = topics.flatMap((topic) => Object.keys(topic.source ?? {}));

    expect(new Set(laws)).toEqual(new Set(Object.keys(resources.en.assistant.source.laws)));
  });

  it('cite an article for every amount', () => {
    const topicsWithAmounts = topics.filter((topic) => topic.answer?.zh.includes('NT$'));

    expect(topicsWithAmounts.filter((topic) => !topic.source)).toEqual([]);
  });

  it("cite the Penalty Standards for an offence's points", () => {
    const redLightTopic = topics.find((topic) => topic.id === 'red-light');

    expect(redLightTopic.source).toEqual({ penaltyAct: ['7-1', 53], penaltyStandards: [2] });
  });

  it("link only to the contract's screens", () => {
    const screens = topics.flatMap((topic) => topic.screens);

    expect(contract.components.schemas.ScreenName.enum).toEqual(expect.arrayContaining(screens));
  });

  it('name only personal answers that exist', () => {
    const recordTypes = topics.flatMap((topic) => topic.records ?? topic.relatedRecords ?? []);

    expect(new Set(recordTypes)).toEqual(new Set(Object.keys(PERSONAL_ANSWERS)));
  });

  it('have no phrasing that another topic answers', () => {
    const misses = topics.flatMap((topic) => topic.phrasings.filter((text) => matchTopic(text).topic !== topic));

    expect(misses).toEqual([]);
  });
});
