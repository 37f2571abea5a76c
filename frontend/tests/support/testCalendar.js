import { createTestPermissionMethods } from './testPermission';

/**
 * Creates a mock calendar adapter. `events` holds what the phone's calendar would.
 *
 * @param {object} [options]
 * @param {import('../../device/permissions').PermissionState} [options.promptResult] The user's answer.
 */
export function createTestCalendar({ promptResult = 'granted' } = {}) {
  let lastEventId = 0;
  const calendar = {
    events: [],
    ...createTestPermissionMethods('undecided', promptResult),
    listEvents: jest.fn(async (startDate, endDate) =>
      calendar.events.filter((event) => event.startDate >= startDate && event.endDate <= endDate),
    ),
    createEvent: jest.fn(async (details) => {
      lastEventId += 1;
      calendar.events.push({ ...details, id: String(lastEventId) });
    }),
    updateEvent: jest.fn(async (eventId, details) => {
      calendar.events = calendar.events.map((event) => (event.id === eventId ? { ...details, id: eventId } : event));
    }),
    deleteEvent: jest.fn(async (eventId) => {
      calendar.events = calendar.events.filter(({ id }) => id !== eventId);
    }),
  };
  return calendar;
}
