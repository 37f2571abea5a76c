import { planReminders } from './reminders';

const NOW_MS = Date.parse('2026-07-15T10:00:00+08:00');

const listTriggerTimes = (upcomingDates) => planReminders(upcomingDates, NOW_MS).map(({ triggerAt }) => triggerAt);

it.each([
  ['ticket_due', '2026-07-20', ['2026-07-17T09:00', '2026-07-20T09:00']],
  ['fuel_fee_due', '2026-07-18', ['2026-07-18T09:00']],
  ['appointment', '2026-07-16', ['2026-07-15T19:00']],
  ['birthday', '2026-07-15', []],
  ['a_newer_type', '2026-07-20', []],
])('plans %s on %s for the Taipei times %j', (type, date, expectedTimes) => {
  expect(listTriggerTimes([{ type, date }])).toEqual(expectedTimes.map((time) => new Date(`${time}+08:00`)));
});

it('keeps the nearest 60', () => {
  const upcomingDates = Array.from({ length: 70 }, (_, index) => ({ type: 'birthday', date: `${2100 - index}-01-01` }));

  const triggerTimes = listTriggerTimes(upcomingDates);

  expect(triggerTimes).toHaveLength(60);
  expect(triggerTimes.at(-1)).toEqual(new Date('2090-01-01T09:00+08:00'));
});
