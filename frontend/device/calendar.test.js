import { Platform } from 'react-native';
import { fakeCalendar } from '../dev/fakes/fakeCalendar';
import { installBrowserGlobals, removeBrowserGlobals } from '../tests/support/browserGlobals';
import { createNativeCalendarModule, WRITABLE_CALENDAR } from '../tests/support/nativeCalendarModule';
import { loadWithNativeModules } from '../tests/support/nativeModules';
import { createTestCalendar } from '../tests/support/testCalendar';

const JULY = [new Date('2026-07-01T00:00+08:00'), new Date('2026-08-01T00:00+08:00')];
const READ_ONLY_CALENDAR = { id: 'holidays', allowsModifications: false, isVisible: true };
const PERMISSION_RESPONSES = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
};

function buildDetails(date = '2026-07-20') {
  return {
    title: 'Vehicle inspection',
    startDate: new Date(`${date}T14:00+08:00`),
    endDate: new Date(`${date}T15:00+08:00`),
    isAllDay: false,
    location: '承德路五段 80 號',
    notes: 'luban://appointments/1',
  };
}

const ALL_DAY_DETAILS = {
  ...buildDetails(),
  startDate: new Date('2026-07-20T00:00+08:00'),
  endDate: new Date('2026-07-21T00:00+08:00'),
  isAllDay: true,
};

function loadAdapter({ calendars, promptResult } = {}) {
  const nativeModule = createNativeCalendarModule({
    calendars,
    requestCalendarPermissionsAsync: async () => PERMISSION_RESPONSES[promptResult],
  });
  const { calendar } = loadWithNativeModules({ ExpoCalendar: nativeModule }, () => require('./calendar'));
  return { calendar, nativeModule };
}

function loadFake({ promptResult = 'granted' } = {}) {
  installBrowserGlobals();
  localStorage.setItem('fakeCalendar', promptResult);
  return { calendar: fakeCalendar };
}

const listNativeEvents = (nativeModule) => [...nativeModule.events.values()];

afterEach(removeBrowserGlobals);

describe.each([
  ['calendar', loadAdapter],
  ['fakeCalendar', loadFake],
  ['testCalendar', (options) => ({ calendar: createTestCalendar(options) })],
])('%s', (_name, loadCalendar) => {
  async function setUpEvent() {
    const { calendar } = loadCalendar();
    await calendar.createEvent(buildDetails());
    const [{ id }] = await calendar.listEvents(...JULY);
    return { calendar, eventId: id };
  }

  it.each(Object.keys(PERMISSION_RESPONSES))('reports the permission as %s', async (promptResult) => {
    expect(await loadCalendar({ promptResult }).calendar.requestPermission()).toBe(promptResult);
  });

  it.each([
    ['a timed', buildDetails()],
    ['an all-day', ALL_DAY_DETAILS],
  ])('lists %s event with its notes and location', async (_case, details) => {
    const { calendar } = loadCalendar();

    await calendar.createEvent(details);

    expect(await calendar.listEvents(...JULY)).toMatchObject([{ notes: details.notes, location: details.location }]);
  });

  it.each(['2026-06-30', '2026-08-01'])('does not list an event of %s in July', async (date) => {
    const { calendar } = loadCalendar();

    await calendar.createEvent(buildDetails(date));

    expect(await calendar.listEvents(...JULY)).toEqual([]);
  });

  it('updates an event under its ID', async () => {
    const { calendar, eventId } = await setUpEvent();

    await calendar.updateEvent(eventId, { ...buildDetails(), notes: 'Corrected' });

    expect(await calendar.listEvents(...JULY)).toMatchObject([{ id: eventId, notes: 'Corrected' }]);
  });

  it('moves an event', async () => {
    const { calendar, eventId } = await setUpEvent();

    await calendar.updateEvent(eventId, buildDetails('2026-08-03'));

    expect(await calendar.listEvents(...JULY)).toEqual([]);
  });

  it('deletes only the given event', async () => {
    const { calendar, eventId } = await setUpEvent();
    await calendar.createEvent({ ...buildDetails(), notes: 'Another' });

    await calendar.deleteEvent(eventId);

    expect(await calendar.listEvents(...JULY)).toMatchObject([{ notes: 'Another' }]);
  });
});

it.each([
  ['primary', [WRITABLE_CALENDAR, { ...WRITABLE_CALENDAR, id: 'primary', isPrimary: true }]],
  ['local', [READ_ONLY_CALENDAR]],
])('writes to the default calendar on iOS and to the %s one on Android', async (androidCalendarId, calendars) => {
  const { calendar, nativeModule } = loadAdapter({ calendars });

  await calendar.createEvent(buildDetails());

  const calendarId = Platform.select({ ios: 'default', android: androidCalendarId });
  expect(listNativeEvents(nativeModule)).toMatchObject([{ calendarId }]);
});

it('lists no event of a read-only calendar', async () => {
  const { calendar, nativeModule } = loadAdapter({ calendars: [READ_ONLY_CALENDAR] });
  const startDate = '2026-07-20T00:00:00.000Z';
  await nativeModule.saveEventAsync({ calendarId: READ_ONLY_CALENDAR.id, startDate, endDate: startDate });

  expect(await calendar.listEvents(...JULY)).toEqual([]);
});

it("writes an all-day event in the phone's time zone on iOS, and in UTC on Android", async () => {
  const { calendar, nativeModule } = loadAdapter();

  await calendar.createEvent(ALL_DAY_DETAILS);

  const localMidnight = new Date(2026, 6, 20).toISOString();
  const expectedRange = Platform.select({
    ios: { startDate: localMidnight, endDate: localMidnight },
    android: { startDate: '2026-07-20T00:00:00.000Z', endDate: '2026-07-21T00:00:00.000Z', timeZone: 'UTC' },
  });
  expect(listNativeEvents(nativeModule)).toMatchObject([{ allDay: true, ...expectedRange }]);
});

it.each([
  [-120, buildDetails('2026-07-27')],
  [-900, ALL_DAY_DETAILS],
])('leaves an updated event with one alarm at %i minutes', async (relativeOffset, details) => {
  const { calendar, nativeModule } = loadAdapter();
  const eventId = await calendar.createEvent(buildDetails());

  await calendar.updateEvent(eventId, details);

  expect(listNativeEvents(nativeModule)).toMatchObject([{ alarms: [{ relativeOffset, method: 'alert' }] }]);
});
