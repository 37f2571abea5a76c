import { maskLongNumbers } from './chatText';

it.each([
  ['我是A123456789', '我是A•••••••••'],
  ['ａ１２３４５６７８９', 'ａ•••••••••'],
  ['A 123 456-789', 'A •••••••••••'],
  ['AB12345678', 'AB••••••••'],
  ['統編 04595257', '統編 ••••••••'],
])('masks the ID number in "%s"', (text, expectedText) => {
  expect(maskLongNumbers(text)).toBe(expectedText);
});

it('keeps plates, amounts and ticket numbers', () => {
  const text = 'BKR-2368 NT$36,000 A01K7M302';

  expect(maskLongNumbers(text)).toBe(text);
});
