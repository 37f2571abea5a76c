import { calculateAge, maskBirthDate, parseBirthDate } from './birthDate';

it.each([
  ['0780702', 'roc', '1989-07-02'],
  ['780702', 'roc', '1989-07-02'],
  ['78/7/2', 'roc', '1989-07-02'],
  ['７８年７月２日', 'roc', '1989-07-02'],
  ['19890702', 'roc', '1989-07-02'],
  ['1000101', 'roc', '2011-01-01'],
  ['0890229', 'roc', '2000-02-29'],
  ['1989-7-2', 'western', '1989-07-02'],
])('parses "%s" in the %s calendar as %s', (text, calendar, expectedDate) => {
  expect(parseBirthDate(text, calendar)).toBe(expectedDate);
});

it.each([
  ['0880229', 'roc'],
  ['078070', 'roc'],
  ['1989070', 'western'],
  ['19891302', 'western'],
])('rejects "%s" in the %s calendar', (text, calendar) => {
  expect(parseBirthDate(text, calendar)).toBeNull();
});

it.each([
  ['0780702', '078 / 07 / 02'],
  ['780702', '78 / 07 / 02'],
  ['20010315', '2001 / 03 / 15'],
])('masks "%s" typed digit by digit in the ROC calendar as "%s"', (digits, expectedText) => {
  const text = [...digits].reduce((typedText, digit) => maskBirthDate(typedText + digit, 'roc'), '');

  expect(text).toBe(expectedText);
});

it.each([
  ['2027-01-08', 14],
  ['2027-01-09', 15],
])('on %s a person born on 2012-01-09 is %i', (today, expectedAge) => {
  expect(calculateAge('2012-01-09', today)).toBe(expectedAge);
});
