import { getPermitStatus } from './learnerPermits';

it.each([
  ['2026-08-15', '2026-07-16', 'valid'],
  ['2026-08-14', '2026-07-15', 'expiring'],
  ['2026-07-15', '2026-06-15', 'expiring'],
  ['2026-07-14', '2026-06-14', 'expired'],
])('on 15 July, treats expiresAt %s and expiryNoticeDate %s as %s', (expiresAt, expiryNoticeDate, expectedStatus) => {
  jest.useFakeTimers({ now: new Date('2026-07-15T10:00:00+08:00') });

  expect(getPermitStatus({ status: 'valid', expiresAt, expiryNoticeDate })).toBe(expectedStatus);
});
