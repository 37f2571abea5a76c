import { getInspectionStatus } from './vehicles';

const VEHICLE = { nextInspection: '2026-08-14', inspectionNoticeDate: '2026-07-15', inspectionDeadline: '2026-09-14' };

it.each([
  ['before the notice date', '2026-07-14T23:59', 'scheduled'],
  ['on the notice date', '2026-07-15T00:00', 'due'],
  ['on the date', '2026-08-14T23:59', 'due'],
  ['on the deadline', '2026-09-14T23:59', 'grace_period'],
  ['after the deadline', '2026-09-15T00:00', 'overdue'],
])('gives the inspection status %s', (_case, taipeiTime, expectedStatus) => {
  jest.useFakeTimers({ now: new Date(`${taipeiTime}+08:00`) });

  expect(getInspectionStatus(VEHICLE)).toBe(expectedStatus);
});
