import { createLocaleFormatters } from './localeFormatters';

// It is still 2026 in UTC.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T00:30:00+08:00') }));

it.each([
  ['formatShortDate', 'en', '5 Jan', '5 Jan 2025'],
  ['formatShortDate', 'zh', '1/5', '2025/1/5'],
  ['formatMonthDay', 'en', '5 January', '5 Jan 2025'],
  ['formatMonthDay', 'zh', '1 月 5 日', '2025 年 1 月 5 日'],
  ['formatWeekdayDate', 'en', 'Tue 5 Jan', 'Sun 5 Jan 2025'],
  ['formatWeekdayDateTime', 'zh', '1 月 5 日（二）00:00', '2025/1/5（日）00:00'],
])('%s in %s shows the year only for another year', (formatterName, locale, expectedText, expectedTextWithYear) => {
  const formatValue = createLocaleFormatters(locale)[formatterName];

  expect([formatValue('2027-01-05'), formatValue('2025-01-05')]).toEqual([expectedText, expectedTextWithYear]);
});
