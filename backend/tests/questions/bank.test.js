import { describe, expect, it } from 'vitest';
import { formatArticle } from '../../src/services/questions/builtInBank.js';
import { getBank, importCarBank, requestBank, writeQuestionFile } from '../support/questions.js';

describe('the built-in bank', () => {
  it.each([
    ['car', 'zh', /第 \d+ 條/],
    ['motorcycle', 'en', /, Article \d+/],
  ])('serves %s practice questions in %s, each with its article', async (vehicleKind, locale, articlePattern) => {
    const bank = await getBank({ class: vehicleKind, locale });

    expect(bank.source).toBe('practice');
    expect(bank.items.length).toBeGreaterThanOrEqual(50);
    expect(bank.items.filter((item) => !articlePattern.test(item.article))).toEqual([]);
  });

  it('includes the image of every sign question', async () => {
    const bank = await getBank();

    const mediaTypes = bank.items.flatMap((item) => item.imageIds).map((id) => bank.images[id].split(';')[0]);

    expect(new Set(mediaTypes)).toEqual(new Set(['data:image/svg+xml']));
  });

  it.each([
    ['zh', '道路交通管理處罰條例第 63 條之 1'],
    ['en', 'Road Traffic Management and Penalty Act, Article 63-1'],
  ])('cites an inserted article in %s', (locale, expectedText) => {
    expect(formatArticle({ law: 'penaltyAct', article: '63-1' }, locale)).toBe(expectedText);
  });
});

describe('GET /questions', () => {
  it('returns 204 for the current version', async () => {
    const { version } = await getBank();

    expect((await requestBank({ version })).status).toBe(204);
  });

  it('returns the new bank for a version that an import has replaced', async () => {
    await importCarBank(writeQuestionFile());
    const { version } = await getBank();
    await importCarBank(writeQuestionFile({ overrides: [{ text: 'Revised' }] }));

    const bank = await getBank({ version });

    expect(bank.items[0].text).toBe('Revised');
  });

  it('compresses the bank only for a client that accepts gzip', async () => {
    const compressedResponse = await requestBank().set('Accept-Encoding', 'gzip');
    const plainResponse = await requestBank().set('Accept-Encoding', 'identity');

    expect(compressedResponse.headers['content-encoding']).toBe('gzip');
    expect(plainResponse.headers['content-encoding']).toBeUndefined();
    expect(plainResponse.body).toEqual(compressedResponse.body);
  });

  it('states the length of the decoded body', async () => {
    const { headers, text } = await requestBank().set('Accept-Encoding', 'gzip');

    expect(Number(headers['json-length'])).toBe(text.length);
  });

  it.each([{ class: 'bus' }, { locale: 'ja' }])('rejects %o', async (query) => {
    expect((await requestBank(query)).status).toBe(400);
  });
});
