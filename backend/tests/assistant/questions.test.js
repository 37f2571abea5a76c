import { describe, expect, it } from 'vitest';
import { askAssistant } from '../support/assistant.js';
import { api, logEntries } from '../support/testApp.js';

const postQuestion = (text) => api.post('/assistant').send({ text, locale: 'en' });

describe('POST /assistant', () => {
  it('answers without a session, with the best link first', async () => {
    expect(await askAssistant('I want to appeal this parking fine')).toEqual({
      text: expect.stringContaining('within 30 days'),
      links: [{ screen: 'Tickets' }, { screen: 'Offices' }],
      isFallback: false,
      suggestions: [],
    });
  });

  it('answers in the requested locale, whatever the language of the question', async () => {
    const { text } = await askAssistant('when is fuel tax due', { locale: 'zh' });

    expect(text).toContain('每年 7 月');
  });

  it.each([
    ['slang', '剛剛好像被拍到', 'Tickets'],
    ['Simplified characters', '违规记点满了会怎样', 'Points'],
    ['mixed languages', '我想book驗車', 'InspectionBooking'],
    ['full-width letters', 'ＭＯＣＫ　ＴＥＳＴ', 'MockTest'],
    ['a missing letter', 'change my adress', 'Addresses'],
    ['swapped letters', 'check my pionts', 'Points'],
    ['a homophone typo', '汽然費怎麼繳', 'FuelFees'],
    ['a long story', '你好，上個月我開車載家人去看演唱會，回程好像被測速拍到，想問多久查得到，謝謝', 'Tickets'],
  ])('understands %s', async (_description, text, expectedScreen) => {
    const { links } = await askAssistant(text);

    expect(links[0]).toEqual({ screen: expectedScreen });
  });

  it('does not read a Chinese yes-or-no question as a negation', async () => {
    const { links } = await askAssistant('我有沒有駕照');

    expect(links).toEqual([{ screen: 'Member' }]);
  });

  it.each([
    ["another field's word", '超市的點數會過期嗎'],
    ['an unknown word before a shared subject', 'pay for my ballet ticket'],
    ['no known word', 'zxcvbn'],
    ['only white space', '  '],
    ['only symbols', '🚗?! ~*'],
  ])('declines a question with %s', async (_description, text) => {
    expect(await askAssistant(text)).toMatchObject({ isFallback: true, links: [] });
  });

  it('offers the hotline and three questions when it declines', async () => {
    const { text, suggestions } = await askAssistant('will it rain tomorrow');

    expect(text).toContain('0800-231-035');
    expect(suggestions).toHaveLength(3);
  });

  it('offers the nearest topics when it is unsure', async () => {
    const { isFallback, suggestions } = await askAssistant('zebrafish postcode');

    expect(isFallback).toBe(true);
    expect(suggestions[0]).toBe('Which postcode do I enter?');
  });

  it.each([
    [0, 400],
    [500, 200],
    [501, 400],
  ])('responds to %i characters with %i', async (length, expectedStatus) => {
    const response = await postQuestion('罰'.repeat(length));

    expect(response.status).toBe(expectedStatus);
  });

  it('rejects the 121st question in a minute', async () => {
    await Promise.all(Array.from({ length: 120 }, () => askAssistant('hello')));

    const response = await postQuestion('hello');

    expect(response.status).toBe(429);
  });

  it('does not log the question', async () => {
    await askAssistant('tickets for A123456789');

    await expect.poll(() => logEntries).toContainEqual(expect.objectContaining({ route: '/assistant' }));
    expect(JSON.stringify(logEntries)).not.toContain('A123456789');
  });
});
