import { addCalendarDays } from './time.js';

/** 29 February falls on the last day of February in every year. */
function getBirthdayInYear(birthDate, year) {
  const monthDay = birthDate.slice(5);
  return monthDay === '02-29' ? addCalendarDays(`${year}-03-01`, -1) : `${year}-${monthDay}`;
}

/** Returns the first birthday on or after `today`. All dates are YYYY-MM-DD. */
export function getNextBirthday(birthDate, today) {
  const year = Number(today.slice(0, 4));
  const birthday = getBirthdayInYear(birthDate, year);
  return birthday >= today ? birthday : getBirthdayInYear(birthDate, year + 1);
}
