import { getPermitStatus } from './learnerPermits';

it.each([
  ['2026-08-15', 'valid'],
  ['2026-08-14', 'expiring'],
  ['2026-07-15', 'expiring'],
  ['2026-07-14', 'expired'],
])('on 15 July, treats a cached valid permit with expiresAt %s as %s', (expiresAt, expectedStatus) => {
  jest.useFakeTimers({ now: new Date('2026-07-15T10:00:00+08:00') });

  expect(getPermitStatus({ status: 'valid', expiresAt })).toBe(expectedStatus);
});
