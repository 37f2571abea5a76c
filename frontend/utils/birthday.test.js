import { isBirthday } from './birthday';

it.each([
  ['1989-07-02', '2027-07-02', true],
  ['1989-07-02', '2027-07-01', false],
  ['1992-02-29', '2027-02-28', true],
  ['1992-02-29', '2027-03-01', false],
  ['1992-02-29', '2028-02-28', false],
  ['1992-02-29', '2028-02-29', true],
])('for the birth date %s on %s returns %s', (birthDate, date, expected) => {
  expect(isBirthday(birthDate, date)).toBe(expected);
});
