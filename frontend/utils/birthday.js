import { isLeapYear } from 'date-fns/isLeapYear';
import { toTaipeiTime } from './dates';

/** Both dates are YYYY-MM-DD, and the birth year is ignored. A 29 February birthday falls on the 28th in other years. */
export function isBirthday(birthDate, date) {
  const birthMonthDay = birthDate.slice(5);
  const isMoved = birthMonthDay === '02-29' && !isLeapYear(toTaipeiTime(date));
  return date.slice(5) === (isMoved ? '02-28' : birthMonthDay);
}
