import { describe, expect, it } from 'vitest';
import {
  parseBirthDate,
  parseDate,
  parsePastDate,
  parsePastTimestamp,
  parseTimestamp,
  parseYear,
} from '../../src/records/dateFields.js';
import {
  createDecimalParser,
  parseAmount,
  parseBoolean,
  parseKey,
  parsePlate,
  parseText,
} from '../../src/records/fields.js';
import { clock } from '../support/clock.js';

describe('parseDate', () => {
  it.each([
    '2026-07-02',
    '2026/7/2',
    '20260702',
    '115/07/02',
    '115.7.2',
    '1150702',
    '民國115年7月2日',
    '中華民國115年7月2日',
    '2026年7月2日 (四)',
    '1150702.0',
    '２０２６／７／２',
    '2026/7/2 00:00',
    '2026-07-01T16:00:00Z',
  ])('reads %s', (text) => {
    expect(parseDate(text)).toBe('2026-07-02');
  });

  it('applies leap years to the Western year', () => {
    expect(parseDate('0890229')).toBe('2000-02-29');
    expect(() => parseDate('0880229')).toThrow('expected a date that exists');
  });

  it.each(['07/02/2026', '26/7/2', '78/07/02', '780702'])('rejects %s as ambiguous', (text) => {
    expect(() => parseDate(text)).toThrow('ambiguous date');
  });

  it("names the cause of a spreadsheet's serial number", () => {
    expect(() => parseDate('46205')).toThrow('saved as a serial number');
  });

  it.each(['202/08/01', '2020801', '198/07/02'])('rejects %s, whose Western year lost a digit', (text) => {
    expect(() => parseDate(text)).toThrow('expected a year from 1900 to 2200');
  });
});

describe('parsePastDate', () => {
  it('rejects a year in the future', () => {
    expect(() => parsePastDate('2062-07-01', { clock })).toThrow('at most 31 days in the future');
  });

  it('accepts a date a few business days ahead', () => {
    expect(parsePastDate('2026-07-24', { clock })).toBe('2026-07-24');
  });
});

describe('parsePastTimestamp', () => {
  it.each(['1900-01-01 00:00:00.000', '1970-01-01T00:00:00Z', '0010101'])('rejects the placeholder %s', (text) => {
    expect(() => parsePastTimestamp(text, { clock })).toThrow('placeholder for no date');
  });
});

describe('parseBirthDate', () => {
  it.each(['780702', '0780702', '78年7月2日', '78/07/02', '民國78年7月2日', '19890702'])('reads %s', (text) => {
    expect(parseBirthDate(text, { clock })).toBe('1989-07-02');
  });

  it('rejects a date that may have its year last', () => {
    expect(() => parseBirthDate('07/02/01', { clock })).toThrow('ambiguous date');
  });
});

describe('parseTimestamp', () => {
  it.each([
    '2026-07-02 14:30',
    '115/7/2 下午 02:30:00',
    '2026/7/2 2:30 pm',
    '2026/7/2 02:30 下午',
    '115年07月02日 14時30分',
    '115年7月2日下午2:30',
    '中華民國115年7月2日下午2點30分',
    '1150702 1430',
    '1150702143000',
    '20260702143000',
    '202607021430',
    '20260702T063000Z',
    '2026-07-02T06:30:00.000Z',
    '2026-07-02 15:30:00+09',
    '2026-07-02T01:30-05:00',
  ])('reads %s', (text) => {
    expect(new Date(parseTimestamp(text))).toEqual(new Date('2026-07-02T14:30:00+08:00'));
  });

  it('reads 上午 12 as midnight', () => {
    expect(parseTimestamp('115/7/2 上午 12:05')).toBe('2026-07-02T00:05:00+08:00');
  });

  it.each([
    ['2026-07-02 25:00', 'expected a time that exists'],
    ['1150702 1475', 'expected a time that exists'],
    ['1150702 900', 'the time has lost its leading zeros'],
    ['115/7/2 08:30-09:00', 'not a range'],
    ['2026-07-02 noon', 'invalid time'],
  ])('rejects %s', (text, expectedMessage) => {
    expect(() => parseTimestamp(text)).toThrow(expectedMessage);
  });
});

describe('parseAmount', () => {
  it.each(['1800', '1,800', 'NT$1,800', 'NT$ 1,800.00', '1800元', '１，８００'])('reads %s', (text) => {
    expect(parseAmount(text)).toBe(1800);
  });

  it.each(['1.800', '1.000', '18,00', '1800.50', '-900', '0', '1e3', '99999999999'])('rejects %s', (text) => {
    expect(() => parseAmount(text)).toThrow('expected an integer');
  });
});

describe('the other parsers', () => {
  it.each([
    ['TRUE', true],
    ['是', true],
    ['N', false],
    ['0', false],
  ])('reads the boolean %s', (text, expectedValue) => {
    expect(parseBoolean(text)).toBe(expectedValue);
  });

  it.each(['abc-1234', 'ＡＢＣ－１２３４', 'ABC – 1234', 'ABC.1234'])('reads the plate %s', (text) => {
    expect(parsePlate(text)).toBe('ABC-1234');
  });

  it.each(['1-Mar', 'Mar-01', '3月1日', '2001-03-01'])('rejects the plate %s, which was saved as a date', (text) => {
    expect(() => parsePlate(text)).toThrow('saved as a date');
  });

  it.each(['MAR-2001', '568-TT', '軍A-12345'])('keeps the plate %s', (text) => {
    expect(parsePlate(text)).toBe(text);
  });

  it('rejects a plate without a digit', () => {
    expect(() => parsePlate('不詳')).toThrow('expected a plate');
  });

  it('reads a decimal number', () => {
    expect(createDecimalParser(-90, 90)('２５.０４')).toBe(25.04);
  });

  it('rejects a key that a spreadsheet rounded to scientific notation', () => {
    expect(() => parseKey('1.23457E+11')).toThrow('scientific notation');
  });

  it('rejects a key with a zero-width space', () => {
    expect(() => parseKey('A01K7M302\u200b')).toThrow('invisible character');
  });

  it('rejects a key that was saved as a decimal number', () => {
    expect(() => parseKey('20260715001.0')).toThrow('saved as a decimal number');
  });

  it.each(['2026', '115', '2026.0'])('reads the year %s', (text) => {
    expect(parseYear(text)).toBe(2026);
  });

  it('keeps Chinese punctuation in free text', () => {
    expect(parseText('國道一號（南向），外側車道')).toBe('國道一號（南向），外側車道');
  });
});
