import { getPresetRanges } from './statementPeriods';

it.each([
  ['2028-03-31', { from: '2028-02-01', to: '2028-02-29' }],
  ['2027-01-01', { from: '2026-12-01', to: '2026-12-31' }],
])('on %s, last month is %o', (today, expectedRange) => {
  expect(getPresetRanges(today).lastMonth).toEqual(expectedRange);
});
