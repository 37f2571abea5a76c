import monthCases from '../../backend/tests/support/manufactureMonthCases.json';
import { parseManufactureMonth } from './mileageLookupSchema';

it.each(monthCases)('reads the month "%s" as %s, like the server', (text, expectedMonth) => {
  expect(parseManufactureMonth(text)).toBe(expectedMonth);
});
