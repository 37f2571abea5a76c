import { describe, expect, it } from 'vitest';
import { askAssistant } from '../support/assistant.js';
import { api, logEntries } from '../support/testApp.js';

const postQuestion = (text) => api.post('/assistant').send({ text, locale: 'en' });

describe('an answer', () => {
  it('has its question, source, links and other matches', async () => {
    expect(await askAssistant('I want to appeal this parking fine')).toEqual({
      question: 'How do I object to a ticket?',
      text: expect.stringContaining('within 30 days'),
      source: 'Road Traffic Management and Penalty Act, Article 9; Uniform Penalty Standards, Article 59',
      links: [{ screen: 'Tickets' }, { screen: 'Offices' }],
      isFallback: false,
      suggestions: [],
      otherMatches: [expect.any(String), expect.any(String), expect.any(String)],
    });
  });

  it.each([
    ['拒絕酒測罰多少', '拒絕酒測，罰 NT$180,000。駕照會被吊銷。牌照會被吊扣 2 年。'],
    ['酒駕罰多少', '機車罰 NT$18,000 到 120,000，汽車罰 NT$36,000 到 150,000。駕照會被吊扣 1 到 2 年。'],
    ['超速20公里罰多少', '超速，罰 NT$1,200 到 2,400。'],
    ['機車要驗排氣嗎', '每年要做一次排氣定檢'],
    ['罰單沒繳可以驗車嗎', '定期檢驗不在其中'],
    ['駕照過期開車會被罰嗎', 'NT$1,800 到 3,600'],
    ['買新車要怎麼領牌', '出廠或進口證明'],
    ['強制險什麼時候到期', '到期日請看保險證'],
    ['車禍鑑定要在多久內申請', '事故後 6 個月內'],
    ['停車費過期沒繳會被罰嗎', '否則罰 NT$300'],
    ['I left my license at home, will I be fined?', 'sets no fine'],
    ["Where do I get my scooter's emissions test?", 'emissions testing station'],
    ['What is the fine for driving on the shoulder?', 'NT$3,000 to 6,000. An on-the-spot ticket adds 2 points.'],
  ])('to "%s" says "%s"', async (question, expectedText) => {
    expect((await askAssistant(question)).text).toContain(expectedText);
  });

  it.each([
    ['when is fuel tax due', 'zh', 'in July'],
    ['燃料稅幾月繳', 'en', '每年 7 月'],
    ['when is 燃料稅 due', 'zh', 'in July'],
    ['fuel tax 幾月繳', 'en', '每年 7 月'],
    ['ABC-1234', 'zh', '登入後'],
    ['abc1234', 'zh', '登入後'],
    ['ABC-1234', 'en', 'Sign in'],
  ])('is in the language of "%s", or else in the locale %s', async (question, locale, expectedText) => {
    expect((await askAssistant(question, { locale })).text).toContain(expectedText);
  });
});

describe('matching', () => {
  it.each([
    ['slang', '剛剛好像被拍到', '被拍之後多久查得到罰單？'],
    ['Simplified characters', '违规记点累积太多会怎样', '記多少點會吊扣駕照？'],
    ['mixed languages', '我想book驗車', '怎麼預約驗車？'],
    ['full-width letters', 'ＭＯＣＫ　ＴＥＳＴ', 'How can I practise for the written test?'],
    ['a missing letter', 'change my adress', 'I moved. How do I change my address?'],
    ['swapped letters', 'check my pionts', 'How many points do I have?'],
    ['a homophone typo', '汽然費怎麼繳', '公路養管費怎麼繳？'],
    ['a Chinese yes-or-no question', '我有沒有駕照', '我的駕照什麼時候到期？'],
    [
      'a story between greetings',
      '你好，上個月我開車載家人回家，好像被測速拍到，想問多久查得到，謝謝',
      '被拍之後多久查得到罰單？',
    ],
  ])('understands %s', async (_description, text, expectedQuestion) => {
    expect((await askAssistant(text)).question).toBe(expectedQuestion);
  });

  it('asks which of three questions was meant when none covers the question', async () => {
    expect(await askAssistant('zebrafish aquarium helmet')).toEqual({
      text: expect.stringMatching(/^Did you mean/),
      links: [],
      isFallback: true,
      suggestions: [expect.stringContaining('helmet'), expect.any(String), expect.any(String)],
    });
  });

  it.each(['闖紅燈的人到底是什麼心態', '超速是不是該修法加重', 'do you think speeding fines are too harsh'])(
    'does not answer the opinion "%s"',
    async (text) => {
      expect((await askAssistant(text)).isFallback).toBe(true);
    },
  );

  it.each([
    ["another field's word", '超市的點數會過期嗎'],
    ['no known word', 'zxcvbn'],
    ['only common words', 'what about tomorrow'],
    ['only white space', '  '],
    ['only symbols', '🚗?! ~*'],
  ])('declines a question with %s, and gives the hotline', async (_description, text) => {
    expect(await askAssistant(text)).toEqual({
      text: expect.stringContaining('0800-231-035'),
      links: [],
      isFallback: true,
      suggestions: [],
    });
  });
});

describe('POST /assistant', () => {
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
