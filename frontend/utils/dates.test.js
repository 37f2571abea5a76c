import { countDaysUntil, getTaipeiDate } from './dates';

it("uses Taipei's calendar day", () => {
  expect(getTaipeiDate('2027-01-08T16:00:00Z')).toBe('2027-01-09');
});

it('keeps a date without a time unchanged', () => {
  expect(getTaipeiDate('1989-07-02')).toBe('1989-07-02');
});

it('counts calendar days, not periods of 24 hours', () => {
  expect(countDaysUntil('2027-01-10', '2027-01-09T23:59:00+08:00')).toBe(1);
});
