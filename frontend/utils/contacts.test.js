import { buildPhoneUrl } from './contacts';

it.each([
  ['(02)2763-0155', 'tel:0227630155'],
  ['+886 2 2763 0155', 'tel:+886227630155'],
  ['02-2763-0155#123', 'tel:0227630155,123'],
  ['02-2763-0155 轉分機 123', 'tel:0227630155,123'],
  ['02-2763-0155, ext. 123', 'tel:0227630155,123'],
  ['02-2763-0155~9', 'tel:0227630155'],
  ['02-2763-0155、02-2763-0156#123', 'tel:0227630155'],
])('dials %s as %s', (phoneNumber, expectedUrl) => {
  expect(buildPhoneUrl(phoneNumber)).toBe(expectedUrl);
});
