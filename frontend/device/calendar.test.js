import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  AlarmMethod: { ALERT: 'alert' },
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  createCalendarAsync: jest.fn(async () => 'local'),
  createEventAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getDefaultCalendarAsync: jest.fn(async () => ({ id: 'default' })),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const WRITABLE = { allowsModifications: true, isVisible: true };

it.each([
  ['granted', { granted: true }],
  ['denied', { granted: false, canAskAgain: true }],
  ['blocked', { granted: false, canAskAgain: false }],
])('reports the permission as %s', async (expectedPermission, response) => {
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue(response);

  expect(await calendar.requestPermission()).toBe(expectedPermission);
});

it.each([
  [
    'primary',
    [
      { id: 'shared', ...WRITABLE },
      { id: 'primary', isPrimary: true, ...WRITABLE },
    ],
  ],
  ['local', [{ id: 'holidays', allowsModifications: false, isVisible: true }]],
])('writes to the default calendar on iOS and to the %s one on Android', async (androidCalendarId, calendars) => {
  Calendar.getCalendarsAsync.mockResolvedValue(calendars);

  await calendar.createEvent({ title: 'Vehicle inspection' });

  const [calendarId] = Calendar.createEventAsync.mock.lastCall;
  expect(calendarId).toBe(Platform.select({ ios: 'default', android: androidCalendarId }));
});

it('lists no events on a phone without a calendar', async () => {
  Calendar.getCalendarsAsync.mockResolvedValue([]);

  expect(await calendar.listEvents(new Date('2026-07-01'), new Date('2026-07-02'))).toEqual([]);
});
