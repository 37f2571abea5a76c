import { expect, it } from 'vitest';
import { formatDate, formatTime } from '../src/locales/formatters.js';
import { getTranslator, resources } from '../src/locales/i18n.js';

function listKeys(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

// English has two plural forms and Chinese has one.
const getBaseKeys = (locale) => new Set(listKeys(resources[locale]).map((key) => key.replace(/_(one|other)$/, '')));

it('has the same keys in both languages', () => {
  expect(getBaseKeys('en')).toEqual(getBaseKeys('zh'));
});

it('formats money inside a text', () => {
  expect(getTranslator('en', 'eslip')('total', { amount: 12500 })).toBe('Total: NT$12,500');
});

it('interpolates a value verbatim', () => {
  const id = 'A/1 & <B> $& {{id}} $t(total)';

  expect(getTranslator('en', 'eslip')('billNumber', { id })).toBe(`Bill number: ${id}`);
});

it.each([
  ['2027-01-09', 'zh', '2027 年 1 月 9 日'],
  ['2027-01-09', 'en', '9 January 2027'],
  ['2027-01-09T16:05:00+00:00', 'zh', '2027 年 1 月 10 日'],
  ['2027-01-09T16:05:00+00:00', 'en', '10 January 2027'],
])('formats %s in %s as the day in Taipei', (value, locale, expectedText) => {
  expect(formatDate(value, locale)).toBe(expectedText);
});

it('formats an instant as the time in Taipei', () => {
  expect(formatTime('2027-01-09T16:05:00+00:00')).toBe('00:05');
});
